// Runs the backend's tests on PostgreSQL and S3, with those that need several servers.
// Needs PostgreSQL's `initdb` and SeaweedFS's `weed`. Arguments go to vitest.
import { startPostgres, startS3 } from './lib/localServices.js';
import { programOf, say, succeeds } from './lib/run.js';

/** These are about the model or the embedded database, and would only run again unchanged. */
const LEFT_OUT = ['drafts/**', 'drafting/**', 'hosting/embeddedDatabase.test.ts', 'sync/kills.test.ts'];

const started = [];
try {
  say('Starting PostgreSQL and SeaweedFS on loopback');
  started.push(await startPostgres());
  started.push(await startS3());
  const env = Object.assign({}, process.env, ...started.map((service) => service.env));
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : ['backend/test'];
  const args = ['run', ...chosen, ...LEFT_OUT.map((pattern) => `--exclude=backend/test/${pattern}`)];
  process.exitCode = succeeds(process.execPath, [programOf('vitest'), ...args], { env }) ? 0 : 1;
} catch (error) {
  say(error.message);
  process.exitCode = 1;
} finally {
  await Promise.all(started.map(({ stop }) => stop()));
}
