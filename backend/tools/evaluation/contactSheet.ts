import escape from 'escape-html';
import { isRight, type Trial } from './score';

const STYLE = `
  body { display: grid; grid-template-columns: repeat(auto-fill, minmax(240px, 1fr)); gap: 16px; font: 14px system-ui }
  figure { margin: 0; padding: 8px; border: 2px solid #ddd }
  .wrong { border-color: #b3261e }
  img { width: 100%; height: 220px; object-fit: contain }
  small { color: #555 }`;

function figureOf(trial: Trial): string {
  const { file, category, photo, draft } = trial;
  const alternatives = draft?.alternatives.map(({ title }) => title).join(' · ') ?? '';
  return `<figure class="${isRight(trial) ? 'right' : 'wrong'}">
    <img alt="" src="data:image/jpeg;base64,${photo.toString('base64')}">
    <figcaption>
      <small>${escape(file)}: labelled ${category}, drafted ${draft?.category ?? 'nothing'}</small>
      <h3>${escape(draft?.title ?? 'No object')}</h3>
      <p>${escape(draft?.description ?? '')}</p>
      <small>${escape(alternatives)}</small>
    </figcaption>
  </figure>`;
}

/** One self-contained page of photos beside their drafts, mistakes first. */
export function contactSheet(trials: Trial[]): string {
  const figures = trials.toSorted((a, b) => Number(isRight(a)) - Number(isRight(b))).map(figureOf);
  return `<!doctype html><meta charset="utf-8"><title>Drafts</title><style>${STYLE}</style>${figures.join('\n')}`;
}
