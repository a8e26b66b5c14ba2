import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button by default, at least 44 points, dimmed while pressed. */
export function Tap({ className = '', ...pressable }: PressableProps) {
  const state = pressable.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      className={`min-h-target min-w-target active:opacity-60 ${state} ${className}`}
      {...pressable}
    />
  );
}
