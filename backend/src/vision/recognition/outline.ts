/** One line of a vocabulary file: `english | french | phrase; phrase | options`. */
export interface Line {
  cells: string[];
  children: Line[];
  /** File and line number, for error messages. */
  place: string;
}

/** An `@` heading and the lines under it. */
export interface Block {
  heading: string[];
  lines: Line[];
  place: string;
}

const INDENT = 2;
const cellsOf = (text: string) => text.split('|').map((cell) => cell.trim());

/** Reads the one format that all vocabulary files share. Indentation makes a line the child of another. */
export function parseOutline(text: string, fileName: string): Block[] {
  const blocks: Block[] = [];
  let levels: Line[][] = [];
  for (const [index, row] of text.split(/\r?\n/).entries()) {
    const place = `${fileName}:${index + 1}`;
    if (/^\s*(#|$)/.test(row)) continue;
    if (row.startsWith('@')) {
      const lines: Line[] = [];
      blocks.push({ heading: cellsOf(row.slice(1)), lines, place });
      levels = [lines];
      continue;
    }
    const depth = row.search(/\S/) / INDENT;
    const siblings = levels[depth];
    if (!siblings) throw new Error(`${place}: the line has no heading or parent at its indentation.`);
    const line: Line = { cells: cellsOf(row), children: [], place };
    if (line.cells.length < 3) throw new Error(`${place}: expected "english | french | phrases".`);
    siblings.push(line);
    levels = [...levels.slice(0, depth + 1), line.children];
  }
  return blocks;
}
