import { fork } from 'node:child_process';
import { Refusal } from '@art-inventory/core';
import { TYPESCRIPT_LOADER } from '../config/loader';
import type { Instruction, Report } from './messages';

const PROGRAM = new URL('writerProgram.ts', import.meta.url);

/** A child process that writes one export. */
export class WriterProcess {
  /** The share of lots written. */
  progress = 0;
  /** Settles when the file is stored, or never will be. */
  readonly stored: Promise<void>;
  private readonly child = fork(PROGRAM, {
    execArgv: ['--import', TYPESCRIPT_LOADER],
    serialization: 'advanced',
  });

  constructor() {
    this.stored = new Promise((resolve, reject) => {
      this.child.on('message', (report: Report) => {
        if (report.kind === 'progress') this.progress = report.share;
        else if (report.kind === 'stored') resolve();
        else
          reject(
            report.code === 'internal' ? new Error(report.reason) : new Refusal(report.code, report.reason),
          );
      });
      this.child.on('error', reject);
      this.child.on('exit', (code, signal) => reject(new Error(`The writer ended with ${signal ?? code}.`)));
    });
    // It may fail before anyone waits for it.
    this.stored.catch(() => undefined);
  }

  get isAlive(): boolean {
    return this.child.connected && !this.child.killed;
  }

  tell(instruction: Instruction): void {
    this.child.send(instruction);
  }

  stop(): void {
    this.child.kill('SIGKILL');
  }
}
