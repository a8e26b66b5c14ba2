import { i18n } from '@/locales/i18n';
import { showToast } from './notices';

/** How SQLite, iOS, Android and browsers each say it. */
const DISK_FULL = /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

/** Tells the user that a write to this device failed, and whether it is for lack of room. */
export function showSaveFailure(error: unknown): void {
  const cause = error instanceof Error ? error.cause : '';
  const isFull = DISK_FULL.test(`${String(error)} ${String(cause)}`);
  showToast({ tone: 'error', message: i18n.t(isFull ? 'common.diskFull' : 'common.saveFailed') });
}
