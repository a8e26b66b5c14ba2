import { API_ROOT, ENDPOINTS, Refusal } from '@art-inventory/core';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

export const isLoopback = (host: string) => /^(localhost|::1|(::ffff:)?127(\.\d+){3})$/i.test(host);

/** A declared proxy must say that the client used HTTPS, and nobody may go around the proxy. */
export const refusePlainHttp: RequestHandler = (request, _response, next) => {
  const isHealthCheck = request.path === API_ROOT + ENDPOINTS.health.path;
  if (request.secure || isLoopback(request.ip ?? '') || isHealthCheck) return next();
  throw new Refusal('forbidden', 'This server answers over HTTPS only.');
};

const SELF = "'self'";
const NONE = "'none'";

export function securityHeaders(): RequestHandler[] {
  const strictTransport = helmet.strictTransportSecurity({ includeSubDomains: false });
  return [
    helmet({
      strictTransportSecurity: false,
      xFrameOptions: { action: 'deny' },
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: [SELF],
          // SQLite and the HEIC decoder are WebAssembly.
          scriptSrc: [SELF, "'wasm-unsafe-eval'"],
          // React Native for Web writes its style sheets at run time.
          styleSrc: [SELF, "'unsafe-inline'"],
          imgSrc: [SELF, 'blob:', 'data:'],
          connectSrc: [SELF, 'blob:', 'data:'],
          fontSrc: [SELF, 'data:'],
          mediaSrc: [SELF, 'blob:'],
          workerSrc: [SELF, 'blob:'],
          frameSrc: [SELF, 'blob:'],
          objectSrc: [NONE],
          baseUri: [NONE],
          formAction: [NONE],
          frameAncestors: [NONE],
        },
      },
    }),
    (request, response, next) => (request.secure ? strictTransport(request, response, next) : next()),
  ];
}

export function allowOrigins(origins: string[]): RequestHandler {
  return cors({ origin: origins, exposedHeaders: ['Retry-After', 'Content-Disposition'], maxAge: 3600 });
}
