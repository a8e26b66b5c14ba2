import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { closeImport } from '@/database/actions/trays';
import { photosIn, type Tray } from '@/database/queries/trays';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { usePreferences } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { PickedFile } from '@/platform/pictures.types';
import { useFileDrop } from '@/platform/useFileDrop';
import { askToConfirm, showToast } from '@/store/notices';
import { showSaveFailure } from '@/store/saveFailure';
import { DropVeil } from './DropVeil';

interface GalleryOptions {
  /** Whether files dropped on the page go here too. */
  takesDrops?: boolean;
  /** How the editor or the import screen is reached. The import screen itself gives `stay`. */
  onward?: 'push' | 'replace' | 'stay';
}

/**
 * Picks photos for a tray. Those for a `lot` join it. For an inventory's `import`, one photo
 * makes a lot at once and several open the import screen. Render `veil` last in the screen.
 */
export function useGallery(tray: Tray, { takesDrops = false, onward = 'push' }: GalleryOptions = {}) {
  const { t } = useTranslation();
  const { store, intake, drafts } = useWorkspace();
  const { defaultCurrency } = usePreferences();
  const [busy, setBusy] = useState(false);

  const navigation = useNavigation();

  /** Unless the person has gone elsewhere meanwhile. */
  function goTo(path: string) {
    if (onward !== 'stay' && navigation.isFocused()) router[onward](path);
  }

  async function take(files: PickedFile[]) {
    const [photoId] = await intake.admit(tray, files);
    if (!photoId || tray.kind !== 'import' || onward === 'stay') return;
    const inventoryId = tray.ownerId;
    const waiting = await store.read((tx) => photosIn(tx, tray));
    if (waiting.length > 1) return goTo(`/inventories/${inventoryId}/import`);
    // An unreadable file must make no lot.
    await intake.reduced(tray, photoId);
    const earlier = waiting[0]?.alreadyInLot;
    const [lot] = await store.write((tx) => closeImport(tx, inventoryId, 'single', defaultCurrency));
    if (!lot) return;
    drafts.hurry(lot.id);
    if (earlier) showToast({ message: t('gallery.alreadyIn', { number: earlier }) });
    goTo(`/lots/${lot.id}`);
  }

  async function explainDenial() {
    const question = { title: t('gallery.denied.title'), message: t('gallery.denied.message') };
    if (await askToConfirm({ ...question, confirmLabel: t('camera.openSettings') }))
      await Linking.openSettings();
  }

  async function receive(coming: Promise<PickedFile[] | 'denied'>) {
    setBusy(true);
    const files = await coming.catch(() => showToast({ tone: 'error', message: t('gallery.failed') }));
    if (Array.isArray(files)) await take(files).catch(showSaveFailure);
    setBusy(false);
    if (files === 'denied') await explainDenial();
  }

  const onScreen = useIsOnScreen();
  const hovering = useFileDrop(takesDrops && onScreen ? receive : undefined);
  return {
    pick() {
      if (!busy) void receive(intake.pick(tray));
    },
    /** From the tap until the photos are in. */
    busy,
    veil: hovering && <DropVeil />,
  };
}
