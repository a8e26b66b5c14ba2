import { Refusal } from '@art-inventory/core';
import type { Drafter } from '../contract';
import type { DownloadProgress } from '../model/download';
import type { FromModel, Outcome, ToModel } from './messages';

const tell = (message: FromModel) => process.connected && process.send?.(message);

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

function outcomeOf(error: unknown): Outcome {
  return error instanceof Refusal
    ? { type: 'refused', code: error.code, message: error.message }
    : { type: 'failed', message: messageOf(error) };
}

function downloadReporter(): DownloadProgress {
  let told = -1;
  return (done, total) => {
    const percent = Math.floor((100 * done) / total);
    if (percent !== told) tell({ type: 'downloading', percent, megabytes: Math.round(total / 1e6) });
    told = percent;
  };
}

/** The child's side of `ModelProcess`. */
export async function serveDrafts(open: (onProgress: DownloadProgress) => Promise<Drafter>): Promise<void> {
  // Ctrl-C reaches the whole process group, and the server ends this process when it is ready to.
  process.on('SIGINT', () => {});
  process.on('disconnect', () => process.exit());

  let drafter: Drafter;
  try {
    drafter = await open(downloadReporter());
  } catch (error) {
    tell({ type: 'unavailable', message: messageOf(error) });
    return;
  }

  let current: AbortController | undefined;
  process.on('message', (order: ToModel) => {
    if (order.type === 'abort') return current?.abort();
    current = new AbortController();
    drafter(order.photos, order.locale, current.signal).then(
      (draft) => tell({ type: 'drafted', draft }),
      (error) => tell(outcomeOf(error)),
    );
  });
  if (!process.connected) process.exit();
  tell({ type: 'ready' });
}
