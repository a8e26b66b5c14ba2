import { formatDay, INVENTORY_TYPE_LABELS, INVENTORY_TYPES, type Inventory } from '@art-inventory/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Field, type FieldProps } from '@/components/ui/Field';
import { FormBody } from '@/components/ui/FormBody';
import { IconButton } from '@/components/ui/IconButton';
import { Labelled } from '@/components/ui/Labelled';
import { Segments } from '@/components/ui/Segments';
import { suggestFrom } from '@/database/queries/suggestions';
import { useLocale } from '@/hooks/usePreferences';
import { DayPicker } from '@/platform/dayPicker';
import type { Entry, EntryField } from '@/utils/inventoryEntry';
import { useInventoryForm } from './useInventoryForm';

const SUGGESTED = ['clientName', 'saleRef', 'location'] as const;
const TEXT_FIELDS = ['name', ...SUGGESTED, 'date', 'notes'] as const;
type TextEntry = (typeof TEXT_FIELDS)[number];

interface InventoryFormProps {
  /** Left out for a new one. */
  inventory?: Inventory;
  unsaved: Partial<Entry>;
  earlier: Record<(typeof SUGGESTED)[number], string[]>;
}

export function InventoryForm({ inventory, unsaved, earlier }: InventoryFormProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { entry, details, problems, deletedElsewhere, type, save, remove } = useInventoryForm(
    inventory,
    unsaved,
  );
  const inputs = useRef<Partial<Record<TextEntry, TextInput | null>>>({});
  const [lastFocused, setLastFocused] = useState<TextEntry>();
  const [checked, setChecked] = useState<readonly EntryField[]>([]);

  function submit() {
    setChecked(TEXT_FIELDS);
    const wrong = TEXT_FIELDS.find((field) => problems[field]);
    if (wrong) inputs.current[wrong]?.focus();
    else void save();
  }

  function textField(field: TextEntry, extra: Partial<FieldProps>) {
    const problem =
      checked.includes(field) || problems[field]?.cause === 'too_long' ? problems[field] : undefined;
    const next = TEXT_FIELDS[TEXT_FIELDS.indexOf(field) + 1];
    return (
      <Field
        key={field}
        ref={(input) => void (inputs.current[field] = input)}
        label={t(`inventories.form.${field}`)}
        value={entry[field]}
        error={problem && t(`inventories.form.problems.${problem.cause}`, { max: problem.max })}
        onChangeText={(text) => type(field, text)}
        onFocus={() => setLastFocused(field)}
        autoComplete="off"
        {...(next && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => inputs.current[next]?.focus(),
        })}
        {...extra}
      />
    );
  }

  const showDay = (day: string) => type('date', formatDay(day, locale));
  const calendar = (
    <DayPicker
      day={details.date}
      onPick={showDay}
      locale={locale}
      labels={{
        title: t('inventories.form.date'),
        confirmText: t('common.done'),
        cancelText: t('common.cancel'),
      }}
      trigger={(open) => (
        <IconButton
          icon={Calendar}
          tone="green"
          label={t('inventories.form.pickDate')}
          onPress={() => {
            Keyboard.dismiss();
            open();
          }}
        />
      )}
    />
  );

  return (
    <FormBody footer={<Button label={t('common.save')} onPress={submit} className="flex-1" />}>
      {deletedElsewhere && <Callout tint="warning" message={t('inventories.form.deletedElsewhere')} />}
      {textField('name', { autoFocus: !inventory })}
      <Labelled label={t('inventories.form.type')}>
        <Segments
          label={t('inventories.form.type')}
          options={INVENTORY_TYPES.map((value) => ({ value, label: INVENTORY_TYPE_LABELS[value][locale] }))}
          value={details.type}
          onChange={(value) => type('type', value)}
        />
      </Labelled>
      {SUGGESTED.map((field) =>
        textField(field, {
          autoCapitalize: field === 'saleRef' ? 'sentences' : 'words',
          autoCorrect: false,
          // Kept after a blur, which comes before the tap on a suggestion.
          suggestions: lastFocused === field ? suggestFrom(earlier[field], entry[field]) : undefined,
        }),
      )}
      {textField('date', {
        adornment: calendar,
        autoCorrect: false,
        selectTextOnFocus: true,
        keyboardType: 'numbers-and-punctuation',
        onBlur() {
          if (problems.date) setChecked([...checked, 'date']);
          else showDay(details.date);
        },
      })}
      {textField('notes', { multiline: true })}
      {inventory?.deletedAt === null && (
        <Button
          look="dangerLink"
          icon={Trash}
          label={t('inventories.form.delete')}
          onPress={() => void remove(inventory)}
        />
      )}
    </FormBody>
  );
}
