import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { palette } from '@/constants/tokens';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Type } from './Type';

const LOOKS = {
  solid: { box: 'bg-green px-4', tone: 'page' },
  outline: { box: 'border border-field-outline bg-page px-4', tone: 'ink' },
  soft: { box: 'bg-green-tint px-4', tone: 'green' },
  gold: { box: 'bg-gold px-4', tone: 'green' },
  danger: { box: 'bg-danger px-4', tone: 'page' },
  link: { box: '', tone: 'gold-text' },
  dangerLink: { box: '', tone: 'danger' },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({ label, onPress, look = 'solid', icon, busy, className = '', ...tap }: ButtonProps) {
  const { box, tone } = LOOKS[look];
  return (
    <Tap
      aria-busy={busy}
      aria-label={label}
      onPress={busy ? undefined : () => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card py-3.5 ${box} ${className}`}
      {...tap}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Glyph icon={icon} tone={tone} />
      )}
      <Type variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Type>
    </Tap>
  );
}
