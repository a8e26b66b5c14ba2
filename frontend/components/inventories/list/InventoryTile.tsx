import { formatDay, localDay } from '@art-inventory/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoImage } from '@/components/capture/PhotoImage';
import { Badge } from '@/components/ui/Badge';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { corners, shadows } from '@/constants/tokens';
import type { InventorySummary } from '@/database/queries/inventories';
import { addUp } from '@/database/queries/totals';
import { useLocale } from '@/hooks/usePreferences';
import { dotted, formatAmounts, tiesOf } from '../describe';
import { syncBadge } from './syncBadge';

const COVER = { width: 56, height: 56, borderRadius: corners.photo };

/** In a history, `dated` adds the day of the inventory itself. */
export function InventoryTile({ summary, dated }: { summary: InventorySummary; dated: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { inventory, tallies, updatedAt, pending, coverId } = summary;
  const totals = addUp(tallies);
  const ties = dotted(dated && formatDay(inventory.date, locale), ...tiesOf(inventory, locale));
  const lots = t('inventories.lots', { count: totals.listed });
  const amounts = formatAmounts(totals, locale);
  const sync = syncBadge(pending, t);
  const updated = t('inventories.updated', { day: formatDay(localDay(new Date(updatedAt)), locale) });
  return (
    <View className="px-gutter pb-3">
      <Tap
        aria-label={[inventory.name, ties, lots, ...amounts, sync.label, updated].join(', ')}
        onPress={() => router.navigate(`/inventories/${inventory.id}`)}
        className="gap-3 rounded-card border border-outline bg-page p-4"
        style={shadows.faint}
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Type variant="card" numberOfLines={2}>
              {inventory.name}
            </Type>
            <Type tone="muted" numberOfLines={2}>
              {ties}
            </Type>
          </View>
          {coverId && <PhotoImage photoId={coverId} size="thumbnail" style={COVER} />}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Badge tint="gold" label={lots} />
          {amounts.map((amount) => (
            <Badge key={amount} tint="greenTint" label={amount} />
          ))}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge {...sync} />
          <Type variant="meta" tone="muted">
            {updated}
          </Type>
        </View>
      </Tap>
    </View>
  );
}
