import type { Detail } from '../wording/reading';
import { narrow, ranked, type Odds } from './odds';
import { softmax, type Sight } from './sight';
import { withDescendants, type Answer, type Question } from './terms';

/** However readily a question is answered, the finer answer must be this sure. */
const FINER_CONFIDENCE = 0.7;

const oddsOf = (question: Question, sight: Sight): Odds<Answer> =>
  softmax(new Map(withDescendants(question.answers).map((answer) => [answer, sight(answer.probes)])));

/** The answers that are sure enough to write. */
export function ask(questions: Question[], sight: Sight): Detail[] {
  return questions.flatMap((question) => {
    const odds = oddsOf(question, sight);
    const [best] = ranked(question.answers, odds);
    const finer = Math.max(question.confidence, FINER_CONFIDENCE);
    const answer = best && best.share >= question.confidence ? narrow(best.node, odds, finer) : undefined;
    if (!answer?.term) return ask(question.fallbacks, sight);
    return [{ question, term: answer.term }, ...ask(answer.followUps, sight)];
  });
}

/** The broad answers, and the finer ones under the likeliest, each with its probability. */
export function possibleAnswers(question: Question, sight: Sight): { detail: Detail; share: number }[] {
  const odds = oddsOf(question, sight);
  const broad = ranked(question.answers, odds);
  return [...broad, ...ranked(broad[0]?.node.children ?? [], odds)].flatMap(({ node, share }) => {
    const { term } = narrow(node, odds, FINER_CONFIDENCE * share);
    return term ? [{ detail: { question, term }, share }] : [];
  });
}
