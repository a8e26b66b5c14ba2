import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from './fileStore';

/** S3 takes 10,000 parts, so a file may reach 160 GiB. */
const PART_BYTES = 16 * 2 ** 20;

interface Bucket {
  /** Path style: `https://host/bucket`, optionally followed by a folder. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Enough for S3's flat answers: our keys and its tokens hold nothing that XML escapes. */
const valuesOf = (xml: string, tag: string) =>
  [...xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g'))].map(([, value = '']) => value);

async function* partsOf(content: Readable): AsyncIterable<Buffer> {
  let chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of content as AsyncIterable<Uint8Array>) {
    chunks.push(chunk);
    size += chunk.length;
    // Some stores want every part but the last to have the same size.
    while (size > PART_BYTES) {
      const joined = Buffer.concat(chunks);
      yield joined.subarray(0, PART_BYTES);
      chunks = [joined.subarray(PART_BYTES)];
      size -= PART_BYTES;
    }
  }
  yield Buffer.concat(chunks);
}

export function createS3Store({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 6 });
  const { origin, pathname } = new URL(url);
  const [bucket, ...folders] = pathname.split('/').filter(Boolean);
  const root = folders.map((folder) => `${folder}/`).join('');

  /** Null when there is no such key. A null key addresses the bucket. */
  async function send(method: string, key: string | null, query = {}, body?: Uint8Array | string) {
    const address = new URL(`${origin}/${bucket}${key === null ? '' : `/${root}${key}`}`);
    address.search = new URLSearchParams(query).toString();
    // A compressed answer would not have the file's length.
    const headers = { 'accept-encoding': 'identity' };
    const response = await client
      .fetch(address, { method, headers, body: body as RequestInit['body'] })
      .catch((cause) => {
        throw new Error('The storage at S3_URL cannot be reached.', { cause });
      });
    if (response.ok) return response;
    const [code = ''] = valuesOf(await response.text(), 'Code');
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`The storage at S3_URL answered ${response.status} ${code} to a ${method}.`);
  }

  const textOf = async (...request: Parameters<typeof send>) =>
    (await (await send(...request))?.text()) ?? '';

  async function putInParts(key: string, content: Readable): Promise<void> {
    // A stream that fails before it is read would otherwise end the process. Reading it throws too.
    content.on('error', () => undefined);
    const [uploadId] = valuesOf(await textOf('POST', key, { uploads: '' }), 'UploadId');
    try {
      const parts: string[] = [];
      for await (const part of partsOf(content)) {
        const partNumber = parts.length + 1;
        const response = await send('PUT', key, { partNumber, uploadId }, part);
        await response?.text();
        parts.push(
          `<Part><PartNumber>${partNumber}</PartNumber><ETag>${response?.headers.get('etag')}</ETag></Part>`,
        );
      }
      const list = `<CompleteMultipartUpload>${parts.join('')}</CompleteMultipartUpload>`;
      // This call can fail under a status of 200.
      const outcome = await textOf('POST', key, { uploadId }, list);
      if (!outcome.includes('<CompleteMultipartUploadResult')) {
        throw new Error(
          `The storage at S3_URL could not assemble a file: ${valuesOf(outcome, 'Code').join()}`,
        );
      }
    } catch (error) {
      await textOf('DELETE', key, { uploadId }).catch(() => undefined);
      throw error;
    }
  }

  return {
    async put(key, content) {
      await (content instanceof Uint8Array ? textOf('PUT', key, {}, content) : putInParts(key, content));
    },
    async read(key) {
      const response = await send('GET', key);
      return response && Buffer.from(await response.arrayBuffer());
    },
    async stream(key) {
      const response = await send('GET', key);
      if (!response) return null;
      const size = Number(response.headers.get('content-length'));
      return { size, body: Readable.fromWeb(response.body as ReadableStream) };
    },
    remove: async (key) => void (await textOf('DELETE', key)),
    async *list(prefix) {
      let next: string | undefined;
      do {
        const query = { 'list-type': 2, prefix: root + prefix, ...(next && { 'continuation-token': next }) };
        const page = await textOf('GET', null, query);
        for (const key of valuesOf(page, 'Key')) if (!key.endsWith('/')) yield key.slice(root.length);
        [next] = valuesOf(page, 'NextContinuationToken');
      } while (next);
    },
  };
}
