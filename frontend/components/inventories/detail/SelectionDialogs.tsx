import { LIMITS, type Inventory } from '@art-inventory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { liveInventories } from '@/database/queries/inventories';
import { earlierLotValues, suggestFrom } from '@/database/queries/suggestions';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/usePreferences';
import { dotted, tiesOf } from '../describe';
import { StepDialog } from './StepDialog';

interface Choosing<Value> {
  onChoose: (value: Value) => void;
  onClose: () => void;
}

interface ChoiceDialogProps<Value> extends Choosing<Value> {
  title: string;
  message?: string;
  options: { value: Value; label: string; detail?: string }[];
}

export function ChoiceDialog<Value>({ options, onChoose, ...dialog }: ChoiceDialogProps<Value>) {
  return (
    <Dialog open fromBottom {...dialog}>
      <View>
        {options.map(({ value, label, detail }, place) => (
          <Tap
            key={place}
            onPress={() => onChoose(value)}
            className="justify-center border-t border-outline py-3"
          >
            <Type variant="large">{label}</Type>
            {detail ? (
              <Type variant="meta" tone="muted" numberOfLines={1}>
                {detail}
              </Type>
            ) : null}
          </Tap>
        ))}
      </View>
    </Dialog>
  );
}

export function MoveDialog({ inventoryId, ...choosing }: Choosing<Inventory> & { inventoryId: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const inventories = useLiveQuery(liveInventories, []);
  if (!inventories) return null;
  const options = inventories
    .filter(({ id }) => id !== inventoryId)
    .sort((a, b) => b.createdAt - a.createdAt)
    .map((inventory) => ({
      value: inventory,
      label: inventory.name,
      detail: dotted(...tiesOf(inventory, locale)),
    }));
  const message = t(options.length > 0 ? 'lotList.selection.moveMessage' : 'lotList.selection.nowhereToMove');
  return (
    <ChoiceDialog title={t('lotList.selection.move')} message={message} options={options} {...choosing} />
  );
}

export function RoomDialog({ inventoryId, onChoose, onClose }: Choosing<string> & { inventoryId: string }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState('');
  const rooms = useLiveQuery((tx) => earlierLotValues(tx, 'room', inventoryId), [inventoryId]);
  const max = LIMITS.shortTextLength;
  const tooLong = room.trim().length > max;
  const save = () => !tooLong && onChoose(room.trim());
  return (
    <StepDialog
      title={t('lotList.selection.setRoom')}
      confirm={{ label: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <Field
        label={t('lotList.filters.room')}
        hint={t('lotList.selection.roomHint')}
        error={tooLong ? t('inventories.form.problems.too_long', { max }) : undefined}
        value={room}
        onChangeText={setRoom}
        onSubmitEditing={save}
        suggestions={suggestFrom(rooms ?? [], room)}
        autoFocus
      />
    </StepDialog>
  );
}
