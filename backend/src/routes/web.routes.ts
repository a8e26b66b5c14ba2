import express, { Router } from 'express';
import { Refusal } from '@art-inventory/core';

/** The bundler puts a hash of the contents in the name of whatever may be kept for good. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The built web app. Any path that is not a file's is one of its screens. */
export function webRoutes(webDir: string): Router {
  const router = Router();
  router.use(
    express.static(webDir, {
      redirect: false,
      setHeaders: (response, file) =>
        response.set(
          'Cache-Control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    }),
  );
  router.use((request, response, next) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)|\./.test(request.path);
    if (!isScreen) return next();
    response.sendFile('index.html', { root: webDir, headers: { 'Cache-Control': 'no-cache' } }, (error) => {
      if (error) next(new Refusal('not_found', 'The web app is not built. Run `npm start`, or set WEB_DIR.'));
    });
  });
  return router;
}
