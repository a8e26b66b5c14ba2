import { Refusal } from '@art-inventory/core';
import { brightened, isFeatureless } from './exposure';
import { CENTRE, frameOf } from './frames';
import { leadingFamily, type Identification } from './identify';
import type { Odds } from './odds';
import { softmax, type Sight } from './sight';
import type { ObjectType, Vocabulary } from './terms';

/** With this probability on one family, no other photo is looked at. */
const SURE = +(process.env.SURE ?? 0.8);
/** Under this, the cover gets a closer look, which leaves out most of the room. */
const DOUBTFUL = +(process.env.DOUBT ?? 0.5);
/**
 * Added to another view's probabilities before they weigh on the cover's. A view can then choose among
 * what the cover might be, but cannot bring in an object of its own.
 */
const VIEW_FLOOR = 0.1;

export interface View extends Identification {
  sight: Sight;
}

/** One run of the model on a frame. */
export type Look = (frame: Uint8Array) => Promise<View>;

function reweighed(odds: Odds<ObjectType>, logit: (type: ObjectType, share: number) => number) {
  return softmax(new Map([...odds].map(([type, share]) => [type, logit(type, share)])));
}

const corroborated = (odds: Odds<ObjectType>, other: Odds<ObjectType>) =>
  reweighed(odds, (type, share) => Math.log(share * (VIEW_FLOOR + other.get(type)!)));

const W = +(process.env.CW ?? 0.5);
const averaged = (odds: Odds<ObjectType>, other: Odds<ObjectType>) =>
  reweighed(odds, (type, share) => (1 - W) * Math.log(share) + W * Math.log(other.get(type)!));

/** Decides what a lot's photos show, running the model as seldom as it can. The details come from the cover. */
export async function examine(photos: Uint8Array[], vocabulary: Vocabulary, look: Look): Promise<View> {
  // All are decoded, so that a bad file is refused whether or not it would have been looked at.
  const shots = await Promise.all(photos.map(async (photo) => ({ photo, frame: await frameOf(photo) })));
  const certainty = ({ odds }: View) => leadingFamily(vocabulary, odds).share;

  let lead: View | undefined;
  let closeUp: View | undefined;
  for (const { photo, frame } of shots) {
    if (lead && certainty(lead) >= SURE) break;
    if (isFeatureless(frame)) continue;
    const view = await look(brightened(frame));
    if (view.shows === 'detail') closeUp ??= view;
    if (view.shows !== 'object') continue;
    if (lead) {
      lead.odds = corroborated(lead.odds, view.odds);
    } else {
      lead = view;
      if (certainty(lead) < DOUBTFUL) {
        const closer = await look(brightened(await frameOf(photo, CENTRE)));
        if (closer.shows === 'object') lead.odds = averaged(lead.odds, closer.odds);
      }
    }
  }
  const chosen = lead ?? closeUp;
  if (!chosen)
    throw new Refusal('no_object', 'No object can be seen: the photos are dark, blank or blurred.');
  return chosen;
}
