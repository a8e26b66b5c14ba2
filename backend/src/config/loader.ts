import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

/** For `node --import`, so that a child process can run our TypeScript from any working folder. */
export const TYPESCRIPT_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
