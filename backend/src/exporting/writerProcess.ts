import { fork } from 'node:child_process';
import { Refusal } from '@art-inventory/core';
import { TYPESCRIPT_LOADER } from '../config/loader';
import type { Instruction, Report } from './messages';

const PROGRAM = new URL('writerProgram.ts', import.meta.url);

/** A child process that writes exports, one at a time. */
export class WriterProcess {
  /** The share of lots written. */
  progress = 0;
  /** The memory that the last export left it with. */
  bytesHeld = 0;
  private ending?: Error;
  private waiting?: { resolve(): void; reject(error: Error): void };
  private readonly child = fork(PROGRAM, {
    // A small young generation frees each photo's bytes soon after they are written.
    execArgv: ['--max-semi-space-size=4', '--import', TYPESCRIPT_LOADER],
    serialization: 'advanced',
  });

  constructor() {
    const end = (error: Error) => {
      this.ending ??= error;
      this.waiting?.reject(error);
    };
    this.child.on('message', (report: Report) => this.hear(report));
    this.child.on('error', end);
    this.child.on('exit', (code, signal) => end(new Error(`The writer ended with ${signal ?? code}.`)));
  }

  get isAlive(): boolean {
    return !this.ending && !this.child.killed;
  }

  tell(instruction: Instruction): void {
    this.child.send(instruction);
  }

  /** Writes what it has been told, and resolves once the file is stored. */
  write(): Promise<void> {
    if (this.ending) return Promise.reject(this.ending);
    this.tell({ kind: 'write' });
    return new Promise<void>((resolve, reject) => (this.waiting = { resolve, reject })).finally(
      () => (this.progress = 0),
    );
  }

  stop(): void {
    this.child.kill('SIGKILL');
  }

  private hear(report: Report): void {
    if (report.kind === 'progress') this.progress = report.share;
    else if (report.kind === 'stored') {
      this.bytesHeld = report.bytesHeld;
      this.waiting?.resolve();
    } else {
      const { code, reason } = report;
      this.waiting?.reject(code === 'internal' ? new Error(reason) : new Refusal(code, reason));
    }
  }
}
