import { readFileSync } from 'node:fs';
import https from 'node:https';
import { describeFault, type Log } from '../config/log';
import { HOUR_MS } from '../config/time';

/** Reads the files again every hour, so that a renewed certificate needs no restart. */
export function createTlsListener(certFile: string, keyFile: string, log: Log): https.Server {
  const read = () => ({ cert: readFileSync(certFile), key: readFileSync(keyFile) });
  let listener: https.Server;
  try {
    listener = https.createServer(read());
  } catch (error) {
    throw new Error(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${describeFault(error)}`, { cause: error });
  }
  const renewal = setInterval(() => {
    try {
      listener.setSecureContext(read());
    } catch (error) {
      log.fault('The TLS files cannot be used, so the earlier certificate stays', error);
    }
  }, HOUR_MS).unref();
  return listener.on('close', () => clearInterval(renewal));
}
