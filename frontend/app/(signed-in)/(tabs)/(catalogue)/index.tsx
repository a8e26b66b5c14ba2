import { router } from 'expo-router';
import Frame from 'lucide-react-native/icons/frame';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { InventoryShelf } from '@/components/inventories/list/InventoryShelf';
import { StrandedNotices } from '@/components/inventories/list/StrandedNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Page } from '@/components/ui/Page';
import { summariseInventories } from '@/database/queries/inventories';
import { useAppState } from '@/hooks/useAppState';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLiveQuery } from '@/hooks/useLiveQuery';

const openForm = () => router.navigate('/inventories/new');

export default function InventoriesRoute() {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const summaries = useLiveQuery(summariseInventories, []);
  const fetching = useAppState(({ sync }) => sync.online && !sync.caughtUp && !sync.failure);
  return (
    <Page title={t('inventories.title')}>
      {summaries?.length === 0 && (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
          <StrandedNotices />
          <EmptyState
            icon={Frame}
            title={t(fetching ? 'inventories.fetching' : 'inventories.empty')}
            message={t('inventories.emptyHint')}
          >
            <Button icon={Plus} label={t('inventories.create')} onPress={openForm} />
          </EmptyState>
        </ScrollView>
      )}
      {summaries?.length ? (
        <>
          <InventoryShelf summaries={summaries} />
          <FloatingButton icon={Plus} label={t('inventories.create')} onPress={openForm} />
        </>
      ) : null}
    </Page>
  );
}
