import { API_ROOT } from '@art-inventory/core';
import compression from 'compression';
import express, { type Express } from 'express';
import type { Backend } from './backend';
import { answerFailures, refuseUnknownPath } from './middleware/errors.middleware';
import { logRequests } from './middleware/requestLog.middleware';
import { allowOrigins, refusePlainHttp, securityHeaders } from './middleware/transport.middleware';
import { apiRoutes } from './routes/api.routes';
import { openApiRoutes } from './routes/openapi.routes';
import { webRoutes } from './routes/web.routes';

export function createApp({ settings, services, log }: Backend, allowPlainHttp: boolean): Express {
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  // Answers are never cached, so hashing them would be wasted.
  app.set('etag', false);
  if (settings.LOG_REQUESTS) app.use(API_ROOT, logRequests(log));
  app.use(securityHeaders());
  if (!allowPlainHttp) app.use(refusePlainHttp);
  app.use(API_ROOT, allowOrigins(settings.CORS_ORIGINS));
  // Half the time of the default level, for answers that are barely larger.
  app.use(compression({ level: 2 }));
  app.use(apiRoutes(services));
  app.use(openApiRoutes());
  app.use(webRoutes(settings.WEB_DIR));
  app.use(refuseUnknownPath);
  app.use(answerFailures(log));
  return app;
}
