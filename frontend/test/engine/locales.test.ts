import { describe, expect, test } from 'vitest';
import * as areas from '@/locales/index';

function flatten(texts, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** A singular may spell its count out. */
const placeholdersOf = (text: string) => [...new Set(text.match(/{{(?!count\b)\w+/g))].sort();

describe.each(Object.entries(areas))('%s', (_area, texts) => {
  const [en, fr] = [new Map(flatten(texts.en)), new Map(flatten(texts.fr))];

  test('French and English have the same keys and placeholders, and no blank', () => {
    const shapeOf = (language) =>
      Object.fromEntries([...language].map(([key, text]) => [key, placeholdersOf(text)]));
    expect(shapeOf(fr)).toEqual(shapeOf(en));
    expect([...en, ...fr].filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('each plural has both forms', () => {
    const stems = (form: string) =>
      [...en.keys()].filter((key) => key.endsWith(form)).map((key) => key.slice(0, -form.length));
    expect(stems('_one').sort()).toEqual(stems('_other').sort());
  });
});
