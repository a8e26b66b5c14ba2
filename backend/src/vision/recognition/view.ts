import type { Category } from '@art-inventory/core';
import { categoryShares, identify, type Identification } from './identify';
import { ranked } from './odds';
import type { Evidence } from './questions';
import type { Coverage } from './shades';
import type { Sight } from './sight';
import type { Vocabulary } from './terms';

/** What one run of the model makes of a frame. */
export type View = Identification & Evidence;

/** The middle of these is part of them: a vase in a still life, the chair under a seated statue. */
const SEEN_WHOLE = new Set<Category>(['painting', 'drawing', 'print', 'photograph', 'sculpture', 'books']);
/** What is at the centre also shows in the whole frame, so only its likeliest families are tried again. */
const SHORTLIST = 80;

/**
 * The whole frame tends to name the room or its furniture, and its centre to name what the
 * photographer meant. So the centre shares out whatever the whole frame does not give to a picture.
 */
export function viewOf(vocabulary: Vocabulary, whole: Sight, centred: Sight, coverage: Coverage): View {
  const wide = identify(vocabulary, whole);
  const families = ranked(vocabulary.families, wide.odds)
    .slice(0, SHORTLIST)
    .map(({ node }) => node);
  const near = identify({ ...vocabulary, families }, centred);
  const open = categoryShares(wide.odds).reduce(
    (sum, [category, share]) => (SEEN_WHOLE.has(category) ? sum : sum + share),
    0,
  );
  const odds = new Map(
    [...wide.odds].map(([type, share]) => [
      type,
      (SEEN_WHOLE.has(type.category) ? share : 0) + open * (near.odds.get(type) ?? 0),
    ]),
  );
  return {
    odds,
    shows: wide.shows === 'object' ? 'object' : near.shows,
    sight: open > 0.5 ? centred : whole,
    coverage,
  };
}
