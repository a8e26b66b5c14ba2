import { COMMON_CURRENCIES, formatEstimate } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Type } from '@/components/ui/Type';
import { useLocale } from '@/hooks/usePreferences';
import { Columns } from './form/Columns';
import { useFormValue } from './form/formContext';
import { LotChoice } from './form/LotChoice';
import { LotField } from './form/LotField';

/** Longer figures no longer fit one line of a phone at the largest size. */
const HERO_LENGTH = 16;

function Figure() {
  const { t } = useTranslation();
  const locale = useLocale();
  const figure = useFormValue(({ edited }) => formatEstimate(edited, locale));
  const isSet = useFormValue(({ edited }) => edited.quantity > 1);
  return (
    <View className="items-center gap-1 py-1">
      <Type role="heading" aria-level={2} variant="label" tone="gold">
        {t('lots.sections.estimate')}
      </Type>
      <View className="min-h-10 justify-center">
        <Type
          variant={!figure ? 'large' : figure.length > HERO_LENGTH ? 'title' : 'hero'}
          tone="page"
          className="text-center"
        >
          {figure || t('lots.noEstimate')}
        </Type>
      </View>
      {isSet && (
        <Type variant="meta" tone="gold">
          {t('lots.wholeLot')}
        </Type>
      )}
    </View>
  );
}

export function EstimatePanel() {
  const { t } = useTranslation();
  const currency = useFormValue(({ lot }) => lot.currency);
  const reserveWarning = useFormValue((form) => form.reserveWarning);
  const currencies = [...new Set([...COMMON_CURRENCIES, currency])].map((value) => ({ value, label: value }));
  const amount = { onGreen: true, keyboardType: 'decimal-pad' } as const;
  return (
    <View className="grow gap-3 rounded-hero bg-green p-4">
      <Figure />
      <Columns>
        <LotField field="estimateLow" next="estimateHigh" {...amount} />
        <LotField field="estimateHigh" {...amount} />
      </Columns>
      <Columns>
        <LotField
          field="reserve"
          {...amount}
          warning={reserveWarning ? t('lots.reserveAboveLow') : undefined}
        />
        <LotChoice field="currency" onGreen options={currencies} />
      </Columns>
    </View>
  );
}
