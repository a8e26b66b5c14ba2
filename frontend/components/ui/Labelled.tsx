import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Type } from './Type';

export interface Labelling {
  label: string;
  /** Shown after the label, such as a draft's sparkle. */
  mark?: ReactNode;
  error?: string;
  warning?: string;
  hint?: string;
  /** For a field on the green card. */
  onGreen?: boolean;
  className?: string;
}

/** The label above a control, and its error, warning or hint below. */
export function Labelled(props: Labelling & { children: ReactNode }) {
  const { label, mark, error, warning, hint, onGreen, className = '', children } = props;
  const problem = error || warning;
  const ground = error ? 'bg-danger-tint' : 'bg-warning-tint';
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-center gap-1.5">
        <Type variant="label" tone={onGreen ? 'gold' : 'muted'} className="shrink">
          {label}
        </Type>
        {mark}
      </View>
      {children}
      {problem ? (
        <View className={onGreen ? `rounded-badge px-2 py-1 ${ground}` : ''}>
          <Type role="alert" aria-live="polite" variant="meta" tone={error ? 'danger' : 'warning'}>
            {problem}
          </Type>
        </View>
      ) : hint ? (
        <Type variant="meta" tone={onGreen ? 'gold' : 'muted'}>
          {hint}
        </Type>
      ) : null}
    </View>
  );
}
