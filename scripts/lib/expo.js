import fs from 'node:fs';
import path from 'node:path';
import { fail, FRONTEND, programOf, succeeds } from './run.js';

/** Bundles the app with Metro into a new folder, and returns it. Expo contacts no server meanwhile. */
export function exportApp(name, options) {
  const folder = path.join(FRONTEND, '.expo', name);
  fs.rmSync(folder, { recursive: true, force: true });
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' };
  const args = [programOf('expo'), 'export', '--output-dir', folder, ...options];
  if (!succeeds(process.execPath, args, { cwd: FRONTEND, env })) fail('The app could not be bundled.');
  return folder;
}
