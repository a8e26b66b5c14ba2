import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import type { CameraHandle, CameraState, Flash } from '@/platform/CameraFeed.types';
import { goBack } from '@/utils/goBack';
import { BurstStrip } from './BurstStrip';
import { GonePage } from './GonePage';
import { LastLotChip } from './LastLotChip';
import { LeaveBurstDialog } from './LeaveBurstDialog';
import { LotStrip } from './LotStrip';
import { ShutterDock } from './ShutterDock';
import { useBurst } from './useBurst';
import { useGallery } from './useGallery';
import { useLeaveGuard } from './useLeaveGuard';
import { Viewfinder } from './Viewfinder';

/** Photographs an inventory's next lots or, with `lotId`, more views of one lot. */
export function CaptureScreen({ inventoryId, lotId }: { inventoryId: string; lotId?: string }) {
  const camera = useRef<CameraHandle>(null);
  const finishing = useRef(false);
  const [cameraState, setCameraState] = useState<CameraState>({ is: 'starting' });
  const [flash, setFlash] = useState<Flash>('off');
  const [leaving, setLeaving] = useState<{ goOn: () => void }>();
  const { tray, burst, shooting, shoot, close, nextLot, discard } = useBurst(inventoryId, lotId, camera);
  const shots = burst?.shots ?? [];
  const leave = useLeaveGuard(shots.length > 0 || shooting, (goOn) => setLeaving({ goOn }));
  const picksJoinBurst = shots.length > 0 || !!lotId;
  const gallery = useGallery(picksJoinBurst ? tray : { kind: 'import', ownerId: inventoryId }, {
    takesDrops: true,
    onward: 'replace',
  });

  async function finish() {
    if (finishing.current) return;
    finishing.current = true;
    const lot = await close();
    if (lot === undefined) finishing.current = false;
    else if (lot) leave(() => router.replace(`/lots/${lot.id}`));
    else leave(lotId ? goBack : () => router.dismissTo(`/inventories/${inventoryId}`));
  }

  if (burst === undefined) return <Spinner />;
  if (burst === null) return <GonePage />;
  const isReady = cameraState.is === 'ready';
  return (
    <View className="flex-1 bg-page">
      <LotStrip
        inventoryId={inventoryId}
        inventoryName={burst.inventoryName}
        lotNumber={burst.lotNumber}
        isNewLot={!lotId}
        flash={isReady && cameraState.hasFlash ? flash : undefined}
        onFlash={setFlash}
      />
      <Viewfinder
        camera={camera}
        state={cameraState}
        onState={setCameraState}
        flash={flash}
        shooting={shooting}
      >
        {!lotId && <LastLotChip inventoryId={inventoryId} />}
        <BurstStrip shots={shots} onRemove={(id) => void discard([id])} />
      </Viewfinder>
      <ShutterDock
        shotCount={shots.length}
        isFull={burst.isFull}
        isReady={isReady}
        shooting={shooting}
        picking={gallery.busy}
        onShoot={() => void shoot()}
        onGallery={gallery.pick}
        onNextLot={lotId ? undefined : () => void nextLot()}
        onDone={() => void finish()}
      />
      {leaving && (
        <LeaveBurstDialog
          count={shots.length || 1}
          lotNumber={burst.lotNumber}
          onStay={() => setLeaving(undefined)}
          onAnswer={async (keep) => {
            setLeaving(undefined);
            if (!keep) await discard(shots.map(({ id }) => id));
            else if ((await close()) === undefined) return;
            leaving.goOn();
          }}
        />
      )}
      {gallery.veil}
    </View>
  );
}
