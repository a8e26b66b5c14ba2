import { fileURLToPath } from 'node:url';
import { startTestServer } from '../../backend/test/support';

export const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../frontend/dist', import.meta.url));

/** The real backend, serving the built web app. Pass `draftEngine` for the real model. */
export function startAppServer(options: Parameters<typeof startTestServer>[0] = {}) {
  return startTestServer({ ...options, env: { WEB_DIR, ...options.env } });
}
