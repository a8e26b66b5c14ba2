import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';
import type { Log } from '../config/log';

/** The route's pattern. The real path and query are the client's to fill, with anything. */
export function routeOf(request: Request): string {
  return (request.route as { path?: string } | undefined)?.path ?? '(no route)';
}

export function logRequests(log: Log): RequestHandler {
  return morgan<Request, Response>(
    (tokens, request, response) => {
      const status = tokens.status?.(request, response) ?? 'cut';
      const milliseconds = tokens['total-time']?.(request, response, 0) ?? '-';
      return `${new Date().toISOString()} ${request.method} ${routeOf(request)} ${status} ${milliseconds} ms`;
    },
    { stream: { write: (line) => log.info(line.trimEnd()) } },
  );
}
