import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Type } from './Type';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-gutter py-8">
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-track">
        <Glyph icon={icon} size={40} tone="green" strokeWidth={1.1} />
      </View>
      <Type role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Type>
      {message ? (
        <Type tone="muted" className="text-center">
          {message}
        </Type>
      ) : null}
      {children ? <View className="mt-4 min-w-52 gap-3">{children}</View> : null}
    </View>
  );
}
