import type { Detail } from '../wording/reading';
import { narrow, ranked, type Odds } from './odds';
import type { Coverage } from './shades';
import { softmax, type Sight } from './sight';
import { withDescendants, type Answer, type Question } from './terms';

/** However readily a question is answered, the finer answer must be this sure. */
const FINER_CONFIDENCE = 0.7;
/**
 * The model often names the colour of a detail or of a neighbour, so the pixels have a say. A colour
 * that covers less than `AMPLE` of the middle loses weight, and below `SCANT` it is not written.
 */
const COVERAGE = { AMPLE: 0.4, SCANT: 0.15, FLOOR: 0.03 };

/** What details are read from. */
export interface Evidence {
  sight: Sight;
  coverage: Coverage;
}

const covered = ({ shades }: Answer, coverage: Coverage) =>
  shades.length === 0 ? 1 : Math.max(...shades.map(coverage));

function oddsOf(question: Question, { sight, coverage }: Evidence): Odds<Answer> {
  const weight = (answer: Answer) =>
    Math.min(1, (covered(answer, coverage) + COVERAGE.FLOOR) / COVERAGE.AMPLE);
  return softmax(
    new Map(
      withDescendants(question.answers).map((answer) => [
        answer,
        sight(answer.probes) + Math.log(weight(answer)),
      ]),
    ),
  );
}

/** The answers that are sure enough to write. */
export function ask(questions: Question[], evidence: Evidence): Detail[] {
  return questions.flatMap((question) => {
    const odds = oddsOf(question, evidence);
    const [best] = ranked(question.answers, odds);
    const finer = Math.max(question.confidence, FINER_CONFIDENCE);
    const answer = best && best.share >= question.confidence ? narrow(best.node, odds, finer) : undefined;
    if (!answer?.term || covered(answer, evidence.coverage) < COVERAGE.SCANT)
      return ask(question.fallbacks, evidence);
    return [{ question, term: answer.term }, ...ask(answer.followUps, evidence)];
  });
}

/** The broad answers, and the finer ones under the likeliest, each with its probability. */
export function possibleAnswers(question: Question, evidence: Evidence): { detail: Detail; share: number }[] {
  const odds = oddsOf(question, evidence);
  const broad = ranked(question.answers, odds);
  return [...broad, ...ranked(broad[0]?.node.children ?? [], odds)].flatMap(({ node, share }) => {
    const { term } = narrow(node, odds, FINER_CONFIDENCE * share);
    return term ? [{ detail: { question, term }, share }] : [];
  });
}
