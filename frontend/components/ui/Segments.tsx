import { useWindowDimensions, View } from 'react-native';
import { Tap } from './Tap';
import { Type } from './Type';

interface SegmentsProps<Value> {
  /** The group's accessible name. Wrap it in `Labelled` to show one. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** A choice among two to four short options, all in view. */
export function Segments<Value extends string>(props: SegmentsProps<Value>) {
  const { label, options, value, onChange, className = '' } = props;
  // Equal widths would break large text in the middle of a word.
  const wraps = useWindowDimensions().fontScale > 1.15;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-card bg-track p-0.5 ${wraps ? 'flex-wrap' : ''} ${className}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={`justify-center rounded-lg px-1 ${wraps ? 'shrink grow' : 'flex-1'} ${chosen ? 'bg-green' : 'bg-transparent'}`}
          >
            <Type variant="strong" tone={chosen ? 'page' : 'ink'} className="text-center">
              {option.label}
            </Type>
          </Tap>
        );
      })}
    </View>
  );
}
