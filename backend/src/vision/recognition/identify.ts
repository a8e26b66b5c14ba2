import type { Category } from '@art-inventory/core';
import { ranked, type Odds } from './odds';
import { logSumExp, softmax, type Sight } from './sight';
import { withDescendants, type ObjectType, type Vocabulary } from './terms';

/** The model says how well a phrase fits, not how often a house holds the thing. In logits. */
const PRIOR = { common: 1, usual: 0, rare: -1.5 };
/** How much the second pass counts beside the first. */
const LOOK_ALIKE_WEIGHT = 0.5;

export interface Identification {
  shows: 'object' | 'detail' | 'nothing';
  odds: Odds<ObjectType>;
}

/** Likeliest first. */
export function categoryShares(odds: Odds<ObjectType>): [Category, number][] {
  const shares = new Map<Category, number>();
  for (const [{ category }, share] of odds) shares.set(category, (shares.get(category) ?? 0) + share);
  return [...shares].sort((a, b) => b[1] - a[1]);
}

/** The likeliest family of the likeliest category. */
export function leadingFamily({ families }: Vocabulary, odds: Odds<ObjectType>) {
  const [category] = categoryShares(odds)[0]!;
  return ranked(
    families.filter((family) => family.category === category),
    odds,
  )[0]!;
}

/** Shares out again what the two likeliest categories hold, if they are known to be confused. */
function tellApart({ lookAlikes }: Vocabulary, odds: Odds<ObjectType>, sight: Sight): Odds<ObjectType> {
  const rivals = new Map(categoryShares(odds).slice(0, 2));
  const group = lookAlikes.find((candidate) =>
    [...rivals.keys()].every((category) => candidate.has(category)),
  );
  if (!group) return odds;

  const held = [...rivals.values()].reduce((sum, share) => sum + share);
  const revised = softmax(
    new Map(
      [...rivals].map(([category, share]) => [
        category,
        Math.log(share) + LOOK_ALIKE_WEIGHT * sight(group.get(category)!),
      ]),
    ),
  );
  const factor = (category: Category) =>
    rivals.has(category) ? (held * revised.get(category)!) / rivals.get(category)! : 1;
  return new Map([...odds].map(([type, share]) => [type, share * factor(type.category)]));
}

export function identify(vocabulary: Vocabulary, sight: Sight): Identification {
  const logits = new Map(
    withDescendants(vocabulary.families).map((type) => [type, sight(type.probes) + PRIOR[type.frequency]]),
  );
  const object = logSumExp([...logits.values()]);
  const [nothing, detail] = [sight(vocabulary.views.nothing), sight(vocabulary.views.detail)];
  return {
    shows: object >= Math.max(nothing, detail) ? 'object' : detail > nothing ? 'detail' : 'nothing',
    odds: tellApart(vocabulary, softmax(logits), sight),
  };
}
