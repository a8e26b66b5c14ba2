import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Health } from '@art-inventory/core';
import { clientOf } from './client';

const PROGRAM = fileURLToPath(new URL('../../../bin/art-inventory.js', import.meta.url));

interface ProgramOptions {
  env?: Record<string, string>;
  cwd?: string;
  /** Another copy of `art-inventory`, such as an installed one. */
  program?: string;
}

/** The developer's own settings, in the environment or in .env, must not lead a test to real data. */
const UNSET = [
  'DATA_DIR',
  'DATABASE_URL',
  'S3_URL',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
  'HOST',
  'PUBLIC_URL',
  'TLS_CERT_FILE',
  'TLS_KEY_FILE',
];

const processOptions = ({ env, cwd }: ProgramOptions) => ({
  cwd,
  env: { ...process.env, ...Object.fromEntries(UNSET.map((name) => [name, ''])), PORT: '0', ...env },
});

/** Runs `art-inventory` to its end. */
export function runProgram(args: string[], options: ProgramOptions = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string; lastLine: string }>((resolve) => {
    execFile(
      process.execPath,
      [options.program ?? PROGRAM, ...args],
      processOptions(options),
      (error, stdout, stderr) =>
        resolve({
          code: error ? Number(error.code) : 0,
          stdout,
          stderr,
          lastLine: stdout.trim().split('\n').at(-1) ?? '',
        }),
    );
  });
}

/** `art-inventory serve` in a process of its own, with the real model. */
export async function serveProgram(options: ProgramOptions = {}) {
  const child = spawn(process.execPath, [options.program ?? PROGRAM, 'serve'], processOptions(options));
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = pattern.exec(output)?.[1];
      if (found) return found;
      if (child.exitCode !== null || child.signalCode) throw new Error(`The server ended:\n${output}`);
      await sleep(50);
    }
  }

  const url = await printed(/running at (\S+)\s/);
  const nobody = clientOf(url);
  return {
    url,
    nobody,
    pid: child.pid ?? 0,
    printed,
    /** Once the model is ready or has failed. */
    async settledHealth(): Promise<Health> {
      for (;;) {
        const health = await nobody.call('health');
        if (health.draft !== 'loading') return health;
        await sleep(50);
      }
    },
    /** Accepts the invitation that the server printed. */
    async firstAdmin() {
      const code = await printed(/#code=(\S+)\s/);
      const body = {
        code,
        email: 'marie@example.fr',
        organisation: 'Étude Marie',
        password: 'correct horse battery',
      };
      const signedIn = await nobody.call('acceptInvitation', { body });
      return { ...signedIn, ...clientOf(url, signedIn.token) };
    },
    async stop() {
      child.kill();
      await closed;
    },
  };
}

/** `art-inventory worker`, once it has said that it is running. */
export async function workerProgram(options: ProgramOptions) {
  const child = spawn(process.execPath, [PROGRAM, 'worker'], {
    ...processOptions(options),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) throw new Error('The worker did not start.');
  return { kill: () => (child.kill('SIGKILL'), exited) };
}
