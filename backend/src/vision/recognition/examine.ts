import { Refusal } from '@art-inventory/core';
import { decodeFrame, legibleFrame } from './frame';
import { leadingFamily } from './identify';
import { softmax } from './sight';
import type { ObjectType, Vocabulary } from './terms';
import type { View } from './view';

/** With this probability on one family, no other photo is looked at. */
const SURE = 0.8;
/**
 * Added to the other views' mean probabilities before they weigh on the cover's. However many agree,
 * they can only choose among what the cover might be, and cannot bring in an object of their own.
 */
const VIEW_FLOOR = 0.1;

function corroborated(cover: View, others: View[]): View {
  const support = (type: ObjectType) =>
    others.reduce((sum, { odds }) => sum + odds.get(type)! / others.length, VIEW_FLOOR);
  const logits = new Map([...cover.odds].map(([type, share]) => [type, Math.log(share * support(type))]));
  return { ...cover, odds: softmax(logits) };
}

/** Decides what a lot's photos show, with at most one `look` at each. The details come from the cover. */
export async function examine(
  photos: Uint8Array[],
  vocabulary: Vocabulary,
  look: (frame: Uint8Array) => Promise<View>,
): Promise<View> {
  // All are decoded, so that a bad file is refused whether or not it would have been looked at.
  const frames = await Promise.all(photos.map(decodeFrame));
  const telling: View[] = [];
  let lead: View | undefined;
  let closeUp: View | undefined;
  for (const decoded of frames) {
    const frame = legibleFrame(decoded);
    const view = frame && (await look(frame));
    if (view?.shows === 'detail') closeUp ??= view;
    if (view?.shows !== 'object') continue;
    telling.push(view);
    lead = corroborated(telling[0]!, telling.slice(1));
    if (leadingFamily(vocabulary, lead.odds).share >= SURE) break;
  }
  const chosen = lead ?? closeUp;
  if (!chosen)
    throw new Refusal('no_object', 'No object can be seen: the photos are dark, blank or blurred.');
  return chosen;
}
