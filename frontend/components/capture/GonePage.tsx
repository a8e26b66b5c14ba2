import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

export function GonePage() {
  const { t } = useTranslation();
  return (
    <Page back>
      <EmptyState icon={Archive} title={t('camera.gone')}>
        <Button label={t('common.tabs.inventories')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  );
}
