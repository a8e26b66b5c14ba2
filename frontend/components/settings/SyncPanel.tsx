import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Section } from '@/components/ui/Section';
import { Type } from '@/components/ui/Type';
import { useAppState } from '@/hooks/useAppState';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { SyncStatus } from '@/sync/status';
import { pendingText } from '@/utils/pendingText';
import { StuckList } from './StuckList';

const LOOKS = {
  synced: { icon: CloudCheck, tint: 'success' },
  syncing: { icon: RefreshCw, tint: 'greenTint' },
  offline: { icon: CloudOff, tint: 'neutral' },
  failing: { icon: CloudAlert, tint: 'warning' },
  stuck: { icon: CloudAlert, tint: 'danger' },
} as const;

function stateOf({ online, failure, syncing, caughtUp, pending }: SyncStatus): keyof typeof LOOKS {
  if (!online) return 'offline';
  if (failure) return 'failing';
  if (pending.stuck > 0) return 'stuck';
  return syncing || !caughtUp || pending.records + pending.photos > 0 ? 'syncing' : 'synced';
}

export function SyncPanel() {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const status = useAppState((state) => state.sync);
  const [retrying, setRetrying] = useState(false);
  const state = stateOf(status);
  const count = status.pending.records + status.pending.photos;

  async function retry() {
    setRetrying(true);
    await sync.retry();
    setRetrying(false);
  }

  return (
    <Section>
      <View className="flex-row items-center gap-3">
        <IconDisc {...LOOKS[state]} />
        <View className="flex-1">
          <Type variant="card">{t(`sync.state.${state}`)}</Type>
          <Type tone="muted">{count ? t('sync.pending', { count }) : t('sync.nothingPending')}</Type>
          {count > 0 && (
            <Type variant="meta" tone="muted">
              {pendingText(status.pending)}
            </Type>
          )}
        </View>
      </View>
      {state === 'offline' && <Type tone="muted">{t('sync.offlineHint')}</Type>}
      {state === 'failing' && status.failure && <Type tone="warning">{t(`errors.${status.failure}`)}</Type>}
      {status.pending.stuck > 0 && <StuckList total={status.pending.stuck} />}
      {(state === 'failing' || state === 'stuck' || retrying) && (
        <Button
          look="soft"
          icon={RefreshCw}
          label={t('common.retry')}
          busy={retrying}
          onPress={() => void retry()}
        />
      )}
    </Section>
  );
}
