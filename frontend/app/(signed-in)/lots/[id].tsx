import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { LotEditor } from '@/components/lots/LotEditor';
import { readRecord } from '@/database/records';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { goBack } from '@/utils/goBack';

const toInventory = (params: { id: string; lot?: string; review?: string }) =>
  router.dismissTo({ pathname: '/inventories/[id]', params });

export default function LotScreen() {
  const { id, review, from } = useLocalSearchParams<{ id: string; review?: string; from?: string }>();
  const inventoryId = useLiveQuery(
    async (tx) => (await readRecord(tx, 'lot', id))?.inventoryId ?? null,
    [id],
  );
  const overCamera = from === 'camera';
  const onScreen = useIsOnScreen();
  const besideList = useIsDesk() && !overCamera && inventoryId !== null;

  useEffect(() => {
    if (besideList && onScreen && inventoryId) toInventory({ id: inventoryId, lot: id, review });
  }, [besideList, onScreen, inventoryId, id, review]);

  const finish = () => (inventoryId && !overCamera ? toInventory({ id: inventoryId }) : goBack());

  if (besideList) return null;
  return (
    <LotEditor
      lotId={id}
      review={review === '1'}
      onNavigate={(lotId) => router.setParams({ id: lotId })}
      onClose={() => (router.canGoBack() ? router.back() : finish())}
      onFinish={finish}
    />
  );
}
