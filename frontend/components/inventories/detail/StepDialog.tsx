import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { ModalCardProps } from '@/components/ui/ModalCard';

interface StepDialogProps extends Pick<ModalCardProps, 'title' | 'message' | 'onClose' | 'children'> {
  /** Left out when there is nothing to do but close. */
  confirm?: ButtonProps;
}

/** A dialog that is open while it is mounted, with Cancel beside its action. */
export function StepDialog({ confirm, ...dialog }: StepDialogProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        look="outline"
        label={t(confirm ? 'common.cancel' : 'common.close')}
        onPress={dialog.onClose}
        className="shrink grow"
      />
      {confirm && <Button {...confirm} className="shrink grow" />}
    </>
  );
  return <Dialog open footer={footer} {...dialog} />;
}
