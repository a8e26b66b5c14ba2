import type { Pending } from '@/database/queries/pending';
import { i18n } from '@/locales/i18n';

/** "3 records and 12 photos", leaving out a part that is zero. */
export function pendingText(pending: Pending): string {
  const records = i18n.t('sync.records', { count: pending.records });
  const photos = i18n.t('sync.photos', { count: pending.photos });
  if (pending.records && pending.photos) return i18n.t('sync.both', { records, photos });
  return pending.photos ? photos : records;
}
