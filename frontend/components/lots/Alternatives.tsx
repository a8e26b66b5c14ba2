import type { Reading } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useRedraft } from './useRedraft';

/** Other readings of the photos. One tap swaps title, description and category together. */
export function Alternatives({ readings }: { readings: Reading[] }) {
  const { t } = useTranslation();
  const { choose } = useRedraft();
  const isDesk = useIsDesk();
  if (readings.length === 0) return null;
  const chips = readings.map((reading, place) => (
    <Chip key={place} label={reading.title} onPress={() => choose(reading)} />
  ));
  // One line on a phone keeps the description in view; a mouse cannot scroll sideways.
  return (
    <View role="group" aria-label={t('lots.draft.alternatives')} className="-mx-4 -my-1.5">
      {isDesk ? (
        <View className="flex-row flex-wrap gap-x-2 px-4">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}
