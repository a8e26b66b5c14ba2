import { nanoid } from '@reduxjs/toolkit';
import { appStore } from './appStore';
import { noticeActions, type Question, type Toast } from './noticesSlice';

export function showToast(toast: Toast): void {
  appStore.dispatch(noticeActions.toastShown({ ...toast, id: nanoid() }));
}

/** Asks in a dialog, and resolves to true once the user has agreed and the dialog has gone. */
export function askToConfirm(question: Question): Promise<boolean> {
  appStore.getState().notices.question?.answer(false);
  return new Promise((answer) => appStore.dispatch(noticeActions.questionChanged({ ...question, answer })));
}
