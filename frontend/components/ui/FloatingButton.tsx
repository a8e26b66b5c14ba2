import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { shadows } from '@/constants/tokens';
import { FLOATING_BUTTON_ROOM, useBottomClearance } from '@/hooks/useBottomClearance';
import { useToastFloor } from '@/hooks/useToastFloor';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Type } from './Type';

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** The screen's main action. The list under it ends with `useBottomClearance({ floatingButton: true })`. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const bottom = useBottomClearance();
  useToastFloor(bottom + FLOATING_BUTTON_ROOM);
  return (
    <View className="absolute right-gutter rounded-full" style={[shadows.floating, { bottom }]}>
      <Tap
        aria-label={label}
        onPress={() => onPress()}
        className="flex-row items-center gap-2 rounded-full bg-green py-4 pl-4 pr-5"
      >
        <Glyph icon={icon} tone="page" strokeWidth={2} />
        <Type variant="strong" tone="page" maxFontSizeMultiplier={1.3}>
          {label}
        </Type>
      </Tap>
    </View>
  );
}
