import { IMAGE_HALF } from '../../src/vision/model/checkpoint';
import { obtain } from '../../src/vision/model/folder';
import { loadRuntime } from '../../src/vision/model/session';

/** Why the model cannot be had on this machine, or undefined if it can. */
export const modelMissing = await Promise.all([obtain(IMAGE_HALF), loadRuntime()]).then(
  () => undefined,
  (error: Error) => error.message,
);

if (modelMissing) console.warn(`Skipping the tests of the real model. ${modelMissing}`);
