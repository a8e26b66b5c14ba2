import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { photosLeftToKeep } from '@/database/queries/inventories';
import type { RoughSize } from '@/database/queries/lots';
import { readSetting, writeSetting } from '@/database/settings';
import { useAppState } from '@/hooks/useAppState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/notices';
import { NumberingDialog } from './NumberingDialog';
import { RenumberDialog } from './RenumberDialog';

interface InventoryMenuProps {
  inventoryId: string;
  size: RoughSize;
  onSelect: () => void;
  onLastLot: () => void;
}

export function InventoryMenu({ inventoryId, size, onSelect, onLastLot }: InventoryMenuProps) {
  const { t } = useTranslation();
  const write = useWrite();
  const [dialog, setDialog] = useState<'numbering' | 'renumber'>();
  const connected = useAppState(({ sync }) => sync.online && sync.reachable);
  const { store } = useWorkspace();
  // Counted when the menu opens: after every write would be too often.
  const [photosLeft, setPhotosLeft] = useState<number>();
  const trigger = (open: () => void) => (
    <IconButton
      icon={Ellipsis}
      label={t('lotList.more')}
      onPress={async () => {
        setPhotosLeft(await store.read((tx) => photosLeftToKeep(tx, inventoryId)));
        open();
      }}
    />
  );

  async function keepPhotos(keep: boolean) {
    const { ok } = await write(async (tx) => {
      const others = (await readSetting(tx, 'keptInventories'))?.filter((id) => id !== inventoryId) ?? [];
      await writeSetting(tx, 'keptInventories', keep ? [...others, inventoryId] : others);
    });
    if (ok && keep) showToast({ message: t('lotList.keepingPhotos') });
  }

  const close = () => setDialog(undefined);
  return (
    <>
      <ActionMenu
        label={t('lotList.more')}
        trigger={trigger}
        actions={[
          size !== 'empty' && {
            icon: ListChecks,
            label: t('lotList.selection.start'),
            hint: t('lotList.selection.startHint'),
            onPress: onSelect,
          },
          size === 'long' && { icon: ArrowDownToLine, label: t('lotList.lastLot'), onPress: onLastLot },
          photosLeft !== undefined
            ? {
                icon: CloudOff,
                label: t('lotList.stopKeeping'),
                hint:
                  photosLeft > 0 ? t('lotList.photosLeft', { count: photosLeft }) : t('lotList.photosKept'),
                onPress: () => keepPhotos(false),
              }
            : {
                icon: CloudDownload,
                label: t('lotList.keepPhotos'),
                hint: t('lotList.keepPhotosHint'),
                onPress: () => keepPhotos(true),
              },
          { icon: Hash, label: t('lotList.numbering.title'), onPress: () => setDialog('numbering') },
          {
            icon: ListOrdered,
            label: t('lotList.renumber.title'),
            hint: t(connected ? 'lotList.renumber.hint' : 'lotList.renumber.offline'),
            disabled: !connected,
            onPress: () => setDialog('renumber'),
          },
        ]}
      />
      {dialog === 'numbering' && <NumberingDialog inventoryId={inventoryId} onClose={close} />}
      {dialog === 'renumber' && <RenumberDialog inventoryId={inventoryId} onClose={close} />}
    </>
  );
}
