import type { ChoiceField } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import type { Labelling } from '@/components/ui/Labelled';
import { Picker } from '@/components/ui/Picker';
import { DraftMark } from './DraftMark';
import { useFormValue, useLotForm } from './formContext';

interface LotChoiceProps extends Omit<Labelling, 'label'> {
  field: ChoiceField;
  /** An empty value is no choice. */
  options: { value: string; label: string }[];
}

export function LotChoice({ field, ...picker }: LotChoiceProps) {
  const { t } = useTranslation();
  const form = useLotForm();
  const value = useFormValue(() => form.textOf(field));
  return (
    <Picker
      label={t(`lots.fields.${field}`)}
      mark={<DraftMark field={field} />}
      value={value}
      onChange={(choice) => choice !== value && form.type(field, choice)}
      {...picker}
    />
  );
}
