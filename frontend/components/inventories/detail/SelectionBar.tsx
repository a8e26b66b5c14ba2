import { CATEGORIES, CATEGORY_LABELS, STATUS_LABELS, type Category, type Lot } from '@art-inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Gavel from 'lucide-react-native/icons/gavel';
import Merge from 'lucide-react-native/icons/merge';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { palette, shadows } from '@/constants/tokens';
import { FLOATING_BUTTON_ROOM, useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/hooks/usePreferences';
import { useToastFloor } from '@/hooks/useToastFloor';
import { ChoiceDialog, MoveDialog, RoomDialog } from './SelectionDialogs';
import { useSelectionActions } from './useSelectionActions';

interface SelectionBarProps {
  inventoryId: string;
  ticked: ReadonlySet<string>;
  onDone: () => void;
}

/** Takes the Camera button's place while lots are being ticked. */
export function SelectionBar({ inventoryId, ticked, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const bottom = useBottomClearance();
  useToastFloor(bottom + FLOATING_BUTTON_ROOM);
  const actions = useSelectionActions(inventoryId, ticked, onDone);
  const [dialog, setDialog] = useState<'room' | 'category' | 'status' | 'move'>();
  const count = ticked.size;

  const button = (icon: LucideIcon, label: string, onPress: () => void) => (
    <Tap
      aria-label={label}
      disabled={count === 0 || actions.busy}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 py-2"
    >
      <Glyph icon={icon} tone="gold" />
      <Type variant="metaStrong" tone="page" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Type>
    </Tap>
  );
  const onClose = () => setDialog(undefined);
  const choosing = <Value,>(act: (value: Value) => Promise<void>) => ({
    onClose,
    onChoose(value: Value) {
      onClose();
      void act(value);
    },
  });
  const outcomes = (['sold', 'withdrawn', null] as const).map((value) => ({
    value,
    label: value ? STATUS_LABELS[value][locale] : t('lotList.selection.onOffer'),
  }));

  return (
    <View
      className="absolute inset-x-gutter flex-row rounded-hero bg-green"
      style={[shadows.floating, { bottom }]}
    >
      {button(DoorOpen, t('lotList.filters.room'), () => setDialog('room'))}
      {button(Shapes, t('lotList.filters.category'), () => setDialog('category'))}
      {button(Gavel, t('lotList.filters.status'), () => setDialog('status'))}
      <ActionMenu
        label={t('lotList.selection.count', { count })}
        trigger={(open) => button(Ellipsis, t('lotList.selection.more'), open)}
        actions={[
          {
            icon: Merge,
            label: t('lotList.selection.merge'),
            hint: count < 2 ? t('lotList.selection.mergeHint') : undefined,
            disabled: count < 2,
            onPress: actions.merge,
          },
          { icon: FolderInput, label: t('lotList.selection.move'), onPress: () => setDialog('move') },
          { icon: Trash, label: t('common.delete'), destructive: true, onPress: actions.remove },
        ]}
      />
      {actions.busy && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.page}
          style={StyleSheet.absoluteFill}
        />
      )}
      {dialog === 'room' && (
        <RoomDialog inventoryId={inventoryId} {...choosing((room: string) => actions.set('room', room))} />
      )}
      {dialog === 'category' && (
        <ChoiceDialog
          title={t('lotList.filters.category')}
          options={CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value][locale] }))}
          {...choosing((category: Category) => actions.set('category', category))}
        />
      )}
      {dialog === 'status' && (
        <ChoiceDialog
          title={t('lotList.filters.status')}
          options={outcomes}
          {...choosing((outcome: Lot['outcome']) => actions.set('outcome', outcome))}
        />
      )}
      {dialog === 'move' && <MoveDialog inventoryId={inventoryId} {...choosing(actions.move)} />}
    </View>
  );
}
