import { formatDecimal, readAmount } from '@art-inventory/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/hooks/usePreferences';
import type { Choose } from './useLotFilter';

interface BoundProps {
  label: string;
  initial?: number;
  error?: string;
  onChange: (amount: number | undefined) => void;
}

/** Text that is not an amount sets no bound, and says why. */
function EstimateBound({ label, initial, error, onChange }: BoundProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [text, setText] = useState(initial === undefined ? '' : formatDecimal(initial, locale));
  const read = readAmount(text, locale);
  return (
    <Field
      label={label}
      value={text}
      inputMode="decimal"
      error={read.ok ? error : t(`typing.${read.cause}`)}
      onChangeText={(typed) => {
        const amount = readAmount(typed, locale);
        setText(typed);
        onChange((amount.ok ? amount.value : null) ?? undefined);
      }}
      className="min-w-32 flex-1"
    />
  );
}

export const EstimateRange = memo(function EstimateRange({
  from,
  to,
  choose,
}: {
  from?: number;
  to?: number;
  choose: Choose;
}) {
  const { t } = useTranslation();
  const reversed = (to ?? Infinity) < (from ?? 0);
  return (
    <View className="flex-row flex-wrap gap-3">
      <EstimateBound
        label={t('lotList.filters.from')}
        initial={from}
        onChange={(estimateFrom) => choose({ estimateFrom })}
      />
      <EstimateBound
        label={t('lotList.filters.to')}
        initial={to}
        error={reversed ? t('lotList.filters.reversed') : undefined}
        onChange={(estimateTo) => choose({ estimateTo })}
      />
    </View>
  );
});
