import { lotStatus, STATUS_LABELS } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/ui/Labelled';
import { Segments } from '@/components/ui/Segments';
import { useLocale } from '@/hooks/usePreferences';
import { useFormValue, useLotForm } from './form/formContext';

/** Draft and Ready follow from the lot; Sold and Withdrawn are chosen, and can be undone. */
export function StatusChoice({ photoCount }: { photoCount: number }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useLotForm();
  const outcome = useFormValue(() => form.textOf('outcome'));
  const derived = useFormValue(({ edited }) => lotStatus({ ...edited, outcome: null }, photoCount));
  const options = (['', 'sold', 'withdrawn'] as const).map((value) => ({
    value,
    label: STATUS_LABELS[value || derived][locale],
  }));
  const label = t('lots.fields.outcome');
  return (
    <Labelled label={label} hint={derived === 'draft' && !outcome ? t('lots.readyWhen') : undefined}>
      <Segments<string>
        label={label}
        options={options}
        value={outcome}
        onChange={(next) => form.type('outcome', next)}
      />
    </Labelled>
  );
}
