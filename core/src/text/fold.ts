/** Letters that Unicode does not decompose. */
const PLAIN_SPELLINGS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd' };

/** Text as searches and groupings compare it: no case, accents, ligatures or kinds of apostrophe. */
export function fold(text: string): string {
  return text
    .replace(/[’‘ʼ`´′]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[œæßøłđ]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/[\s\0]+/g, ' ')
    .trim();
}
