import fs from 'node:fs/promises';
import type { Probe } from './terms';
import { keyOf, splitRecords, unpackRecord, VECTOR_FILE } from './vectorFile';

/** The checkpoint's own factor from a cosine to a logit. */
const LOGIT_SCALE = 112.7;
/**
 * Summed plainly, a long list of phrases outweighs a short one by its length alone. This takes back
 * that share of the advantage (0 sums, 1 averages).
 */
const LENGTH_PENALTY = 0.3;

/** One look at a photo: how well any of some probes fits it, as a logit. */
export type Sight = (probes: Probe[]) => number;

export function logSumExp(logits: number[]): number {
  const top = Math.max(...logits);
  if (top === -Infinity) return top;
  return top + Math.log(logits.reduce((sum, logit) => sum + Math.exp(logit - top), 0));
}

export function softmax<Key>(logits: Map<Key, number>): Map<Key, number> {
  const total = logSumExp([...logits.values()]);
  return new Map([...logits].map(([key, logit]) => [key, Math.exp(logit - total)]));
}

function dot(left: Float32Array, right: Float32Array): number {
  // Separate sums let the processor overlap the additions; a draft takes 3,000 of these products.
  let even = 0;
  let odd = 0;
  for (let at = 0; at < left.length; at += 4) {
    even += left[at]! * right[at]! + left[at + 2]! * right[at + 2]!;
    odd += left[at + 1]! * right[at + 1]! + left[at + 3]! * right[at + 3]!;
  }
  return even + odd;
}

/** The unit vector between two. */
export function halfway(left: Float32Array, right: Float32Array): Float32Array {
  const sum = left.map((value, index) => value + right[index]!);
  const length = Math.sqrt(dot(sum, sum));
  return sum.map((value) => value / length);
}

/** Reads the committed vectors, and returns what turns a photo's vector into a `Sight`. */
export async function openSights(probes: Probe[]): Promise<(photo: Float32Array) => Sight> {
  const records = splitRecords(await fs.readFile(VECTOR_FILE));
  const vectors = new Map<Probe, Float32Array>();
  for (const probe of probes) {
    const record = records.get(keyOf(probe));
    if (!record) throw new Error(`"${probe}" has no vector. Run "npm run vectors".`);
    vectors.set(probe, unpackRecord(record));
  }
  return (photo) => (some) => {
    if (some.length === 0) return -Infinity;
    const logits = some.map((probe) => LOGIT_SCALE * dot(photo, vectors.get(probe)!));
    return logSumExp(logits) - LENGTH_PENALTY * Math.log(some.length);
  };
}
