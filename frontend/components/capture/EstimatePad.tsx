import { formatEstimate, highIsBelowLow, INTL_TAGS, readAmount } from '@art-inventory/core';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { readSetting, writeSetting, type Settings } from '@/database/settings';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePreferences } from '@/hooks/usePreferences';
import { useWrite } from '@/hooks/useWrite';
import { PadDialog } from './PadDialog';

interface EstimatePadProps {
  inventoryId: string;
  lotNumber: number;
}

type PadEstimate = Settings[`burstEstimate:${string}`];

function EstimateDialog({
  inventoryId,
  lotNumber,
  estimate,
  onClose,
}: EstimatePadProps & { estimate?: PadEstimate; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const { locale, defaultCurrency } = usePreferences();
  const currency = estimate?.currency ?? defaultCurrency;
  const asText = (amount?: number | null) =>
    amount?.toLocaleString(INTL_TAGS[locale], { useGrouping: false }) ?? '';
  const [typed, setTyped] = useState({
    low: asText(estimate?.estimateLow),
    high: asText(estimate?.estimateHigh),
  });
  const [errors, setErrors] = useState<{ low?: string; high?: string }>({});

  async function save() {
    const [low, high] = [readAmount(typed.low, locale, currency), readAmount(typed.high, locale, currency)];
    if (!low.ok || !high.ok) {
      return setErrors({
        low: low.ok ? undefined : t(`typing.${low.cause}`),
        high: high.ok ? undefined : t(`typing.${high.cause}`),
      });
    }
    const next = { estimateLow: low.value, estimateHigh: high.value, currency };
    if (highIsBelowLow(next)) return setErrors({ high: t('lots.highBelowLow') });
    const isBlank = low.value === null && high.value === null;
    if (
      (await write((tx) => writeSetting(tx, `burstEstimate:${inventoryId}`, isBlank ? undefined : next))).ok
    )
      onClose();
  }

  return (
    <PadDialog title={t('camera.estimate.title', { number: lotNumber })} onSave={save} onCancel={onClose}>
      <View className="flex-row flex-wrap gap-3">
        {(['low', 'high'] as const).map((end) => (
          <Field
            key={end}
            label={t(`camera.estimate.${end}`)}
            value={typed[end]}
            error={errors[end]}
            onChangeText={(text) => setTyped((before) => ({ ...before, [end]: text }))}
            onSubmitEditing={save}
            adornment={currency}
            inputMode="decimal"
            autoFocus={end === 'low'}
            className="grow basis-32"
          />
        ))}
      </View>
    </PadDialog>
  );
}

/** An estimate for the lot being shot, without leaving the camera. */
export function EstimatePad({ inventoryId, lotNumber }: EstimatePadProps) {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const [open, setOpen] = useState(false);
  const estimate = useLiveQuery((tx) => readSetting(tx, `burstEstimate:${inventoryId}`), [inventoryId]);
  const shown = estimate && formatEstimate(estimate, locale);
  return (
    <>
      <Chip
        icon={Tag}
        label={shown ?? t('camera.estimate.label')}
        aria-label={shown ? t('camera.estimate.named', { estimate: shown }) : t('camera.estimate.label')}
        onPress={() => setOpen(true)}
        className="shrink"
      />
      {open && <EstimateDialog {...{ inventoryId, lotNumber, estimate }} onClose={() => setOpen(false)} />}
    </>
  );
}
