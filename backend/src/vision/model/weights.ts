import fs from 'node:fs';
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
  read(tensor: StoredTensor): Float32Array;
}

type SafetensorsIndex = Record<string, { shape: number[]; data_offsets: [number, number] } | undefined>;

const LENGTH_BYTES = 8;

function readBytes(file: string, offset: number, bytes: number): Buffer {
  const content = Buffer.allocUnsafeSlow(bytes);
  const descriptor = fs.openSync(file, 'r');
  try {
    fs.readSync(descriptor, content, 0, bytes, offset);
  } finally {
    fs.closeSync(descriptor);
  }
  return content;
}

export function readWeights({ path, ranges }: HeldFile): Weights {
  // ONNX Runtime refuses weights behind a symbolic link.
  const file = fs.realpathSync(path);
  const indexBytes = Number(readBytes(file, 0, LENGTH_BYTES).readBigUInt64LE());
  const index = JSON.parse(readBytes(file, LENGTH_BYTES, indexBytes).toString()) as SafetensorsIndex;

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
    read: ({ offset, bytes }) => new Float32Array(readBytes(file, offset, bytes).buffer),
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
