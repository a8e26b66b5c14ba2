import type { LucideIcon } from 'lucide-react-native';
import type { PressableProps } from 'react-native';
import type { Shade } from '@/constants/tokens';
import { Glyph } from './Glyph';
import { Tap } from './Tap';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Shade;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 22,
  className = '',
  ...tap
}: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${className}`}
      {...tap}
    >
      <Glyph icon={icon} size={size} tone={tone} />
    </Tap>
  );
}
