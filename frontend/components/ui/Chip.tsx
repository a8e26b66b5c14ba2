import type { LucideIcon } from 'lucide-react-native';
import { View, type PressableProps } from 'react-native';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Type } from './Type';

interface ChipProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** Makes it a checkbox, gold when true. Without it the chip is a button. */
  chosen?: boolean;
  icon?: LucideIcon;
}

/** A pill inside a 44-point target, so rows of chips need a horizontal gap only. */
export function Chip({ label, onPress, chosen, icon, className = '', ...tap }: ChipProps) {
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      aria-label={label}
      onPress={() => onPress()}
      className={`max-w-full justify-center ${className}`}
      {...tap}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${
          chosen ? 'border-gold bg-gold' : 'border-outline bg-page'
        }`}
      >
        {icon && <Glyph icon={icon} size={16} tone="green" />}
        <Type variant="strong" tone="green" numberOfLines={1} className="shrink">
          {label}
        </Type>
      </View>
    </Tap>
  );
}
