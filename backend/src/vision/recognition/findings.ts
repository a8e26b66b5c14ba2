import type { Finding } from '../wording/reading';
import { categoryShares, leadingFamily } from './identify';
import { narrow, ranked } from './odds';
import { ask, possibleAnswers } from './questions';
import type { ObjectType, Vocabulary } from './terms';
import type { View } from './view';

/** The part of its family's probability that a finer type must hold. */
const FINER_TYPE = 0.72;
/** Below this the category is in doubt, and the next one gets the first alternative. */
const SURE_CATEGORY = 0.9;
/** An alternative less likely than this would only be noise. */
const LEAST_ALTERNATIVE = 0.0005;
/** Another kind of the same thing is a smaller correction than another thing. */
const SAME_FAMILY_WORTH = 0.2;
const FAMILIES_CONSIDERED = 6;

interface Candidate {
  worth: number;
  find: () => Finding;
}

/** What the photo shows, then what else it may be, most useful first. Each is worked out on demand. */
export function* findingsFrom(vocabulary: Vocabulary, view: View): Generator<Finding> {
  const { odds } = view;
  const describe = (type: ObjectType): Finding => ({ type, details: ask(type.questions, view) });
  const settle = ({ node, share }: { node: ObjectType; share: number }) =>
    narrow(node, odds, FINER_TYPE * share);

  const leader = leadingFamily(vocabulary, odds);
  const best = describe(settle(leader));
  yield best;

  const others = ranked(vocabulary.families, odds).filter(({ node }) => node !== leader.node);
  const [first, next] = categoryShares(odds);
  if (first![1] < SURE_CATEGORY)
    yield describe(settle(others.find(({ node }) => node.category === next![0])!));

  const candidates: Candidate[] = [
    ...others
      .slice(0, FAMILIES_CONSIDERED)
      .map((family) => ({ worth: family.share, find: () => describe(settle(family)) })),
    ...ranked(leader.node.children, odds).map(({ node, share }) => ({
      worth: share * SAME_FAMILY_WORTH,
      find: () => describe(node),
    })),
    ...otherScenes(best, leader.share, view),
  ];
  for (const { worth, find } of candidates.sort((a, b) => b.worth - a.worth)) {
    if (worth >= LEAST_ALTERNATIVE) yield find();
  }
}

/** A picture is named after its scene, so another scene is another title. */
function otherScenes({ type, details }: Finding, share: number, view: View): Candidate[] {
  const scene = type.questions.find(({ slot }) => slot === 'scene');
  if (!scene) return [];
  const technique = details.filter(({ question }) => question !== scene && type.questions.includes(question));
  return possibleAnswers(scene, view).map((other) => ({
    worth: share * other.share,
    find: () => ({ type, details: [other.detail, ...technique] }),
  }));
}
