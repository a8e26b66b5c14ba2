import { LIMITS } from '@art-inventory/core';
import { router, useNavigation } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { Spinner } from '@/components/ui/Spinner';
import { Type } from '@/components/ui/Type';
import { closeImport, type ImportMode } from '@/database/actions/trays';
import type { Tray } from '@/database/queries/trays';
import { usePreferences } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useWrite } from '@/hooks/useWrite';
import { askToConfirm, showToast } from '@/store/notices';
import { showSaveFailure } from '@/store/saveFailure';
import { goBack } from '@/utils/goBack';
import { GonePage } from './GonePage';
import { ImportFooter } from './ImportFooter';
import { RoomChip } from './RoomChip';
import { SplitGrid } from './SplitGrid';
import { useGallery } from './useGallery';
import { useImport } from './useImport';

const MODES = ['split', 'single', 'each'] as const;

/** Sorts a gallery selection into lots. Going back keeps it for later. */
export function ImportScreen({ inventoryId }: { inventoryId: string }) {
  const { t } = useTranslation();
  const { intake, drafts } = useWorkspace();
  const { defaultCurrency } = usePreferences();
  const write = useWrite();
  const tray: Tray = { kind: 'import', ownerId: inventoryId };
  const [mode, setMode] = useState<ImportMode>('split');
  const [creating, setCreating] = useState(false);
  const selection = useImport(tray, mode);
  const gallery = useGallery(tray, { takesDrops: !creating, onward: 'stay' });
  const navigation = useNavigation();
  if (selection === undefined) return <Spinner />;
  if (selection === null) return <GonePage />;
  const { tiles, lotCount, duplicateIds, overCap, toggleCut } = selection;
  const discard = (ids: string[]) => intake.discard(ids).catch(showSaveFailure);

  async function create() {
    setCreating(true);
    await intake.copied(tray);
    const made = await write((tx) => closeImport(tx, inventoryId, mode, defaultCurrency));
    const [first, second] = made.ok ? made.value : [];
    if (!made.ok || !first) return setCreating(false);
    if (second) showToast({ message: t('gallery.created', { count: made.value.length }) });
    else drafts.hurry(first.id);
    if (!navigation.isFocused()) return;
    if (second) router.dismissTo(`/inventories/${inventoryId}`);
    else router.replace(`/lots/${first.id}`);
  }

  async function cancel() {
    const { title, message, confirm, keep } = t('gallery.cancel', { returnObjects: true });
    if (
      !(await askToConfirm({ title, message, confirmLabel: confirm, cancelLabel: keep, destructive: true }))
    )
      return;
    await discard(tiles.map(({ id }) => id));
    goBack();
  }

  if (tiles.length === 0) {
    return (
      <Page back>
        {creating ? (
          <Spinner />
        ) : (
          <EmptyState icon={Images} title={t('gallery.empty.title')} message={t('gallery.empty.message')}>
            <Button label={t('gallery.empty.choose')} busy={gallery.busy} onPress={gallery.pick} />
          </EmptyState>
        )}
        {gallery.veil}
      </Page>
    );
  }

  const header = (
    <View className="gap-2 pb-2">
      <Segments
        label={t('gallery.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`gallery.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Type tone="muted">{t(`gallery.hints.${mode}`)}</Type>
      <View className="flex-row">
        <RoomChip inventoryId={inventoryId} />
      </View>
      {duplicateIds.length > 0 && (
        <Callout tint="warning" message={t('gallery.duplicates', { count: duplicateIds.length })}>
          <Button
            look="outline"
            label={t('gallery.leaveOut', { count: duplicateIds.length })}
            onPress={() => void discard(duplicateIds)}
          />
        </Callout>
      )}
    </View>
  );
  return (
    <Page
      back
      compact
      ornament={false}
      title={t('gallery.title', { count: tiles.length })}
      actions={
        <IconButton
          icon={ImagePlus}
          label={t('gallery.addMore')}
          disabled={creating}
          onPress={gallery.pick}
        />
      }
    >
      <SplitGrid
        tiles={tiles}
        onCut={mode === 'split' && !creating ? toggleCut : undefined}
        header={header}
        onRemove={(id) => void discard([id])}
      />
      <ImportFooter
        lotCount={lotCount}
        refusal={overCap && t('gallery.tooMany', { ...overCap, cap: LIMITS.photosPerLot })}
        creating={creating}
        onCreate={() => void create()}
        onCancel={() => void cancel()}
      />
      {gallery.veil}
    </Page>
  );
}
