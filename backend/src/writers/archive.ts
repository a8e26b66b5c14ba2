import { crc32, deflateRawSync } from 'node:zlib';

export interface ArchiveEntry {
  /** ASCII. */
  name: string;
  /** Text is compressed; bytes are JPEGs, which are stored as they are. */
  content: Buffer | string;
}

const MAX_16 = 0xffff;
const MAX_32 = 0xffffffff;
const VERSION = { plain: 20, zip64: 45 };

/** Little-endian integers, each given as its width in bytes and its value. */
function pack(...fields: [bytes: 2 | 4 | 8, value: number][]): Buffer {
  const packed = Buffer.allocUnsafe(fields.reduce((length, [bytes]) => length + bytes, 0));
  let at = 0;
  for (const [bytes, value] of fields) {
    at = bytes === 8 ? packed.writeBigUInt64LE(BigInt(value), at) : packed.writeUIntLE(value, at, bytes);
  }
  return packed;
}

function dosMoment(moment: Date): Buffer {
  return pack(
    [2, (moment.getHours() << 11) | (moment.getMinutes() << 5) | (moment.getSeconds() >> 1)],
    [2, ((moment.getFullYear() - 1980) << 9) | ((moment.getMonth() + 1) << 5) | moment.getDate()],
  );
}

function ending(count: number, size: number, offset: number): Buffer {
  const needsZip64 = count >= MAX_16 || offset >= MAX_32;
  const [count16, offset32] = [Math.min(count, MAX_16), Math.min(offset, MAX_32)];
  const plain = pack([4, 0x06054b50], [4, 0], [2, count16], [2, count16], [4, size], [4, offset32], [2, 0]);
  if (!needsZip64) return plain;
  return Buffer.concat([
    pack([4, 0x06064b50], [8, 44], [2, VERSION.zip64], [2, VERSION.zip64], [8, 0]),
    pack([8, count], [8, count], [8, size], [8, offset]),
    pack([4, 0x07064b50], [4, 0], [8, offset + size], [4, 1]),
    plain,
  ]);
}

/**
 * A ZIP file of any size, laid out as in PKWARE's APPNOTE. The ZIP libraries work out checksums in
 * JavaScript, which takes ten times as long as zlib and is most of the cost of storing photos.
 */
export async function* archive(entries: AsyncIterable<ArchiveEntry>): AsyncGenerator<Buffer> {
  const moment = dosMoment(new Date());
  const directory: Buffer[] = [];
  let offset = 0;
  for await (const { name, content } of entries) {
    const isText = typeof content === 'string';
    const data = isText ? Buffer.from(content) : content;
    const stored = isText ? deflateRawSync(data) : data;
    const far = offset >= MAX_32;
    const described = Buffer.concat([
      pack([2, far ? VERSION.zip64 : VERSION.plain], [2, 0], [2, isText ? 8 : 0]),
      moment,
      pack([4, crc32(data)], [4, stored.length], [4, data.length], [2, name.length]),
    ]);
    const header = Buffer.concat([pack([4, 0x04034b50]), described, pack([2, 0]), Buffer.from(name)]);
    const extra = far ? pack([2, 1], [2, 8], [8, offset]) : pack();
    directory.push(
      Buffer.concat([
        pack([4, 0x02014b50], [2, VERSION.zip64]),
        described,
        pack([2, extra.length], [2, 0], [2, 0], [2, 0], [4, 0], [4, Math.min(offset, MAX_32)]),
        Buffer.from(name),
        extra,
      ]),
    );
    yield header;
    yield stored;
    offset += header.length + stored.length;
  }
  const listing = Buffer.concat(directory);
  yield listing;
  yield ending(directory.length, listing.length, offset);
}
