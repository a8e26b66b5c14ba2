// The lock is a listening socket in the data folder, so it ends with its process however that dies.
// Each contender listens first and looks for the others after, so two can never both hold it.
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { codeOf } from '../config/log';

/** macOS allows 104 bytes for a socket's whole path. */
const LONGEST_SOCKET_FOLDER = 85;
const ON_WINDOWS = process.platform === 'win32';

export class FolderInUse extends Error {
  constructor(dataDir: string) {
    super(`Another art-inventory process is using ${dataDir}. Stop it, or choose another DATA_DIR.`);
  }
}

export interface FolderLock {
  /** Takes the connections that `reachHolder` makes. Until then they are closed at once. */
  answerWith(listener: (socket: net.Socket) => void): void;
  release(): Promise<void>;
}

const randomName = () => randomBytes(6).toString('hex');

async function pipeName(dataDir: string): Promise<string> {
  const digest = createHash('sha256').update((await realpath(dataDir)).toLowerCase());
  return `\\\\.\\pipe\\art-inventory-${digest.digest('hex')}`;
}

/** Gives `work` a path to the sockets' folder that is short enough, through a link if need be. */
async function inSocketFolder<Result>(dataDir: string, work: (folder: string) => Promise<Result>) {
  const folder = path.join(dataDir, 'lock');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (Buffer.byteLength(folder) <= LONGEST_SOCKET_FOLDER) return work(folder);
  const link = path.join(os.tmpdir(), `lock-${randomName()}`);
  await symlink(folder, link);
  return work(link).finally(() => rm(link));
}

async function connect(address: string): Promise<net.Socket | null> {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return socket.on('error', () => socket.destroy());
  } catch (error) {
    if (['ECONNREFUSED', 'ECONNRESET', 'ENOENT'].includes(codeOf(error) ?? '')) return null;
    throw error;
  }
}

/** A connection to the process that holds the folder, or null. Clears away dead processes' sockets. */
export async function reachHolder(dataDir: string, ownName?: string): Promise<net.Socket | null> {
  if (ON_WINDOWS) return connect(await pipeName(dataDir));
  return inSocketFolder(dataDir, async (folder) => {
    for (const name of await readdir(folder)) {
      if (name === ownName) continue;
      const socket = await connect(path.join(folder, name));
      if (socket) return socket;
      await rm(path.join(folder, name), { force: true });
    }
    return null;
  });
}

export async function lockFolder(dataDir: string): Promise<FolderLock> {
  let answer = (socket: net.Socket): void => void socket.destroy();
  const server = net.createServer((socket) => answer(socket.on('error', () => socket.destroy()))).unref();
  const listen = (address: string) => once(server.listen(address), 'listening');
  const name = randomName();
  const release = async () => {
    server.close();
    await rm(path.join(dataDir, 'lock', name), { force: true });
  };

  if (ON_WINDOWS) {
    await listen(await pipeName(dataDir)).catch((error) => {
      throw codeOf(error) === 'EADDRINUSE' ? new FolderInUse(dataDir) : error;
    });
  } else {
    await inSocketFolder(dataDir, (folder) => listen(path.join(folder, name)));
    const holder = await reachHolder(dataDir, name);
    if (holder) {
      holder.destroy();
      await release();
      throw new FolderInUse(dataDir);
    }
  }
  return { answerWith: (listener) => void (answer = listener), release };
}
