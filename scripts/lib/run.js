import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = path.join(ROOT, 'frontend');

export const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(...parts), 'utf8'));

/** Progress goes to stderr, so that a command's own output can be piped. */
export const say = (line) => console.error(line);

export function fail(message, code = 1) {
  say(message);
  process.exit(code);
}

/** The keys of `choices` that the command line names, or else all of them. */
export function chosenFrom(choices) {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(choices, name));
  if (unknown) fail(`Unknown argument "${unknown}". Choose among: ${Object.keys(choices).join(', ')}.`, 2);
  return asked.length > 0 ? asked : Object.keys(choices);
}

export const succeeds = (command, args, options) =>
  spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options }).status === 0;

/** Runs the npm that started this script. Its own settings, such as --global, are not passed on. */
export function npm(args, options) {
  const env = { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip', npm_config_global: 'false' };
  const script = process.env.npm_execpath;
  return script?.endsWith('npm-cli.js')
    ? succeeds(process.execPath, [script, ...args], { env, ...options })
    : succeeds('npm', args, { env, shell: process.platform === 'win32', ...options });
}

/** The script behind a dependency's command, which Node runs alike on every system. */
export function programOf(packageName, command = packageName) {
  const folders = createRequire(path.join(FRONTEND, 'package.json')).resolve.paths(packageName);
  const folder = folders.map((modules) => path.join(modules, packageName)).find(fs.existsSync);
  const { bin } = readJson(folder, 'package.json');
  return path.join(folder, bin[command] ?? bin);
}
