import { useEffect, useId } from 'react';
import { appStore } from '@/store/appStore';
import { noticeActions } from '@/store/noticesSlice';
import { ConfirmOutlet } from './ConfirmOutlet';
import { ModalCard, type ModalCardProps } from './ModalCard';
import { ToastOutlet } from './ToastOutlet';

/** A card over the screen. For a yes or no, use `askToConfirm`. */
export function Dialog(props: ModalCardProps) {
  const id = useId();
  useEffect(() => {
    if (!props.open) return;
    appStore.dispatch(noticeActions.dialogOpened(id));
    return () => void appStore.dispatch(noticeActions.dialogClosed(id));
  }, [id, props.open]);
  // A modal covers the app's own outlets, and iOS presents a second modal only from inside the first.
  const outlets = (
    <>
      <ToastOutlet dialog={id} />
      <ConfirmOutlet dialog={id} />
    </>
  );
  return <ModalCard {...props} overlay={outlets} />;
}
