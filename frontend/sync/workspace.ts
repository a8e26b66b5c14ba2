import type { Locale } from '@art-inventory/core';
import type { Api } from '@/api/client';
import { saveLeftoverTyping } from '@/database/actions/typing';
import { openLocalStore, type LocalStore } from '@/database/store';
import type { SqlConnection } from '@/database/tx';
import { DraftQueue } from '@/drafts/queue';
import type { PhotoFiles } from '@/platform/photoShelf.types';
import { PhotoDownloads } from './downloads';
import { SyncEngine } from './engine';
import type { SyncStatus } from './status';
import { createUploads } from './uploads';

export type WorkspaceNotice =
  /** Once for a lot just made, and once for a whole batch of deferred drafts. */
  | { kind: 'drafts_failed'; lotIds: string[]; deferred: boolean }
  /** Another device had these numbers first. The lots keep a notice until they are relabelled. */
  | { kind: 'lots_renumbered'; count: number }
  /** Background work could not write to this device; a full disk, as a rule. */
  | { kind: 'device_error'; error: unknown };

export interface WorkspaceSettings<Shelf extends PhotoFiles> {
  connection: SqlConnection;
  shelf: Shelf;
  api: Api;
  userId: string;
  locale(): Locale;
  onStatus?(status: SyncStatus): void;
  onNotice?(notice: WorkspaceNotice): void;
  now?(): number;
}

/** One user's records on one server, with the background work that keeps them in step. */
export interface Workspace<Shelf extends PhotoFiles = PhotoFiles> {
  store: LocalStore;
  api: Api;
  shelf: Shelf;
  /** Idle until `setConditions` says that the device is online. */
  sync: SyncEngine;
  drafts: DraftQueue;
  downloads: PhotoDownloads;
  /** Stops the background work and the store. The caller then closes the connection. */
  close(): Promise<void>;
}

export async function startWorkspace<Shelf extends PhotoFiles>(
  settings: WorkspaceSettings<Shelf>,
): Promise<Workspace<Shelf>> {
  const {
    connection,
    shelf,
    api,
    userId,
    locale,
    now,
    onStatus = () => undefined,
    onNotice = () => undefined,
  } = settings;
  const store = await openLocalStore(connection, { userId, now });
  const onError = (error: unknown) => onNotice({ kind: 'device_error', error });
  await store.write(saveLeftoverTyping).catch(onError);
  const parts = { store, api, shelf, onError };
  const downloads = new PhotoDownloads(parts);
  const drafts = new DraftQueue({
    ...parts,
    locale,
    obtainThumbnail: (photoId) => downloads.obtain(photoId, 'thumbnail'),
    onFailed: (lotIds, deferred) => onNotice({ kind: 'drafts_failed', lotIds, deferred }),
  });
  const sync = new SyncEngine({
    ...parts,
    drafts,
    downloads,
    uploads: createUploads(parts),
    onStatus,
    onRenumbered: (count) => onNotice({ kind: 'lots_renumbered', count }),
  });
  await sync.start();
  return {
    store,
    api,
    shelf,
    sync,
    drafts,
    downloads,
    async close() {
      await sync.stop();
      await store.close();
    },
  };
}
