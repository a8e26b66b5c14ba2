import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Type } from '@/components/ui/Type';
import { palette } from '@/constants/tokens';
import { pendingByInventory } from '@/database/queries/pending';
import type { ExportStage } from '@/exports/errand';
import type { ExportKind } from '@/hooks/useExport';
import { useLiveQuery } from '@/hooks/useLiveQuery';

interface ExportProgressProps {
  inventoryId: string;
  kind: ExportKind;
  stage: ExportStage;
  onCancel: () => void;
}

function LeftToSend({ inventoryId }: { inventoryId: string }) {
  const { t } = useTranslation();
  const pending = useLiveQuery(pendingByInventory, [])?.get(inventoryId);
  if (!pending) return null;
  return <Type tone="muted">{t('exportSheet.leftToSend', { count: pending.records + pending.photos })}</Type>;
}

/** A bar where the share done is known, and a spinner alone where it is not. */
export function ExportProgress({ inventoryId, kind, stage, onCancel }: ExportProgressProps) {
  const { t } = useTranslation();
  const label = t(`exportSheet.steps.${stage.step}`);
  return (
    <>
      <View className="min-h-32 justify-center gap-3 rounded-card border border-outline p-4">
        <Type variant="card">{t(`exportSheet.formats.${kind}`)}</Type>
        <View className="flex-row items-center gap-2">
          <ActivityIndicator aria-hidden color={palette.green} />
          <Type aria-live="polite" className="flex-1">
            {label}
          </Type>
          {'share' in stage && (
            <Type variant="strong" tone="green">
              {t('exportSheet.percent', { percent: Math.floor(stage.share * 100) })}
            </Type>
          )}
        </View>
        {'share' in stage && <ProgressBar label={label} fraction={stage.share} />}
        {stage.step === 'sending' && <LeftToSend inventoryId={inventoryId} />}
      </View>
      <Button look="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
