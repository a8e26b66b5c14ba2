const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;

/** The JFIF and Adobe headers say how to read the colours, and at these lengths hold nothing else. */
const PLAIN_HEADER_LENGTHS: Record<number, number> = { 0xe0: 16, 0xee: 14 };

const isMetadata = (marker: number, length: number) =>
  (marker === COMMENT || marker >> 4 === 0xe) && PLAIN_HEADER_LENGTHS[marker] !== length;

/** Inside a scan, 0xFF is followed only by a stuffed zero or a restart marker. */
function endOfScan(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 2)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && next >> 3 !== 0xd0 >> 3) return at;
  }
  return jpeg.length;
}

/**
 * The same pixels without recompression, less all metadata and whatever follows the picture (a
 * motion photo's video has its own GPS tag). Null for a file with an unusual layout.
 */
export function bareJpeg(jpeg: Buffer): Buffer | null {
  const kept = [jpeg.subarray(0, 2)];
  for (let at = 2, segments = 0; jpeg[at] === 0xff && segments < 500; segments += 1) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (marker < 0xc0 || marker === 0xff || at + 4 > jpeg.length) return null;
    const length = jpeg.readUInt16BE(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, at + 2 + length) : at + 2 + length;
    if (!isMetadata(marker, length)) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return null;
}
