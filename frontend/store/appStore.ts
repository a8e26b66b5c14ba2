import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { noticesSlice } from './noticesSlice';
import { preferencesSlice, sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

export const appStore = configureStore({
  reducer: combineSlices(sessionSlice, preferencesSlice, syncSlice, noticesSlice),
  // A toast's action and a question's answer are functions.
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  devTools: false,
});

export type AppState = ReturnType<typeof appStore.getState>;
