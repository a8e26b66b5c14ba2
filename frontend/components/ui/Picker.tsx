import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dialog } from './Dialog';
import { Glyph } from './Glyph';
import { Labelled, type Labelling } from './Labelled';
import { Tap } from './Tap';
import { Type } from './Type';

interface PickerProps<Value> extends Labelling {
  /** Add an option whose value is `null` or `''` to let the user clear the choice. */
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** A labelled box that opens a list of choices. Its accessible name is "Label: choice". */
export function Picker<Value extends string | null>(props: PickerProps<Value>) {
  const { options, value, onChange, placeholder, ...labelling } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  return (
    <Labelled {...labelling}>
      <Tap
        aria-label={`${labelling.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={`flex-row items-center gap-1 rounded-card border bg-page py-3 pl-3 pr-2 ${
          labelling.error ? 'border-danger' : 'border-field-outline'
        }`}
      >
        <Type variant="large" tone={value ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {shown}
        </Type>
        <Glyph icon={ChevronDown} tone="muted" />
      </Tap>
      <Dialog open={open} onClose={() => setOpen(false)} title={labelling.label} fromBottom>
        <View role="radiogroup" aria-label={labelling.label} className="-mx-2">
          {options.map((option) => (
            <Tap
              key={String(option.value)}
              role="radio"
              aria-checked={option === chosen}
              aria-label={option.label}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
              className={`flex-row items-center gap-3 rounded-card px-2 py-3 ${option === chosen ? 'bg-green-tint' : ''}`}
            >
              <Type variant="large" className="shrink">
                {option.label}
              </Type>
              <Type tone={option === chosen ? 'green' : 'muted'} className="flex-1">
                {option.detail}
              </Type>
              {option === chosen && <Glyph icon={Check} tone="green" />}
            </Tap>
          ))}
        </View>
      </Dialog>
    </Labelled>
  );
}
