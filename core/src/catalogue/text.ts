const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Control characters, non-characters and lone surrogates: XML forbids them and no font draws them. */
const UNPRINTABLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ufdd0-\ufdef\ufffe\uffff\ud800-\udfff]/gu;

/** Typed text as every format can hold it, with `\n` between its lines. */
export function printable(text: string): string {
  return text.replace(LINE_BREAKS, '\n').replace(UNPRINTABLE, '').replace(/\t/g, ' ').normalize().trim();
}

export function oneLine(text: string): string {
  return printable(text).replace(/\s*\n\s*/g, ' ');
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** For text and attributes, in XML and HTML. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}
