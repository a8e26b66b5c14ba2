import type { TFunction } from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Pending } from '@/database/queries/pending';

/** The props of an inventory's sync `Badge`. Photos count as well as records. */
export function syncBadge({ records, photos, stuck }: Pending, t: TFunction) {
  const count = records + photos;
  if (stuck > 0)
    return {
      icon: CloudAlert,
      tint: 'danger',
      label: t('inventories.sync.stuck', { count: stuck }),
    } as const;
  if (count > 0)
    return { icon: CloudUpload, tint: 'warning', label: t('inventories.sync.pending', { count }) } as const;
  return { icon: CloudCheck, tint: 'neutral', label: t('inventories.sync.done') } as const;
}
