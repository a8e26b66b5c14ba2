import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp } from './app';
import { openBackend, type Backend, type BackendOverrides } from './backend';
import type { Settings } from './config/env';
import { codeOf, createLog, type Log } from './config/log';
import { isLoopback } from './middleware/transport.middleware';
import { answerOperator } from './operator/channel';
import { createTlsListener } from './security/certificate';
import { startWorking } from './services';

const SHUTDOWN_GRACE_MS = 5000;
/** Longer than a proxy keeps an idle connection, so that it never reuses one that is closing. */
const KEEP_ALIVE_MS = 125_000;

export interface ServerOverrides extends BackendOverrides {
  /** For development with a phone on the same network. No setting turns this on. */
  allowPlainHttp?: boolean;
}

interface RunningServer {
  /** Where it listens, without the API's root. */
  url: string;
  backend: Backend;
  /** Lets running requests end, then closes everything, the draft engine included. */
  close(): Promise<void>;
}

function createListener(settings: Settings, allowPlainHttp: boolean, log: Log): http.Server {
  const { TLS_CERT_FILE, TLS_KEY_FILE, HOST, TRUST_PROXY } = settings;
  if (TLS_CERT_FILE && TLS_KEY_FILE) return createTlsListener(TLS_CERT_FILE, TLS_KEY_FILE, log);
  if (isLoopback(HOST) || TRUST_PROXY.length > 0 || allowPlainHttp) return http.createServer();
  throw new Error(
    `Plain HTTP is served on loopback only, not on ${HOST}. ` +
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that provides TLS.',
  );
}

function urlOf(listener: http.Server, host: string): string {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  const { port } = listener.address() as AddressInfo;
  return `${listener instanceof https.Server ? 'https' : 'http'}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

async function drain(listener: http.Server): Promise<void> {
  const deadline = setTimeout(() => listener.closeAllConnections(), SHUTDOWN_GRACE_MS);
  const sweep = setInterval(() => listener.closeIdleConnections(), 50);
  await new Promise((resolve) => listener.close(resolve));
  clearTimeout(deadline);
  clearInterval(sweep);
}

export async function startServer(
  settings: Settings,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const { allowPlainHttp = false, draftEngine, log = createLog() } = overrides;
  let listener: http.Server | undefined;
  let backend: Backend | undefined;
  let closing: Promise<void> | undefined;
  const closeAll = async () => {
    if (listener) await drain(listener);
    await draftEngine?.close();
    await backend?.close();
  };

  try {
    listener = createListener(settings, allowPlainHttp, log);
    listener.keepAliveTimeout = KEEP_ALIVE_MS;
    backend = await openBackend(settings, overrides);
    // Wrong storage settings stop the start, not the first upload.
    await backend.files.read('probe');
    listener.on('request', createApp(backend, allowPlainHttp));
    if (settings.RUN_JOBS) await startWorking(backend.services);
    await once(listener.listen(settings.PORT, settings.HOST), 'listening');
    answerOperator(backend);
    return { url: urlOf(listener, settings.HOST), backend, close: () => (closing ??= closeAll()) };
  } catch (error) {
    await closeAll();
    if (codeOf(error) !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.PORT} is taken. Stop what uses it, or set PORT.`, { cause: error });
  }
}
