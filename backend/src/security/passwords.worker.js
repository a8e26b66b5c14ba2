// Plain JavaScript, because a worker thread starts without the TypeScript loader.
import { parentPort } from 'node:worker_threads';
import bcrypt from 'bcryptjs';

// With a cost, hashes; with a hash, compares. bcrypt would ignore whatever follows 72 bytes.
parentPort.on('message', ({ password, cost, hash }) => {
  const matches = () => bcrypt.compareSync(password, hash) && !bcrypt.truncates(password);
  parentPort.postMessage(hash ? matches() : bcrypt.hashSync(password, cost));
});
