import { promisify } from 'node:util';
import { ENDPOINTS, LIMITS, Refusal, type Endpoint } from '@art-inventory/core';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

type BodyReader = (request: Request, response: Response) => Promise<void>;

const SMALL_BODY_BYTES = 16 * 1024;
const HEAVY_BYTES = 3 * 2 ** 20;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const sizeText = (bytes: number) => (bytes < 2 ** 20 ? `${bytes / 1024} KB` : `${bytes / 2 ** 20} MB`);
const tooLarge = (what: string, bytes: number) =>
  new Refusal('too_large', `${what} may weigh ${sizeText(bytes)} at most.`);

function jsonReader(limit: number): BodyReader {
  const read = promisify(express.json({ limit }));
  return async (request, response) => {
    if (Number(request.get('content-length')) > limit) throw tooLarge('This request', limit);
    await read(request, response).catch((error: { status?: number }) => {
      if (error.status === 413) throw tooLarge('This request', limit);
      throw new Refusal('malformed_request', 'The body is not valid JSON.');
    });
  };
}

function pictureReader(files: number): BodyReader {
  // Busboy gives up on reaching the limit, not on passing it.
  const limits = { files, fileSize: LIMITS.uploadBytes + 1, fields: 10, fieldSize: 1024 };
  const read = promisify(multer({ limits }).any());
  return async (request, response) => {
    if (Number(request.get('content-length')) > files * LIMITS.uploadBytes + MULTIPART_OVERHEAD_BYTES) {
      throw tooLarge('A picture', LIMITS.uploadBytes);
    }
    await read(request, response).catch((error: unknown) => {
      const code = error instanceof MulterError ? error.code : undefined;
      if (code === 'LIMIT_FILE_SIZE') throw tooLarge('A picture', LIMITS.uploadBytes);
      if (code === 'LIMIT_FILE_COUNT')
        throw new Refusal('malformed_request', `Too many pictures: ${files} at most.`);
      throw new Refusal('malformed_request', 'The multipart body is malformed or was cut short.');
    });
  };
}

/** Heavier than any reduced photo, or of a weight that it does not declare. */
export function isHeavy({ pictures }: Endpoint, request: Request): boolean {
  return !!pictures && Number(request.get('content-length') ?? Infinity) > HEAVY_BYTES;
}

export function bodyReaderFor(endpoint: Endpoint): BodyReader | undefined {
  if (endpoint.pictures) return pictureReader(endpoint.pictures.max);
  if (!endpoint.body) return undefined;
  const carriesRecords = endpoint === ENDPOINTS.sync || endpoint === ENDPOINTS.renumber;
  return jsonReader(carriesRecords ? LIMITS.syncRequestBytes : SMALL_BODY_BYTES);
}
