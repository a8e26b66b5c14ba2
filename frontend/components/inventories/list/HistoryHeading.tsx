import { formatDay } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Type } from '@/components/ui/Type';
import { useLocale } from '@/hooks/usePreferences';
import type { History } from '@/utils/inventoryHistory';
import { dotted, formatAmounts } from '../describe';

export function HistoryHeading({ history, unnamed }: { history: History; unnamed: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { name, members, firstDay, lastDay, totals } = history;
  return (
    <View className="gap-0.5 px-gutter pb-3 pt-2">
      <Type role="heading" aria-level={2} variant="heading" numberOfLines={2}>
        {name || unnamed}
      </Type>
      <Type tone="muted">
        {dotted(
          t('inventories.count', { count: members.length }),
          t('inventories.lots', { count: totals.listed }),
        )}
      </Type>
      <Type tone="muted">
        {[...new Set([firstDay, lastDay])].map((day) => formatDay(day, locale)).join(' – ')}
      </Type>
      {formatAmounts(totals, locale).map((amount) => (
        <Type key={amount} variant="strong" tone="green">
          {amount}
        </Type>
      ))}
    </View>
  );
}
