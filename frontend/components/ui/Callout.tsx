import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TINTS, type Tint } from './Badge';
import { Glyph } from './Glyph';
import { Type } from './Type';

interface CalloutProps {
  message: string;
  tint?: Tint;
  icon?: LucideIcon;
  /** Buttons, under the message. */
  children?: ReactNode;
  className?: string;
}

/** A message that stays on the page. */
export function Callout({ message, tint = 'neutral', icon, children, className = '' }: CalloutProps) {
  const { ground, tone } = TINTS[tint];
  return (
    <View className={`gap-2 rounded-card p-3 ${ground} ${className}`}>
      <View className="flex-row gap-2">
        {icon && <Glyph icon={icon} tone={tone} />}
        <Type
          role={tint === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          tone={tone}
          className="flex-1"
        >
          {message}
        </Type>
      </View>
      {children}
    </View>
  );
}
