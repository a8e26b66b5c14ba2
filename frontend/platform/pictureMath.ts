import type { PixelSize } from './pictures.types';

/** Never enlarges. */
export function fitWithin({ width, height }: PixelSize, longEdge: number): PixelSize {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The bytes that identify a file. They come from its middle, since galleries rewrite the metadata at its start. */
export function sampleRange(size: number): { start: number; length: number } {
  const start = Math.floor(size / 2);
  return { start, length: Math.min(16_384, size - start) };
}

export function fingerprintOf(size: number, sampleDigest: ArrayBuffer): string {
  const hex = Array.from(new Uint8Array(sampleDigest, 0, 12), (byte) => byte.toString(16).padStart(2, '0'));
  return `${size}-${hex.join('')}`;
}
