import { v5 as nameBasedId } from 'uuid';
import { createApi } from '@/api/client';

import { startIntake } from '@/photos/intake';
import { watchConditions } from '@/platform/conditions';
import { handover } from '@/platform/handover';
import { openPhotoShelf } from '@/platform/photoShelf';
import { eraseDatabase, openDatabase } from '@/platform/sqlite';
import { tokenVault } from '@/platform/tokenVault';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/sync/status';
import { startWorkspace } from '@/sync/workspace';
import { appStore } from './appStore';
import { deviceIntake } from './deviceIntake';
import type { Account } from './deviceNotes';
import { Profile } from './preferences';
import { syncChanged } from './syncSlice';
import { showWorkspaceNotice } from './workspaceNotices';

export type SignedInWorkspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Each user of each server has their own database and photo folder. */
export function storeNameOf({ serverUrl, user }: Account): string {
  return nameBasedId(`${serverUrl}/users/${user.id}`, nameBasedId.URL);
}

/** Opens the account's records on this device and starts all the background work on them. */
export async function openWorkspace(account: Account, onUnauthenticated: () => void) {
  let token: string | null = null;
  let closed = false;
  const api = createApi({
    serverUrl: account.serverUrl,
    // Once closed, the vault may hold the next user's token.
    token: async () => (closed ? token : (token ??= await tokenVault.read())),
    onUnauthenticated: () => {
      if (!closed) onUnauthenticated();
    },
  });
  const profile = new Profile(account, api);

  function onStatus(status: SyncStatus) {
    const before = appStore.getState().sync;
    appStore.dispatch(syncChanged(status));
    if (before.failure && !status.failure) void profile.refresh();
  }

  appStore.dispatch(syncChanged(INITIAL_SYNC_STATUS));
  const name = storeNameOf(account);
  const [connection, shelf] = await Promise.all([openDatabase(name), openPhotoShelf(name)]);
  const workspace = await startWorkspace({
    connection,
    shelf,
    api,
    userId: account.user.id,
    locale: () => appStore.getState().preferences.locale,
    onStatus,
    onNotice: showWorkspaceNotice,
  });
  const intake = startIntake(workspace, deviceIntake);
  const stopWatching = await watchConditions((conditions) => {
    workspace.sync.setConditions(conditions);
    if (conditions.foreground) void profile.refresh();
  });

  return {
    ...workspace,
    account,
    intake,
    profile,
    async close() {
      closed = true;
      profile.stop();
      stopWatching();
      await intake.stop();
      await workspace.close();
      await connection.closeAsync();
    },
  };
}

export async function eraseStore(name: string): Promise<void> {
  await eraseDatabase(name);
  handover.clear();
  await (await openPhotoShelf(name)).wipe();
}
