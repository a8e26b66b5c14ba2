import { LIMITS } from '@art-inventory/core';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { earlierLotValues, suggestFrom } from '@/database/queries/suggestions';
import { readSetting, writeSetting } from '@/database/settings';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWrite } from '@/hooks/useWrite';
import { PadDialog } from './PadDialog';

function RoomDialog({
  inventoryId,
  room,
  onClose,
}: {
  inventoryId: string;
  room: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const write = useWrite();
  const [typed, setTyped] = useState(room);
  const earlier = useLiveQuery((tx) => earlierLotValues(tx, 'room', inventoryId), [inventoryId]) ?? [];
  async function save() {
    if ((await write((tx) => writeSetting(tx, `room:${inventoryId}`, typed.trim() || undefined))).ok)
      onClose();
  }
  return (
    <PadDialog title={t('camera.room.title')} onSave={save} onCancel={onClose}>
      <Field
        label={t('camera.room.label')}
        hint={t('camera.room.hint')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        suggestions={suggestFrom(earlier, typed === room ? '' : typed).filter((other) => other !== typed)}
        maxLength={LIMITS.shortTextLength}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
    </PadDialog>
  );
}

/** The room that new lots get, until it is changed. */
export const RoomChip = memo(function RoomChip({ inventoryId }: { inventoryId: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const room = useLiveQuery((tx) => readSetting(tx, `room:${inventoryId}`), [inventoryId]) ?? '';
  return (
    <>
      <Chip
        icon={DoorOpen}
        label={room || t('camera.room.unset')}
        aria-label={room ? t('camera.room.named', { room }) : t('camera.room.unset')}
        onPress={() => setOpen(true)}
        className="shrink"
      />
      {open && <RoomDialog inventoryId={inventoryId} room={room} onClose={() => setOpen(false)} />}
    </>
  );
});
