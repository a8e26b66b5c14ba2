// For development: the backend on plain HTTP, and Expo, for a phone on the same network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { fail, FRONTEND, programOf, ROOT, say } from './lib/run.js';

const VIRTUAL_ADAPTER = /^(docker|br-|veth|vir|vm|vbox|utun|tun|tailscale)|WSL|Virtual/i;

function networkAddress() {
  const adapters = Object.entries(os.networkInterfaces()).filter(([name]) => !VIRTUAL_ADAPTER.test(name));
  return adapters
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const children = [];

/** When one of the two ends, so does the other. */
function start(args, options) {
  const child = spawn(process.execPath, args, options);
  children.push(child);
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
  return child;
}

const stop = () => children.forEach((child) => child.kill());

ensureInstalled();
if (fs.existsSync(path.join(ROOT, '.env'))) process.loadEnvFile(path.join(ROOT, '.env'));
const host = process.env.PHONE_HOST || networkAddress();
if (!host) fail('This computer is on no network. Join the same Wi-Fi as the phone, or set PHONE_HOST.');
const serverUrl = `http://${host}:${process.env.PORT || 3000}`;

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
say('Development only: this network can read everything that the phone sends.');

const backend = start(['bin/art-inventory.js', 'serve', '--phone'], {
  cwd: ROOT,
  env: {
    ...process.env,
    HOST: process.env.PHONE_HOST || '0.0.0.0',
    PUBLIC_URL: serverUrl,
    LOG_REQUESTS: 'false',
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
backend.stdout.pipe(process.stdout);
await Promise.race([once(backend.stdout, 'data'), once(backend, 'exit')]);

if (backend.exitCode === null && !backend.killed) {
  start([programOf('expo'), 'start', ...process.argv.slice(2)], {
    cwd: FRONTEND,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  });
}
