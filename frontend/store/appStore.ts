import { configureStore } from '@reduxjs/toolkit';
import { noticesSlice } from './noticesSlice';
import { preferencesSlice, sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

export const appStore = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    preferences: preferencesSlice.reducer,
    sync: syncSlice.reducer,
    notices: noticesSlice.reducer,
  },
  // A toast's action and a question's answer are functions.
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  devTools: false,
});

export type AppState = ReturnType<typeof appStore.getState>;
