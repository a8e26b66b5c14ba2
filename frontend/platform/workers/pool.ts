import { WorkerChannel } from './channel';
import type { HeicRequest } from './heic.worker';
import type { PictureRequest } from './picture.worker';

// Metro bundles a worker only from this exact form of words.
const pictureChannel = () =>
  new WorkerChannel<PictureRequest>(() => new Worker(new URL('./picture.worker', window.location.href)));

export const reducers = [pictureChannel(), pictureChannel()] as const;

/** For what a person is waiting on, which must not queue behind a reduction. */
export const express = pictureChannel();

export const heicDecoder = new WorkerChannel<HeicRequest>(
  () => new Worker(new URL('./heic.worker', window.location.href)),
);

// Started with the page, since their script could not be fetched once the signal is gone.
for (const channel of [...reducers, express]) channel.start();
