import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

type KeyEvent = GestureResponderEvent & { key?: string };

/** Anything that can be tapped: a button by default, at least 44 points, dimmed while pressed. */
export function Tap({ className = '', role = 'button', ...pressable }: PressableProps) {
  const { disabled, onPress } = pressable;
  // In a browser the space bar presses only buttons, though it is the key for radios and switches.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      className={`min-h-target min-w-target active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...(spaceBar as PressableProps)}
      {...pressable}
    />
  );
}
