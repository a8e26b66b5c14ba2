import { LIMITS } from '@art-inventory/core';
import type { Darkroom, Reduced } from './pictures.types';
import { heicDecoder, reducers } from './workers/pool';

const recipe = {
  longEdge: LIMITS.photoLongEdge,
  thumbnailLongEdge: LIMITS.thumbnailLongEdge,
  quality: LIMITS.photoQuality,
};

async function isHeic(file: Blob): Promise<boolean> {
  return /^ftyp(hei|hev|mif1|msf1)/.test(await file.slice(4, 12).text());
}

export const darkroom: Darkroom = {
  lanes: reducers.length,
  async reduce(original) {
    const file = original as Blob;
    const channel = reducers[reducers[0].load <= reducers[1].load ? 0 : 1];
    const reduced = await channel.call<Reduced | undefined>({ task: 'reduce', file, recipe });
    return reduced ?? ((await isHeic(file)) ? heicDecoder.call({ file, recipe }) : undefined);
  },
};
