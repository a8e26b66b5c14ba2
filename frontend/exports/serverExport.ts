import { errorBodySchema, type ExportJob, type ExportRequest } from '@art-inventory/core';
import { EXPORT_MEDIA_TYPES } from '@art-inventory/core/catalogue';
import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import { NOTHING_PENDING, pendingByInventory, type Pending } from '@/database/queries/pending';
import type { Workspace } from '@/sync/workspace';
import type { Errand, FinishedExport } from './errand';

const FIRST_POLL_MS = 100;
const SLOWEST_POLL_MS = 1000;
/** Long enough for a server to restart, after which the export goes on. */
const PATIENCE_MS = 45_000;

const usesPhotos = ({ format, includePhotos }: ExportRequest) =>
  format === 'zip' || (format !== 'xlsx' && includePhotos);

/** Sends what the file needs, and returns what could not be sent. A spreadsheet waits for no photo. */
export async function sendPending({ sync, store }: Workspace, request: ExportRequest): Promise<Pending> {
  if (usesPhotos(request)) return sync.flush(request.inventoryId);
  await sync.retry();
  const pending = (await store.read(pendingByInventory)).get(request.inventoryId);
  return { ...(pending ?? NOTHING_PENDING), photos: 0 };
}

async function untilOver(api: Api, started: ExportJob, { signal, onStage }: Errand): Promise<ExportJob> {
  let job = started;
  let failingSince: number | undefined;
  for (let wait = FIRST_POLL_MS; job.state === 'queued' || job.state === 'running'; wait *= 1.2) {
    onStage(job.state === 'queued' ? { step: 'queued' } : { step: 'writing', share: job.progress });
    await new Promise((waited) => setTimeout(waited, Math.min(wait, SLOWEST_POLL_MS)));
    try {
      job = await api.call('exportJob', { id: job.id, signal });
      failingSince = undefined;
    } catch (error) {
      const mayPass = error instanceof CallFailure && ['unreachable', 'timeout'].includes(error.code);
      failingSince ??= Date.now();
      if (!mayPass || Date.now() - failingSince > PATIENCE_MS) throw error;
    }
  }
  return job;
}

/** Has the server write a file, and brings it here. */
export async function exportOnServer(
  api: Api,
  request: ExportRequest,
  errand: Errand,
): Promise<FinishedExport> {
  const { handover, signal, onStage } = errand;
  onStage({ step: 'queued' });
  const started = await api.call('startExport', { body: request, signal });
  const { id, state, error, format, fileName } = await untilOver(api, started, errand);
  if (state === 'failed') {
    throw new CallFailure(errorBodySchema.shape.error.shape.code.catch('internal').parse(error));
  }
  onStage({ step: 'downloading', share: 0 });
  const offer = await handover.download({
    ...(await api.address('exportFile', id)),
    fileName,
    mediaType: EXPORT_MEDIA_TYPES[format],
    signal,
    onProgress: (share) => onStage({ step: 'downloading', share }),
  });
  return { fileName, offer };
}
