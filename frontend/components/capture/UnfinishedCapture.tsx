import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { unfinishedTrays } from '@/database/queries/trays';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { IntakeMeter } from './IntakeMeter';

/** The way back to a burst or an import that was left open, and the progress of a large import. */
export function UnfinishedCapture({ inventoryId }: { inventoryId: string }) {
  const { t } = useTranslation();
  const trays = useLiveQuery((tx) => unfinishedTrays(tx, inventoryId), [inventoryId]) ?? [];
  return (
    <>
      {trays.map(({ kind, ownerId, count }) => {
        const isImport = kind === 'import';
        const screen = isImport ? 'import' : `capture${ownerId === inventoryId ? '' : `?lot=${ownerId}`}`;
        return (
          <Callout
            key={kind + ownerId}
            tint="warning"
            icon={isImport ? Images : Camera}
            message={t(isImport ? 'gallery.unfinished' : 'camera.unfinished', { count })}
          >
            <Button
              look="outline"
              label={t('gallery.resume')}
              onPress={() => router.push(`/inventories/${inventoryId}/${screen}`)}
            />
          </Callout>
        );
      })}
      <IntakeMeter />
    </>
  );
}
