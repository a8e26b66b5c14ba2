import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/**
 * While `guarded`, going back calls `onAttempt` with the way to go on. Returns `leave`, which runs
 * the screen's own navigation unguarded.
 */
export function useLeaveGuard(guarded: boolean, onAttempt: (goOn: () => void) => void) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const leave = (navigate: () => void) => {
    allowed.current = true;
    navigate();
  };
  usePreventRemove(guarded, ({ data }) => {
    const goOn = () => leave(() => navigation.dispatch(data.action));
    if (allowed.current) goOn();
    else onAttempt(goOn);
  });
  return leave;
}
