import fs from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { createReadStream } from 'node:fs';
import { bytesIn } from './checkpoint';
import type { HeldFile } from './folder';

/** Where a float32 tensor lies in the weights file. */
export interface StoredTensor {
  shape: number[];
  offset: number;
  bytes: number;
}

export interface Weights {
  file: string;
  find(key: string): StoredTensor;
}

type SafetensorsIndex = Record<string, { shape: number[]; data_offsets: [number, number] } | undefined>;

const LENGTH_BYTES = 8;

export async function readWeights({ path, ranges }: HeldFile): Promise<Weights> {
  // ONNX Runtime refuses weights behind a symbolic link.
  const file = await fs.realpath(path);
  const read = (start: number, bytes: number) =>
    buffer(createReadStream(file, { start, end: start + bytes - 1 }));
  const indexBytes = Number((await read(0, LENGTH_BYTES)).readBigUInt64LE());
  const index = JSON.parse((await read(LENGTH_BYTES, indexBytes)).toString()) as SafetensorsIndex;

  const heldBefore = (position: number) =>
    ranges
      ? bytesIn(
          ranges.map(({ start, end }) => ({
            start: Math.min(start, position),
            end: Math.min(end, position),
          })),
        )
      : position;

  return {
    file,
    find(key) {
      const entry = index[key];
      if (!entry) throw new Error(`The checkpoint has no tensor named ${key}.`);
      const [from, to] = entry.data_offsets;
      return { shape: entry.shape, offset: heldBefore(LENGTH_BYTES + indexBytes + from), bytes: to - from };
    },
  };
}

/** One of `parts` equal blocks of rows. */
export function rowBlock({ shape, offset, bytes }: StoredTensor, part: number, parts: number): StoredTensor {
  const [rows = 0, ...rest] = shape;
  return { shape: [rows / parts, ...rest], offset: offset + (part * bytes) / parts, bytes: bytes / parts };
}
