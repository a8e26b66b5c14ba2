import { downloadProgress, withProgress } from '../src/cli/progress';
import { IMAGE_HALF } from '../src/vision/model/checkpoint';
import { obtain } from '../src/vision/model/folder';

try {
  await withProgress((show) => obtain(IMAGE_HALF, { onProgress: downloadProgress(show) }));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
