import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterModal } from '@/hooks/useAfterModal';
import { useAppState } from '@/hooks/useAppState';
import { appStore } from '@/store/appStore';
import { noticeActions } from '@/store/noticesSlice';
import { Button } from './Button';
import { ModalCard } from './ModalCard';

/** Shows the question of `askToConfirm`, when `dialog` is the topmost one or there is none. */
export function ConfirmOutlet({ dialog }: { dialog?: string }) {
  const { t } = useTranslation();
  const question = useAppState(({ notices }) =>
    notices.dialogs.at(-1) === dialog ? notices.question : null,
  );
  const [answered, setAnswered] = useState<typeof question>(null);
  const { afterModal, onGone } = useAfterModal();
  if (!question) return null;

  const reply = (agreed: boolean) => {
    setAnswered(question);
    afterModal(() => {
      appStore.dispatch(noticeActions.questionChanged(null));
      question.answer(agreed);
    });
  };
  return (
    <ModalCard
      open={question !== answered}
      onClose={() => reply(false)}
      onGone={onGone}
      title={question.title}
      message={question.message}
      footer={
        <>
          <Button
            look="outline"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => reply(false)}
            className="shrink grow"
          />
          <Button
            look={question.destructive ? 'danger' : 'solid'}
            label={question.confirmLabel}
            onPress={() => reply(true)}
            className="shrink grow"
          />
        </>
      }
    />
  );
}
