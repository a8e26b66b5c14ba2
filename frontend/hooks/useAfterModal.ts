import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * iOS refuses to present a picker or another modal while one is closing, so there the next step
 * waits for `onGone`. A browser needs the opposite: a file chooser opens only within the tap.
 */
export function useAfterModal() {
  const waiting = useRef<(() => void) | null>(null);
  return {
    afterModal(step: () => void) {
      if (Platform.OS === 'ios') waiting.current = step;
      else step();
    },
    onGone() {
      const step = waiting.current;
      waiting.current = null;
      step?.();
    },
  };
}
