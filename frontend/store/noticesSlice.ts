import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface NoticesState {
  toasts: (Toast & { id: string })[];
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  /** The height of each thing at the foot of the screen that toasts must stay above. */
  floors: Record<string, number>;
  /** The open dialogs, topmost last. */
  dialogs: string[];
}

const MAX_TOASTS = 3;
const initialState: NoticesState = { toasts: [], question: null, floors: {}, dialogs: [] };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast & { id: string }>) {
      const others = state.toasts.filter(({ message, action }) => action || message !== payload.message);
      state.toasts = [...others, payload].slice(-MAX_TOASTS);
    },
    toastDismissed(state, { payload }: PayloadAction<string>) {
      state.toasts = state.toasts.filter(({ id }) => id !== payload);
    },
    toastsCleared(state) {
      state.toasts = [];
    },
    questionChanged(state, { payload }: PayloadAction<NoticesState['question']>) {
      state.question = payload;
    },
    floorRaised(state, { payload }: PayloadAction<{ id: string; height: number }>) {
      state.floors[payload.id] = payload.height;
    },
    floorRemoved(state, { payload }: PayloadAction<string>) {
      delete state.floors[payload];
    },
    dialogOpened(state, { payload }: PayloadAction<string>) {
      state.dialogs.push(payload);
    },
    dialogClosed(state, { payload }: PayloadAction<string>) {
      state.dialogs = state.dialogs.filter((id) => id !== payload);
    },
  },
});

export const noticeActions = noticesSlice.actions;
