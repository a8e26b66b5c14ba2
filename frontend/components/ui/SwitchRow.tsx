import { View } from 'react-native';
import { Tap } from './Tap';
import { Type } from './Type';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is too small a target. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 py-1.5"
    >
      <View className="flex-1">
        <Type variant="strong">{label}</Type>
        {hint ? (
          <Type variant="meta" tone="muted">
            {hint}
          </Type>
        ) : null}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-green' : 'items-start bg-field-outline'}`}
      >
        <View className="h-6 w-6 rounded-full bg-page" />
      </View>
    </Tap>
  );
}
