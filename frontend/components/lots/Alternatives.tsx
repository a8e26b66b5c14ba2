import type { Reading } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Type } from '@/components/ui/Type';
import { useRedraft } from './useRedraft';

/** Other readings of the photos. One tap swaps title, description and category together. */
export function Alternatives({ readings }: { readings: Reading[] }) {
  const { t } = useTranslation();
  const { choose } = useRedraft();
  if (readings.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t('lots.draft.alternatives')}
      className="-my-1 flex-row flex-wrap items-center gap-x-2"
    >
      <Type variant="meta" tone="muted">
        {t('lots.draft.or')}
      </Type>
      {readings.map((reading, place) => (
        <Chip key={place} label={reading.title} onPress={() => choose(reading)} />
      ))}
    </View>
  );
}
