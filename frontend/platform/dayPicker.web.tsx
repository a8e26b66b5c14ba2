import { useState } from 'react';
import type { DayPickerProps } from './dayPicker.types';

/** The browser's own calendar, which needs a date input to hang from. */
export function DayPicker({ day, onPick, trigger }: DayPickerProps) {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  if (!('showPicker' in HTMLInputElement.prototype)) return null;
  return (
    <>
      {trigger(() => input?.showPicker())}
      <input
        ref={setInput}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={day}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{ position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' }}
      />
    </>
  );
}
