import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const BCRYPT_COST = 11;

const oneAtATime = pLimit(1);
let worker: Worker | undefined;

/** bcrypt takes a fifth of a second, which the event loop cannot spare. */
function inWorker<Result>(password: string, order: { cost: number } | { hash: string }): Promise<Result> {
  return oneAtATime(async () => {
    worker ??= new Worker(new URL('passwords.worker.js', import.meta.url), { execArgv: [] });
    worker.ref();
    // Keyboards differ in how they spell "é".
    worker.postMessage({ ...order, password: password.normalize('NFC') });
    try {
      const [result] = await once(worker, 'message');
      worker.unref();
      return result as Result;
    } catch (error) {
      worker = undefined;
      throw error;
    }
  });
}

export const hashPassword = (password: string) => inWorker<string>(password, { cost: BCRYPT_COST });

/** Takes as long without a hash as with one, so that the delay does not tell who has an account. */
export async function passwordMatches(password: string, hash: string | undefined): Promise<boolean> {
  if (hash) return inWorker<boolean>(password, { hash });
  await hashPassword(password);
  return false;
}
