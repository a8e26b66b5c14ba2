import type { Lot } from '@art-inventory/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoable } from '@/components/inventories/useUndoable';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { editLots } from '@/database/actions/lots';
import { deletePhoto, movePhotos, restorePhoto, splitPhotoOff } from '@/database/actions/photos';
import type { LotPhoto } from '@/database/queries/lots';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/notices';
import { LotChooser } from './LotChooser';
import { PhotoOrderDialog } from './PhotoOrderDialog';

interface PhotoMenuProps {
  lot: Lot;
  photos: LotPhoto[];
  photo: LotPhoto;
}

export function PhotoMenu({ lot, photos, photo }: PhotoMenuProps) {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const write = useWrite();
  const undoable = useUndoable();
  const [dialog, setDialog] = useState<'order' | 'move' | null>(null);
  const hasOthers = photos.length > 1;

  const remove = () =>
    undoable(t('lotPhotos.deleted'), async (tx) => {
      await deletePhoto(tx, photo.id);
      return (later) => restorePhoto(later, photo.id);
    });

  function moveTo(target: Lot) {
    setDialog(null);
    void undoable(t('lotPhotos.moved', { number: target.lotNumber }), async (tx) => {
      await movePhotos(tx, [photo.id], target.id);
      return async (later) => {
        await movePhotos(later, [photo.id], lot.id);
        await editLots(later, [lot.id], { photoOrder: photos.map(({ id }) => id) });
      };
    });
  }

  async function splitOff() {
    const made = await write((tx) => splitPhotoOff(tx, photo.id));
    if (!made.ok) return;
    drafts.hurry(made.value.id);
    showToast({ message: t('lotPhotos.splitOff', { number: made.value.lotNumber }) });
  }

  return (
    <>
      <ActionMenu
        label={t('lotPhotos.menu')}
        title={t('lotPhotos.position', { number: photo.position + 1, total: photos.length })}
        trigger={(open) => (
          <IconButton
            icon={Ellipsis}
            label={t('lotPhotos.menu')}
            onPress={open}
            className="border border-outline bg-page"
          />
        )}
        actions={[
          !photo.isCover && {
            label: t('lotPhotos.setCover'),
            icon: Star,
            onPress: () => write((tx) => editLots(tx, [lot.id], { coverPhotoId: photo.id })),
          },
          hasOthers && {
            label: t('lotPhotos.reorder'),
            icon: ArrowUpDown,
            onPress: () => setDialog('order'),
          },
          { label: t('lotPhotos.move'), icon: FolderInput, onPress: () => setDialog('move') },
          hasOthers && { label: t('lotPhotos.split'), icon: SquarePlus, onPress: splitOff },
          { label: t('lotPhotos.delete'), icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {dialog === 'order' && <PhotoOrderDialog photos={photos} onClose={() => setDialog(null)} />}
      {dialog === 'move' && <LotChooser from={lot} onChoose={moveTo} onClose={() => setDialog(null)} />}
    </>
  );
}
