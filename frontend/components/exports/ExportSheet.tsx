import { EXPORT_FORMATS } from '@art-inventory/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { exportOutlook } from '@/database/queries/exports';
import { useAppState } from '@/hooks/useAppState';
import { useExport, type ExportChoices } from '@/hooks/useExport';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ExportOutcome } from './ExportOutcome';
import { ExportProgress } from './ExportProgress';
import { FormatRow } from './FormatRow';

interface ExportSheetProps {
  inventoryId: string;
  open: boolean;
  onClose: () => void;
}

/** Mounted at each opening, so that reserves are never included because they were last time. */
function OpenExportSheet({ inventoryId, onClose }: Omit<ExportSheetProps, 'open'>) {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const online = useAppState((state) => state.sync.online);
  const connected = useAppState((state) => state.sync.reachable) && online;
  const outlook = useLiveQuery((tx) => exportOutlook(tx, inventoryId), [inventoryId]);
  const [choices, setChoices] = useState<ExportChoices>({ includePhotos: true, includeReserves: false });
  const { run, start, cancel, offerAgain } = useExport(inventoryId, choices);
  // What the sheet offers depends on whether the server answers now.
  useEffect(() => void sync.retry(), [sync]);

  function choose(change: Partial<ExportChoices>) {
    // The last file no longer matches the switches, and may hold reserves.
    cancel();
    setChoices({ ...choices, ...change });
  }

  if (!outlook) return null;
  const { lots, toReview, photos, photosElsewhere } = outlook;
  const empty = lots === 0;
  return (
    <Sheet
      open
      onClose={onClose}
      title={empty ? t('exportSheet.title') : t('exportSheet.titleOf', { count: lots })}
    >
      {run?.phase === 'working' ? (
        <ExportProgress inventoryId={inventoryId} kind={run.kind} stage={run.stage} onCancel={cancel} />
      ) : (
        <>
          {run && (
            <ExportOutcome
              run={run}
              connected={connected}
              onRetry={(options) => void start(run.kind, options)}
              onOfferAgain={offerAgain}
            />
          )}
          {empty && <Callout message={t('exportSheet.empty')} />}
          {toReview > 0 && (
            <Callout
              tint="goldTint"
              icon={Sparkles}
              message={t('exportSheet.toReview', { count: toReview })}
            />
          )}
          {connected && photosElsewhere > 0 && (
            <Callout
              tint="warning"
              icon={ImageOff}
              message={t('exportSheet.photosElsewhere', { count: photosElsewhere })}
            />
          )}
          {!empty && !connected && (
            <Callout
              icon={CloudOff}
              message={t(online ? 'exportSheet.unreachable' : 'exportSheet.offline')}
            />
          )}
          <View>
            <SwitchRow
              label={t('exportSheet.includePhotos')}
              value={choices.includePhotos}
              onChange={(includePhotos) => choose({ includePhotos })}
              disabled={empty}
            />
            <SwitchRow
              label={t('exportSheet.includeReserves')}
              hint={t('exportSheet.reservesHint')}
              value={choices.includeReserves}
              onChange={(includeReserves) => choose({ includeReserves })}
              disabled={empty}
            />
          </View>
          <View className="gap-2">
            {!empty && !connected && <FormatRow kind="device" onPress={() => void start('device')} />}
            {EXPORT_FORMATS.map((format) => {
              const lacksPhotos = format === 'zip' && photos === photosElsewhere;
              return (
                <FormatRow
                  key={format}
                  kind={format}
                  disabled={empty || !connected || lacksPhotos}
                  hint={lacksPhotos && !empty ? t('exportSheet.noPhotos') : undefined}
                  onPress={() => void start(format)}
                />
              );
            })}
          </View>
        </>
      )}
    </Sheet>
  );
}

export function ExportSheet({ open, ...sheet }: ExportSheetProps) {
  return open ? <OpenExportSheet {...sheet} /> : null;
}
