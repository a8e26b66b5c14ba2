import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Type } from './Type';

interface SectionProps extends ViewProps {
  title?: string;
  /** At the right of the title. */
  aside?: ReactNode;
}

/** An outlined group of fields or rows. */
export function Section({ title, aside, children, className = '', ...view }: SectionProps) {
  return (
    <View className={`gap-3 rounded-card border border-outline bg-page p-4 ${className}`} {...view}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Type role="heading" aria-level={2} variant="card" className="shrink grow">
            {title}
          </Type>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
