import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Type } from '@/components/ui/Type';
import type { ExportRun } from '@/hooks/useExport';
import { host } from '@/platform/host';
import { failureText } from '@/store/failureText';

interface ExportOutcomeProps {
  run: Exclude<ExportRun, { phase: 'working' }>;
  connected: boolean;
  onRetry: (options?: { withoutUnsent: boolean }) => void;
  onOfferAgain: () => void;
}

/** How the last export ended, and what can be done about it. */
export function ExportOutcome({ run, connected, onRetry, onOfferAgain }: ExportOutcomeProps) {
  const { t } = useTranslation();

  if (run.phase === 'failed') {
    return (
      <Callout tint="danger" icon={CircleAlert} message={t('exportSheet.failed')}>
        <Type tone="danger">{failureText(run.error)}</Type>
        <Button label={t('common.retry')} onPress={onRetry} />
      </Callout>
    );
  }

  if (run.phase === 'unsent') {
    const { records, photos } = run.pending;
    return (
      <Callout tint="warning" icon={CloudAlert} message={t('exportSheet.unsent')}>
        {records > 0 && <Type tone="warning">{t('exportSheet.unsentRecords', { count: records })}</Type>}
        {photos > 0 && <Type tone="warning">{t('exportSheet.unsentPhotos', { count: photos })}</Type>}
        <Button label={t('common.retry')} onPress={onRetry} />
        {connected && (
          <Button
            look="outline"
            label={t('exportSheet.withoutUnsent')}
            onPress={() => onRetry({ withoutUnsent: true })}
          />
        )}
      </Callout>
    );
  }

  const { fileName, unillustrated = 0 } = run.file;
  const again = !host.isBrowser ? 'share' : run.kind === 'device' ? 'print' : 'download';
  return (
    <Callout tint="success" icon={CircleCheck} message={t('exportSheet.ready', { fileName })}>
      {unillustrated > 0 && (
        <Type tone="warning">{t('exportSheet.unillustrated', { count: unillustrated })}</Type>
      )}
      <Button look="outline" label={t(`exportSheet.again.${again}`)} onPress={onOfferAgain} />
    </Callout>
  );
}
