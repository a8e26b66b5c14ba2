import { LIMITS } from '@art-inventory/core';
import { router } from 'expo-router';
import { i18n } from '@/locales/i18n';
import type { IntakeDevice, IntakeNotice } from '@/photos/parts';
import { darkroom } from '@/platform/darkroom';
import { picker } from '@/platform/picker';
import { showToast } from './notices';
import { showSaveFailure } from './saveFailure';

const NAMES_SHOWN = 3;

function naming(names: (string | null)[]) {
  const shown = names.slice(0, NAMES_SHOWN).map((name) => name ?? i18n.t('gallery.aShot'));
  return { count: names.length, names: shown.join(', ') + (names.length > NAMES_SHOWN ? '…' : '') };
}

function show(notice: IntakeNotice): void {
  switch (notice.kind) {
    case 'unreadable':
      return showToast({ tone: 'error', message: i18n.t('gallery.unreadable', naming(notice.names)) });
    case 'too_large': {
      const limit = LIMITS.uploadPixels / 1e6;
      return showToast({
        tone: 'error',
        message: i18n.t('gallery.tooLarge', { ...naming(notice.names), limit }),
      });
    }
    case 'not_copied':
      return showToast({ tone: 'error', message: i18n.t('gallery.notCopied', naming(notice.names)) });
    case 'over_cap':
      return showToast({
        tone: 'error',
        message: i18n.t('gallery.overCap', { count: notice.count, cap: LIMITS.photosPerLot }),
      });
    case 'postponed':
      return showToast({ message: i18n.t('gallery.postponed') });
    case 'recovered': {
      const onPress = () => router.push(`/inventories/${notice.tray.ownerId}/import`);
      const action = notice.tray.kind === 'import' ? { label: i18n.t('gallery.resume'), onPress } : undefined;
      return showToast({ message: i18n.t('gallery.recovered', { count: notice.count }), action });
    }
    case 'device_error':
      return showSaveFailure(notice.error);
  }
}

/** This device's decoder and picker, with the intake's notices shown as toasts. */
export const deviceIntake: IntakeDevice = { darkroom, picker, onNotice: show };
