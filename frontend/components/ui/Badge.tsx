import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Type } from './Type';

export const TINTS = {
  neutral: { ground: 'bg-track', tone: 'muted' },
  gold: { ground: 'bg-gold', tone: 'green' },
  goldTint: { ground: 'bg-gold-tint', tone: 'gold-text' },
  green: { ground: 'bg-green', tone: 'page' },
  greenTint: { ground: 'bg-green-tint', tone: 'green' },
  success: { ground: 'bg-success-tint', tone: 'success' },
  warning: { ground: 'bg-warning-tint', tone: 'warning' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
} as const;
export type Tint = keyof typeof TINTS;

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tint = 'neutral', icon, className = '' }: BadgeProps) {
  const { ground, tone } = TINTS[tint];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1 ${ground} ${className}`}>
      {icon && <Glyph icon={icon} size={13} tone={tone} strokeWidth={2} />}
      <Type variant="metaStrong" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Type>
    </View>
  );
}
