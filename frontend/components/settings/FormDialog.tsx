import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@/components/account/Refusal';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

interface FormDialogProps {
  title: string;
  message: string;
  submitLabel: string;
  form: { busy: boolean; refusal: string | undefined; submit: () => void };
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({ submitLabel, form, children, ...dialog }: FormDialogProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button look="outline" label={t('common.cancel')} onPress={dialog.onClose} className="grow" />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} className="shrink grow" />
    </>
  );
  return (
    <Dialog open footer={buttons} {...dialog}>
      {children}
      <Refusal message={form.refusal} />
    </Dialog>
  );
}
