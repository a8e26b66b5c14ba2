import { LIMITS, readCount } from '@art-inventory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { continueNumberingFrom, nextLotNumber } from '@/database/numbers';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/usePreferences';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/notices';
import { StepDialog } from './StepDialog';

export function NumberingDialog({ inventoryId, onClose }: { inventoryId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const write = useWrite();
  const next = useLiveQuery((tx) => nextLotNumber(tx, inventoryId), [inventoryId]);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function save() {
    const read = readCount(text, locale, LIMITS.lotNumber);
    if (!read.ok || read.value === null) return setError(t(`typing.${read.ok ? 'not_a_count' : read.cause}`));
    const wanted = read.value;
    const written = await write(async (tx) => {
      await continueNumberingFrom(tx, inventoryId, wanted);
      return nextLotNumber(tx, inventoryId);
    });
    if (!written.ok) return;
    onClose();
    const number = written.value;
    showToast({
      message:
        number === wanted
          ? t('lotList.numbering.next', { number })
          : t('lotList.numbering.taken', { number, wanted }),
    });
  }

  return (
    <StepDialog
      title={t('lotList.numbering.title')}
      message={t('lotList.numbering.message')}
      confirm={{ label: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <Field
        label={t('lotList.numbering.field')}
        value={text}
        placeholder={next?.toString()}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
        inputMode="numeric"
        autoFocus
      />
    </StepDialog>
  );
}
