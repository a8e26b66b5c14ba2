import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import type { LotFilter } from '@/database/queries/lots';
import { totalsByRoom, type LotTotals } from '@/database/queries/totals';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/usePreferences';
import { dotted, formatAmounts } from '../describe';
import { narrows } from './useLotFilter';

function describeCounts({ listed, lotCount, withoutEstimate }: LotTotals, t: TFunction): string {
  return dotted(
    t('inventories.lots', { count: listed }),
    withoutEstimate > 0 && t('lotList.totals.unestimated', { count: withoutEstimate }),
    listed > lotCount && t('lotList.totals.withdrawn', { count: listed - lotCount }),
  );
}

interface TotalsDialogProps {
  inventoryId: string;
  filter: LotFilter;
  totals: LotTotals;
  onPickRoom: (room: string) => void;
  onClose: () => void;
}

export function TotalsDialog({ inventoryId, filter, totals, onPickRoom, onClose }: TotalsDialogProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const rooms = useLiveQuery((tx) => totalsByRoom(tx, inventoryId, filter), [inventoryId, filter]);
  const amounts = formatAmounts(totals, locale);
  return (
    <Dialog
      open={rooms !== undefined}
      fromBottom
      onClose={onClose}
      title={t(narrows(filter) ? 'lotList.totals.matching' : 'lotList.totals.title')}
    >
      <View className="gap-1 rounded-hero bg-green p-4">
        {(amounts.length > 0 ? amounts : [t('lotList.totals.none')]).map((amount) => (
          <Type key={amount} variant="heading" tone="page">
            {amount}
          </Type>
        ))}
        <Type tone="gold">{describeCounts(totals, t)}</Type>
      </View>
      {rooms?.some(({ room }) => room) && (
        <View>
          <Type variant="label" tone="muted">
            {t('lotList.totals.byRoom')}
          </Type>
          {rooms.map((subtotal) => (
            <Tap
              key={subtotal.room}
              onPress={() => {
                onPickRoom(subtotal.room);
                onClose();
              }}
              className="gap-0.5 border-b border-outline py-3"
            >
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Type variant="strong" className="shrink">
                  {subtotal.room || t('lotList.filters.noRoom')}
                </Type>
                <Type variant="strong" tone="green" className="shrink grow text-right">
                  {formatAmounts(subtotal, locale).join('\n')}
                </Type>
              </View>
              <Type variant="meta" tone="muted">
                {describeCounts(subtotal, t)}
              </Type>
            </Tap>
          ))}
        </View>
      )}
    </Dialog>
  );
}
