import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '@/sync/engine';

interface SyncState {
  /** Whether the device has a network; the server may still be out of reach. */
  online: boolean;
  status: SyncStatus | null;
}

const initialState: SyncState = { online: true, status: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) =>
      void Object.assign(state, payload),
  },
});

export const { syncChanged } = syncSlice.actions;
