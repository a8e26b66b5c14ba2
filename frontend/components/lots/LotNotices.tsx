import type { Lot, LotFields } from '@art-inventory/core';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { editLots } from '@/database/actions/lots';
import { useWrite } from '@/hooks/useWrite';

/** What a sync did to this lot. Each notice stays until someone acknowledges it. */
export function LotNotices({ lot }: { lot: Lot }) {
  const { t } = useTranslation();
  const write = useWrite();
  const acknowledge = (fields: Partial<LotFields>) => write((tx) => editLots(tx, [lot.id], fields));
  return (
    <>
      {lot.relabelFrom !== null && (
        <Callout
          tint="warning"
          icon={Tag}
          message={t('lots.relabel.message', { from: lot.relabelFrom, to: lot.lotNumber })}
        >
          <Button
            look="outline"
            label={t('lots.relabel.confirm')}
            onPress={() => acknowledge({ relabelFrom: null })}
          />
        </Callout>
      )}
      {lot.estimateClash && (
        <Callout tint="warning" icon={Users} message={t('lots.clash.message')}>
          <Button
            look="outline"
            label={t('lots.clash.confirm')}
            onPress={() => acknowledge({ estimateClash: false })}
          />
        </Callout>
      )}
    </>
  );
}
