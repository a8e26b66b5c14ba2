import { ERROR_STATUSES, Refusal } from '@art-inventory/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { codeOf, type Log } from '../config/log';
import { routeOf } from './requestLog.middleware';

/** From the file system, and from PostgreSQL. */
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
const NUL_IN_TEXT = '22021';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const code = codeOf(error) ?? '';
  if (DISK_FULL.includes(code)) return new Refusal('storage_full', "The server's storage is full.");
  if (code === NUL_IN_TEXT) return new Refusal('malformed_request', 'Text may not hold a NUL character.');
  // Express marks what it cannot read, such as a badly escaped path.
  const status = (error as { status?: number } | undefined)?.status ?? 500;
  if (status >= 400 && status < 500) return new Refusal('malformed_request', 'The request cannot be read.');
  return new Refusal('internal', 'The server failed. Try again.');
}

export const refuseUnknownPath: RequestHandler = () => {
  throw new Refusal('not_found', 'There is nothing at this address.');
};

export function answerFailures(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, retryAfterSeconds } = refusalFor(error);
    const status = ERROR_STATUSES[code];
    const clientLeft =
      response.destroyed && ['ABORT_ERR', 'ERR_STREAM_PREMATURE_CLOSE'].includes(codeOf(error) ?? '');
    const wasAborted = error instanceof Error && error.name === 'AbortError';
    if (status >= 500 && !(error instanceof Refusal) && !clientLeft && !wasAborted) {
      log.fault(`${request.method} ${routeOf(request)}`, error);
    }
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds) response.set('Retry-After', String(Math.ceil(retryAfterSeconds)));
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).json({ error: { code, message } });
  };
}
