import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { stuckItems } from '@/database/queries/pending';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLocale } from '@/hooks/usePreferences';
import { errors } from '@/locales/errors';
import { sync } from '@/locales/sync';

const LISTED = 8;

/** What the server turned down and why; each row opens its record. */
export function StuckList({ total }: { total: number }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const items = useLiveQuery((tx) => stuckItems(tx, LISTED), []) ?? [];
  const reasons: Record<string, string> = { ...errors[locale], ...sync[locale].reason };
  return (
    <View>
      {items.map(({ id, kind, reason, inventoryName, lotId, lotNumber }) => (
        <Tap
          key={id}
          onPress={() => router.push(lotId ? `/lots/${lotId}` : `/inventories/${id}/edit`)}
          className="flex-row items-center gap-2 border-t border-outline py-2"
        >
          <View className="flex-1">
            <Type variant="strong" numberOfLines={2}>
              {[t(`sync.item.${kind}`, { number: lotNumber }), inventoryName].filter(Boolean).join(' · ')}
            </Type>
            <Type variant="meta" tone="danger">
              {reasons[reason] ?? t('errors.internal')}
            </Type>
          </View>
          <Glyph icon={ChevronRight} tone="muted" />
        </Tap>
      ))}
      {total > LISTED && <Type tone="muted">{t('sync.more', { count: total - LISTED })}</Type>}
    </View>
  );
}
