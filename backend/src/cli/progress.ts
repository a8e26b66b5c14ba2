const REDRAW_MS = 100;
const LOG_EVERY_MS = 5000;

type Show = (line: string) => void;

/** One line redrawn on a terminal, or a line now and then in a log. On stderr, so that output can be piped. */
export async function withProgress<Result>(work: (show: Show) => Promise<Result>): Promise<Result> {
  const { stderr } = process;
  const erase = () => stderr.isTTY && stderr.write('\r\x1b[K');
  let shownAt = 0;
  return work((line) => {
    if (Date.now() - shownAt < (stderr.isTTY ? REDRAW_MS : LOG_EVERY_MS)) return;
    shownAt = Date.now();
    erase();
    stderr.write(stderr.isTTY ? line : `${line}\n`);
  }).finally(erase);
}

export const downloadProgress = (show: Show) => (done: number, total: number) =>
  show(`Downloading the model, once: ${Math.round(done / 1e6)} of ${Math.round(total / 1e6)} MB`);
