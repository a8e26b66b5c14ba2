import type { TextEncoder } from '../src/vision/contract';
import type { Probe } from '../src/vision/recognition/terms';
import { keyOf, packRecord, splitRecords } from '../src/vision/recognition/vectorFile';

async function meanDirection(probe: Probe, encode: TextEncoder): Promise<Float32Array> {
  const vectors: Float32Array[] = [];
  for (const phrase of probe.split('\n')) vectors.push(await encode(phrase));
  const sum = vectors.reduce((total, vector) => total.map((value, index) => value + vector[index]!));
  const length = Math.hypot(...sum);
  return sum.map((value) => value / length);
}

/** The vector file for `probes`. Records of `previous` are kept byte for byte, so only new phrases are encoded. */
export async function updateVectors(previous: Buffer, probes: Probe[], encode: TextEncoder): Promise<Buffer> {
  const known = splitRecords(previous);
  const records: Buffer[] = [];
  for (const probe of probes) {
    records.push(known.get(keyOf(probe)) ?? packRecord(probe, await meanDirection(probe, encode)));
  }
  return Buffer.concat(records.sort(Buffer.compare));
}
