import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallFailure } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Type } from '@/components/ui/Type';
import { previewRenumbering } from '@/database/queries/renumbering';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/store/notices';
import { StepDialog } from './StepDialog';

const LINES = 50;

/** Shows old → new, and sends the server the very numbers that were shown. */
export function RenumberDialog({ inventoryId, onClose }: { inventoryId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const [limit, setLimit] = useState(LINES);
  const live = useLiveQuery((tx) => previewRenumbering(tx, inventoryId, limit), [inventoryId, limit]);
  const [sent, setSent] = useState<typeof live>();
  const [problem, setProblem] = useState<'stale' | 'failed'>();
  const preview = sent ?? live;
  if (!preview) return null;
  const { request, count, lines, freesNumbers } = preview;

  async function renumber() {
    setSent(preview);
    try {
      await sync.renumber(inventoryId, request);
      onClose();
      showToast({ message: t('lotList.renumber.done') });
    } catch (error) {
      setProblem(error instanceof CallFailure && error.code === 'numbers_changed' ? 'stale' : 'failed');
      setSent(undefined);
    }
  }

  const unchanged = freesNumbers
    ? t('lotList.renumber.onlyCounter', { number: preview.nextNumber })
    : t('lotList.renumber.noGaps');
  return (
    <StepDialog
      title={t('lotList.renumber.title')}
      message={count > 0 ? t('lotList.renumber.message', { count }) : unchanged}
      confirm={
        count > 0 || freesNumbers
          ? { label: t('lotList.renumber.title'), busy: Boolean(sent), onPress: renumber }
          : undefined
      }
      // It stays until the server has answered, so that a failure is seen.
      onClose={() => !sent && onClose()}
    >
      {problem && !sent && <Callout tint="danger" message={t(`lotList.renumber.${problem}`)} />}
      {count > 0 && (
        <View tabIndex={0}>
          {lines.map(({ id, from, to, title }) => (
            <View key={id} className="flex-row gap-3 border-t border-outline py-2">
              <Type variant="strong" tone="green" className="min-w-20">{`${from} → ${to}`}</Type>
              <Type tone="muted" numberOfLines={1} className="flex-1">
                {title}
              </Type>
            </View>
          ))}
          {count > lines.length && (
            <Button look="link" label={t('lotList.renumber.showMore')} onPress={() => setLimit(limit * 2)} />
          )}
        </View>
      )}
    </StepDialog>
  );
}
