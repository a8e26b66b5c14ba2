import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Type } from '@/components/ui/Type';
import { host } from '@/platform/host';

/** Stands in for the app when its storage cannot be opened or a screen throws. */
export function CrashScreen({ retry }: { retry: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={TriangleAlert}
        title={t('account.broken.title')}
        message={t('account.broken.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        {host.isBrowser && (
          <Type variant="meta" tone="muted" className="text-center">
            {t('account.broken.browserHint')}
          </Type>
        )}
      </EmptyState>
    </View>
  );
}
