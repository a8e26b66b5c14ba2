import { INTL_TAGS, localDay } from '@art-inventory/core';
import { useState, type ComponentType } from 'react';
import { TurboModuleRegistry } from 'react-native';
import type { DatePickerProps } from 'react-native-date-picker';
import type { DayPickerProps } from './dayPicker.types';

function NativeWheels(props: DatePickerProps) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in Expo Go
  const library = require('react-native-date-picker') as { default: ComponentType<DatePickerProps> };
  return <library.default {...props} />;
}

/** Expo Go lacks the native module, so there the date is only typed. */
export function DayPicker({ day, onPick, locale, labels, trigger }: DayPickerProps) {
  const [open, setOpen] = useState(false);
  if (!TurboModuleRegistry.get('RNDatePicker')) return null;
  return (
    <>
      {trigger(() => setOpen(true))}
      {open && (
        <NativeWheels
          modal
          open
          mode="date"
          theme="light"
          locale={INTL_TAGS[locale]}
          // Local noon is the same day whatever daylight saving does.
          date={new Date(`${day}T12:00:00`)}
          onConfirm={(picked) => {
            setOpen(false);
            onPick(localDay(picked));
          }}
          onCancel={() => setOpen(false)}
          {...labels}
        />
      )}
    </>
  );
}
