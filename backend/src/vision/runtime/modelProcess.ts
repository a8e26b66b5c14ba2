import { fork, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Health } from '@art-inventory/core';
import { TYPESCRIPT_LOADER } from '../../config/loader';
import type { DraftOrder } from '../contract';
import type { FromModel, ModelSettings, Outcome, ToModel } from './messages';

export type ModelHealth = Omit<Health, 'status'>;

export interface ProcessSettings extends ModelSettings {
  log?: (line: string) => void;
  /** The script to run in place of the real model's. */
  program?: string;
}

const PROGRAM = fileURLToPath(new URL('child.ts', import.meta.url));
const HUNG_AFTER_MS = 120_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** Keeps the model alive in a process of its own, where a crash costs one draft and not the server. */
export class ModelProcess {
  health: ModelHealth = { draft: 'loading', reason: 'The model is loading.' };
  private child?: ChildProcess;
  private settle?: (outcome?: Outcome) => void;
  private retry?: NodeJS.Timeout;
  private failures = 0;
  private closed = false;

  constructor(
    private readonly settings: ProcessSettings,
    private readonly onHealth: () => void,
  ) {
    this.start();
  }

  get free(): boolean {
    return this.health.draft === 'ready' && !this.settle;
  }

  /** Only while `free`. Gives nothing if the process dies first. */
  run({ photos, locale, signal }: DraftOrder): Promise<Outcome | undefined> {
    const abort = () => this.send({ type: 'abort' });
    const watchdog = setTimeout(() => this.child?.kill('SIGKILL'), HUNG_AFTER_MS);
    signal.addEventListener('abort', abort);
    this.send({ type: 'draft', photos, locale });
    return new Promise((resolve) => {
      this.settle = (outcome) => {
        this.settle = undefined;
        clearTimeout(watchdog);
        signal.removeEventListener('abort', abort);
        resolve(outcome);
      };
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    this.report({ draft: 'unavailable', reason: 'The server is stopping.' });
    const { child } = this;
    if (child) await new Promise((resolve) => child.once('close', resolve).kill('SIGKILL'));
  }

  private start(): void {
    const { program = PROGRAM, folder, url, threads } = this.settings;
    const child = fork(program, [JSON.stringify({ folder, url, threads })], {
      execArgv: ['--import', TYPESCRIPT_LOADER],
      env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    let cause: string | undefined;
    child.on('message', (message: FromModel) => {
      if (this.closed) return;
      if (message.type !== 'unavailable') return this.receive(message);
      cause = message.message;
      child.kill('SIGKILL');
    });
    // A failed start or send; 'close' follows.
    child.on('error', (error) => (cause ??= `The model's process failed: ${error.message}`));
    child.once('close', (code, signal) =>
      this.restart(cause ?? `The model's process stopped (${signal ?? code}).`),
    );
    this.child = child;
  }

  private receive(message: Exclude<FromModel, { type: 'unavailable' }>): void {
    if (message.type === 'ready') {
      this.failures = 0;
      this.settings.log?.('The model is ready.');
      this.report({ draft: 'ready' });
    } else if (message.type === 'downloading') {
      const reason = `Downloading the model (${message.megabytes} MB, once): ${message.percent}%`;
      if (message.percent % 10 === 0) this.settings.log?.(reason);
      this.report({ draft: 'loading', reason });
    } else {
      this.settle?.(message);
    }
  }

  private restart(cause: string): void {
    this.child = undefined;
    this.settle?.();
    if (this.closed) return;

    if (this.health.draft === 'ready') {
      this.settings.log?.(`${cause} Starting it again.`);
      this.report({ draft: 'loading', reason: 'The model is restarting.' });
      return this.start();
    }
    // Further lines advise the operator, and stay out of the public health check.
    const [reason] = cause.split('\n');
    if (reason !== this.health.reason)
      this.settings.log?.(`Drafts are unavailable; all else works. ${cause}`);
    this.report({ draft: 'unavailable', reason });
    this.retry = setTimeout(
      () => this.start(),
      Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 4 ** this.failures),
    );
    this.failures += 1;
  }

  private send(message: ToModel): void {
    this.child?.send(message);
  }

  private report(health: ModelHealth): void {
    this.health = health;
    this.onHealth();
  }
}
