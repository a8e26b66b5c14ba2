import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';

/** A browser only covers the other tab's screen, which the Tab key would still walk through. */
export function TabScene({ children }: { children: ReactNode }) {
  return <View className={useIsOnScreen() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}
