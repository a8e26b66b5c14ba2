import type { Preferences, User } from '@art-inventory/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `otherTab`: another browser tab holds the database. `broken`: it could not be opened. */
  phase: 'starting' | 'otherTab' | 'broken' | 'signedOut' | 'signedIn';
  serverUrl: string;
  user: User | null;
  /** The address of the user whose session the server ended, until someone signs in. */
  endedFor: string | null;
}

const initialState: SessionState = { phase: 'starting', serverUrl: '', user: null, endedFor: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({ ...state, ...payload }),
  },
});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { locale: 'en', defaultCurrency: 'EUR', defaultUnit: 'cm' } as Preferences,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) =>
      void Object.assign(state, payload),
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const { preferencesChanged } = preferencesSlice.actions;
