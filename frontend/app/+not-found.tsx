import { router } from 'expo-router';
import Frame from 'lucide-react-native/icons/frame';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState icon={Frame} title={t('account.lost.title')}>
        <Button label={t('account.lost.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Page>
  );
}
