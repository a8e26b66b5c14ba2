import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const FLOATING_BUTTON_ROOM = 64;
const GAP = 12;

/** The height that the floating tab bar takes above the home bar; 0 on screens without it. */
export const TabBarRoom = createContext(0);

/** The padding that keeps the end of a list clear of all that floats at the foot of the screen. */
export function useBottomClearance({ floatingButton = false } = {}): number {
  return useSafeAreaInsets().bottom + use(TabBarRoom) + GAP + (floatingButton ? FLOATING_BUTTON_ROOM : 0);
}
