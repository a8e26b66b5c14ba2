import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface PadDialogProps {
  title: string;
  onSave: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A field or two over the camera. Tapping beside it saves, so that only Cancel loses what was typed. */
export function PadDialog({ title, onSave, onCancel, children }: PadDialogProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button look="outline" label={t('common.cancel')} onPress={onCancel} className="flex-1" />
      <Button label={t('common.save')} onPress={onSave} className="flex-1" />
    </>
  );
  return (
    <Dialog open title={title} onClose={onSave} footer={footer}>
      {children}
    </Dialog>
  );
}
