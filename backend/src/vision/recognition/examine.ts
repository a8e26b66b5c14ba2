import { Refusal } from '@art-inventory/core';
import { decodeFrame, legibleFrame } from './frame';
import { leadingFamily } from './identify';
import type { Odds } from './odds';
import { softmax } from './sight';
import type { ObjectType, Vocabulary } from './terms';
import type { View } from './view';

/** With this probability on one family, no other photo is looked at. */
const SURE = 0.8;
/**
 * Added to another view's probabilities before they weigh on the cover's. A view can then choose among
 * what the cover might be, but cannot bring in an object of its own.
 */
const VIEW_FLOOR = 0.1;

const corroborated = (odds: Odds<ObjectType>, other: Odds<ObjectType>) =>
  softmax(
    new Map([...odds].map(([type, share]) => [type, Math.log(share * (VIEW_FLOOR + other.get(type)!))])),
  );

/** Decides what a lot's photos show, with at most one `look` at each. The details come from the cover. */
export async function examine(
  photos: Uint8Array[],
  vocabulary: Vocabulary,
  look: (frame: Uint8Array) => Promise<View>,
): Promise<View> {
  // All are decoded, so that a bad file is refused whether or not it would have been looked at.
  const frames = await Promise.all(photos.map(decodeFrame));
  let lead: View | undefined;
  let closeUp: View | undefined;
  for (const decoded of frames) {
    const frame = legibleFrame(decoded);
    const view = frame && (await look(frame));
    if (view?.shows === 'detail') closeUp ??= view;
    if (view?.shows !== 'object') continue;
    lead = lead ? { ...lead, odds: corroborated(lead.odds, view.odds) } : view;
    if (leadingFamily(vocabulary, lead.odds).share >= SURE) break;
  }
  const chosen = lead ?? closeUp;
  if (!chosen)
    throw new Refusal('no_object', 'No object can be seen: the photos are dark, blank or blurred.');
  return chosen;
}
