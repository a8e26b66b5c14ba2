import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function CameraRefusal({ cause, onRetry }: { cause: 'denied' | 'missing'; onRetry: () => void }) {
  const { t } = useTranslation();
  // A page cannot open its browser's settings.
  const inBrowser = Platform.OS === 'web';
  const message =
    cause === 'denied' && inBrowser ? t('camera.denied.inBrowser') : t(`camera.${cause}.message`);
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState icon={CameraOff} title={t(`camera.${cause}.title`)} message={message}>
        {cause === 'denied' && !inBrowser ? (
          <Button label={t('camera.openSettings')} onPress={() => void Linking.openSettings()} />
        ) : (
          <Button look="outline" label={t('common.retry')} onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
