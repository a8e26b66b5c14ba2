import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../../src/config/env';
import { startServer } from '../../src/server';
import { DraftStandIn } from './draftStandIn';

const THIS_FILE = fileURLToPath(import.meta.url);

/** The real server, with a stand-in for the model, in a process of its own. */
export async function startServerProcess(env: Record<string, string>) {
  const child = fork(THIS_FILE, [JSON.stringify({ LOG_REQUESTS: 'false', ...env })], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...env },
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  return {
    url: url as string,
    kill: () => (child.kill('SIGKILL'), exited),
    /** The most memory that it has held so far. */
    async peakMiB(): Promise<number> {
      child.send('peak');
      return (await once(child, 'message'))[0];
    },
  };
}

if (process.argv[1] === THIS_FILE) {
  // Not from the environment, where the developer's own settings may name real data.
  const settings = readSettings(JSON.parse(process.argv[2] ?? ''));
  process.on('disconnect', () => process.exit());
  process.on('message', () => process.send?.(process.resourceUsage().maxRSS / 1024));
  process.send?.((await startServer(settings, { draftEngine: new DraftStandIn() })).url);
}
