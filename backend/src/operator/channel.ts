// Only one process can open the embedded database. While a server has it, the operator's commands
// are sent to that server, as lines of JSON over the socket that locks the data folder.
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { openBackend, type Backend } from '../backend';
import type { Settings } from '../config/env';
import { describeFault } from '../config/log';
import { FolderInUse, reachHolder } from '../database/folderLock';
import { OPERATIONS, type Progress } from './operations';

type Name = keyof typeof OPERATIONS;
type Order<Operation extends Name> = Parameters<(typeof OPERATIONS)[Operation]>[1];
type Result<Operation extends Name> = Awaited<ReturnType<(typeof OPERATIONS)[Operation]>>;
type Message = { ready: true } | { progress: string } | { failure: string } | { result: unknown };

const PATIENCE_MS = 60_000;

const linesOf = (input: Socket) => createInterface({ input }).on('error', () => input.destroy());

function perform(backend: Backend, name: Name, order: unknown, progress: Progress): Promise<unknown> {
  const operation: (backend: Backend, order: never, progress: Progress) => Promise<unknown> =
    OPERATIONS[name];
  return operation(backend, order as never, progress);
}

export function answerOperator(backend: Backend): void {
  backend.database.lock?.answerWith((socket) => {
    const send = (message: Message) => socket.write(`${JSON.stringify(message)}\n`);
    send({ ready: true });
    linesOf(socket).once('line', async (line) => {
      try {
        const { name, order } = JSON.parse(line) as { name: Name; order: unknown };
        send({ result: (await perform(backend, name, order, (progress) => send({ progress }))) ?? null });
      } catch (error) {
        send({ failure: describeFault(error) });
      }
      socket.end();
    });
  });
}

/** Null when the holder takes no orders: a server that is still starting, or another command. */
async function askHolder(dataDir: string, name: Name, order: unknown, progress: Progress) {
  const socket = await reachHolder(dataDir);
  if (!socket) return null;
  let sent = false;
  for await (const line of linesOf(socket)) {
    const message = JSON.parse(line) as Message;
    if ('result' in message) return message;
    if ('failure' in message) throw new Error(message.failure);
    if ('progress' in message) progress(message.progress);
    if ('ready' in message) {
      socket.write(`${JSON.stringify({ name, order })}\n`);
      sent = true;
    }
  }
  if (sent) throw new Error('The server stopped before the command ended.');
  return null;
}

/** Runs an operation in this process, or in the server that holds the embedded database. */
export async function operate<Operation extends Name>(
  settings: Settings,
  name: Operation,
  order: Order<Operation>,
  progress: Progress = () => undefined,
): Promise<Result<Operation>> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const backend = await openBackend(settings).catch((error: unknown) => {
      if (error instanceof FolderInUse && Date.now() < deadline) return null;
      throw error;
    });
    const answer = backend
      ? { result: await perform(backend, name, order, progress).finally(backend.close) }
      : await askHolder(settings.DATA_DIR, name, order, progress);
    if (answer) return answer.result as Result<Operation>;
    await sleep(200 + Math.random() * 200);
  }
}
