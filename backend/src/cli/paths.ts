import fs from 'node:fs';
import path from 'node:path';

/** `npm run cli` moves to the checkout's root; a path is meant from where it was typed. */
export function typedPath(file: string): string {
  const { npm_lifecycle_event: script, INIT_CWD: typedIn = '' } = process.env;
  return path.resolve(script === 'cli' ? typedIn : '', file);
}

/** Where to write, without overwriting anything. A folder takes a file named `name`. */
export function newFile(destination: string, name: string): string {
  const typed = typedPath(destination);
  const isFolder = /[\\/]$/.test(destination) || fs.statSync(typed, { throwIfNoEntry: false })?.isDirectory();
  const file = isFolder ? path.join(typed, name) : typed;
  if (fs.existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  return file;
}
