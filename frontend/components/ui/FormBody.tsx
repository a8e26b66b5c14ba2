import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useToastFloor } from '@/hooks/useToastFloor';
import { KeyboardSafeScroll, KeyboardSticky } from '@/platform/keyboard';

const ROOM_UNDER_FIELD = 72;

interface FormBodyProps {
  children: ReactNode;
  /** A row of buttons that stays in reach, above the keyboard when it is open. */
  footer?: ReactNode;
}

/** A scrolling column with gutters, which keeps the focused field above the keyboard. */
export function FormBody({ children, footer }: FormBodyProps) {
  const clearance = useBottomClearance();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastFloor(footer ? footerHeight + 8 : 0);
  return (
    <View className="flex-1">
      <KeyboardSafeScroll
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          paddingTop: 4,
          paddingHorizontal: sizes.gutter,
          paddingBottom: footer ? sizes.gutter : clearance,
        }}
      >
        {children}
      </KeyboardSafeScroll>
      {footer && (
        <KeyboardSticky offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="flex-row gap-3 border-t border-outline bg-page px-gutter pt-3"
            style={{ paddingBottom: clearance }}
          >
            {footer}
          </View>
        </KeyboardSticky>
      )}
    </View>
  );
}
