import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface LeaveBurstDialogProps {
  count: number;
  lotNumber: number;
  onStay: () => void;
  onAnswer: (keep: boolean) => void;
}

export function LeaveBurstDialog({ count, lotNumber, onStay, onAnswer }: LeaveBurstDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      open
      onClose={onStay}
      title={t('camera.leave.title', { count })}
      message={t('camera.leave.message', { number: lotNumber })}
    >
      <View className="gap-2">
        <Button label={t('camera.leave.save')} onPress={() => onAnswer(true)} />
        <Button look="outline" label={t('camera.leave.stay')} onPress={onStay} />
        <Button look="dangerLink" label={t('camera.leave.discard')} onPress={() => onAnswer(false)} />
      </View>
    </Dialog>
  );
}
