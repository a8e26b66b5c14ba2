import type { ModelSettings } from './messages';
import { serveDrafts } from './serveDrafts';

const settings = JSON.parse(process.argv[2] ?? '{}') as ModelSettings;

await serveDrafts(async (onProgress) => {
  // Loaded here, so that a library missing on this platform is reported like any other cause.
  const { openImageEncoder } = await import('../model/imageEncoder');
  const { openDrafter } = await import('../recognition/drafter');
  return openDrafter(await openImageEncoder({ ...settings, onProgress }));
});
