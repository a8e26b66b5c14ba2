import type { FailureCode } from '@/api/failure';
import { NOTHING_PENDING, type Pending } from '@/database/queries/pending';

export interface SyncStatus {
  /** The device has a network. */
  online: boolean;
  /** The last call got an answer from the server. */
  reachable: boolean;
  /** Records are being sent or stored; a poll that finds nothing does not count. */
  syncing: boolean;
  /** Why the last sync failed, if it did. */
  failure: FailureCode | 'device_error' | null;
  /** This device has been level with the server at least once since the app opened. */
  caughtUp: boolean;
  pending: Pending;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  online: false,
  reachable: true,
  syncing: false,
  failure: null,
  caughtUp: false,
  pending: NOTHING_PENDING,
};
