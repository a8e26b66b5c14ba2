import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/sync/status';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: { syncChanged: (_state, { payload }: PayloadAction<SyncStatus>) => payload },
});

export const { syncChanged } = syncSlice.actions;
