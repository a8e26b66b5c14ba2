import { createHash } from 'node:crypto';
import path from 'node:path';
import { WIDTH } from '../model/checkpoint';
import type { Probe } from './terms';
import { PROMPTS_FOLDER } from './vocabulary';

export const VECTOR_FILE = path.join(PROMPTS_FOLDER, 'vectors.bin');

// A record is the hash of a probe, a float32 scale, then the vector in signed bytes.
const KEY_BYTES = 8;
const VALUES_START = KEY_BYTES + 4;
const RECORD_BYTES = VALUES_START + WIDTH;

export const keyOf = (probe: Probe) =>
  createHash('sha256').update(probe).digest().toString('hex', 0, KEY_BYTES);

export function packRecord(probe: Probe, vector: Float32Array): Buffer {
  const scale = Math.max(...vector.map(Math.abs)) / 127;
  const record = Buffer.alloc(RECORD_BYTES);
  record.write(keyOf(probe), 'hex');
  record.writeFloatLE(scale, KEY_BYTES);
  vector.forEach((value, index) => record.writeInt8(Math.round(value / scale), VALUES_START + index));
  return record;
}

export function unpackRecord(record: Buffer): Float32Array {
  const scale = record.readFloatLE(KEY_BYTES);
  const values = new Int8Array(record.buffer, record.byteOffset + VALUES_START, WIDTH);
  return new Float32Array(values).map((value) => value * scale);
}

/** The file's records by key. */
export function splitRecords(file: Buffer): Map<string, Buffer> {
  const records = new Map<string, Buffer>();
  for (let start = 0; start + RECORD_BYTES <= file.length; start += RECORD_BYTES) {
    records.set(file.toString('hex', start, start + KEY_BYTES), file.subarray(start, start + RECORD_BYTES));
  }
  return records;
}
