/* Tells the pauses between objects from those between views of one object. All in seconds. */

/** Too short to reach another object. */
const ALWAYS_SAME_LOT = 4;
/** Longer pauses count as this long, so that lunch does not make every other pause look short. */
const ALWAYS_NEW_LOT = 120;
/** For a selection whose pauses are all alike. */
const USUAL_THRESHOLD = 20;
/** How much longer the long pauses must be than the short ones to count as another kind. */
const CONTRAST = 2.5;

/** The shortest pause that starts a new lot: the cut that best separates this person's pauses (Otsu's method). */
export function newLotPause(pauses: number[]): number {
  const sorted = pauses
    .map((pause) => Math.min(Math.max(pause, ALWAYS_SAME_LOT), ALWAYS_NEW_LOT))
    .sort((a, b) => a - b);
  const total = sorted.reduce((sum, pause) => sum + Math.log(pause), 0);
  let best = { spread: 0, contrast: 0, pause: USUAL_THRESHOLD };
  let below = 0;
  for (const [count, pause] of sorted.entries()) {
    if (count > 0 && pause !== sorted[count - 1]) {
      const distance = (total - below) / (sorted.length - count) - below / count;
      const spread = count * (sorted.length - count) * distance ** 2;
      if (spread > best.spread) best = { spread, contrast: Math.exp(distance), pause };
    }
    below += Math.log(pause);
  }
  return best.contrast >= CONTRAST ? best.pause : USUAL_THRESHOLD;
}
