import { router, useFocusEffect } from 'expo-router';
import Frame from 'lucide-react-native/icons/frame';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LotEditor } from '@/components/lots/LotEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { readInventory } from '@/database/queries/inventories';
import { roughSize } from '@/database/queries/lots';
import { writeSetting } from '@/database/settings';
import { TabBarRoom } from '@/hooks/useBottomClearance';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWrite } from '@/hooks/useWrite';
import { MissingInventory } from '../MissingInventory';
import type { OpenLot } from './LotList';
import { LotsPage } from './LotsPage';

interface InventoryDetailProps {
  inventoryId: string;
  /** On a desk, the lot whose editor is beside the list. */
  lotId?: string;
  review: boolean;
}

export function InventoryDetail({ inventoryId, lotId, review }: InventoryDetailProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const write = useWrite();
  const { inventory, size } =
    useLiveQuery(
      async (tx) => ({
        inventory: await readInventory(tx, inventoryId),
        size: await roughSize(tx, inventoryId),
      }),
      [inventoryId],
    ) ?? {};

  const exists = Boolean(inventory);
  useFocusEffect(
    useCallback(() => {
      if (exists) void write((tx) => writeSetting(tx, 'lastInventoryId', inventoryId), { quiet: true });
    }, [exists, inventoryId, write]),
  );

  const openLot = useCallback<OpenLot>(
    (id, options) => {
      if (isDesk) router.setParams({ lot: id, review: options?.review ? '1' : undefined });
      else router.navigate(`/lots/${id}${options?.review ? '?review=1' : ''}`);
    },
    [isDesk],
  );

  if (inventory === null) return <MissingInventory />;
  if (!inventory || !size) return <View className="flex-1 bg-page" />;

  const openLotId = isDesk ? lotId : undefined;
  return (
    <View className="flex-1 bg-page">
      <View className="w-full max-w-desk flex-1 flex-row self-center">
        <View className={isDesk ? 'w-[420px] border-r border-outline' : 'flex-1'}>
          <LotsPage {...{ inventory, size, openLotId }} onOpen={openLot} />
        </View>
        {isDesk && (
          <View className="flex-1">
            {openLotId ? (
              // The tab bar floats over the list alone.
              <TabBarRoom value={0}>
                <LotEditor
                  pane
                  lotId={openLotId}
                  review={review}
                  onNavigate={(id) => openLot(id, { review })}
                  onClose={() => router.setParams({ lot: undefined, review: undefined })}
                />
              </TabBarRoom>
            ) : (
              size !== 'empty' && (
                <EmptyState icon={Frame} title={t('lotList.pickLot')} message={t('lotList.pickLotHint')} />
              )
            )}
          </View>
        )}
      </View>
    </View>
  );
}
