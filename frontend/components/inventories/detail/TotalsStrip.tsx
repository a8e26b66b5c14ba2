import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import type { LotTotals } from '@/database/queries/totals';
import { useLocale } from '@/hooks/usePreferences';
import { formatAmounts } from '../describe';

interface TotalsStripProps {
  /** Undefined while they are being added up. */
  totals?: LotTotals;
  /** All the inventory's lots, when a search or filter hides some. */
  outOf?: number;
  onPress: () => void;
}

/** The running count and estimate of the lots shown. */
export const TotalsStrip = memo(function TotalsStrip({ totals, outOf, onPress }: TotalsStripProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  if (!totals) return <View className="min-h-target" />;
  const count =
    outOf === undefined
      ? t('inventories.lots', { count: totals.listed })
      : t('lotList.totals.shown', { shown: totals.listed, count: outOf });
  const amounts = formatAmounts(totals, locale);
  return (
    <Tap
      aria-label={[t('lotList.totals.title'), count, ...amounts].join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-2"
    >
      <Badge tint="gold" label={count} />
      <View className="flex-1 items-end">
        {amounts.map((amount) => (
          <Type key={amount} variant="strong" tone="green" className="text-right">
            {amount}
          </Type>
        ))}
        {amounts.length === 0 && (
          <Type tone="muted" className="text-right">
            {t('lotList.totals.none')}
          </Type>
        )}
      </View>
      <Glyph icon={ChevronRight} size={18} tone="muted" />
    </Tap>
  );
});
