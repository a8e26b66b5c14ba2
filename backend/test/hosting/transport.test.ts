import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { readSettings } from '../../src/config/env';
import { HOUR_MS } from '../../src/config/time';
import { startServer } from '../../src/server';
import { startTestServer } from '../support';
import { serverForFile } from '../support/suite';

const folder = mkdtempSync(path.join(os.tmpdir(), 'art-inventory-web-'));
afterAll(() => rmSync(folder, { recursive: true }));
function write(name, content) {
  const file = path.join(folder, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  return file;
}

const BUNDLE = `_expo/static/js/web/entry-${'a1'.repeat(16)}.js`;
write(`web/${BUNDLE}`, 'start();\n'.repeat(1000));
write('web/sw.js', '');
const WEB_DIR = path.dirname(write('web/index.html', '<div id="root"></div>'));
const server = await serverForFile({
  env: { WEB_DIR, TRUST_PROXY: 'loopback', CORS_ORIGINS: 'https://desk.example, http://localhost:8081/' },
});
const get = (address, headers) => fetch(`${server.url}/${address}`, { headers });

test('wrong settings are all named at once, without their values', () => {
  const wrong = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://me:secret@db',
    TLS_CERT_FILE: 'a.pem',
    TRUST_PROXY: 'true',
  };
  expect(() => readSettings(wrong)).toThrow(/PORT.*DATABASE_URL.*TRUST_PROXY.*TLS_KEY_FILE/s);
  expect(() => readSettings(wrong)).not.toThrow(/secret/);
  expect(readSettings({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, RETENTION_DAYS: 30 });
});

describe('encryption', () => {
  test('plain HTTP beyond loopback stops the start', async () => {
    const settings = readSettings({ HOST: '0.0.0.0', DATA_DIR: path.join(folder, 'data') });
    await expect(startServer(settings)).rejects.toThrow(/loopback only.*TLS_CERT_FILE.*TRUST_PROXY/);
  });

  test('behind a proxy, only what came over HTTPS is served, with HSTS', async () => {
    const through = (scheme) => get('', { 'x-forwarded-for': '192.0.2.1', 'x-forwarded-proto': scheme });
    expect((await through('http')).status).toBe(403);
    const secure = await through('https');
    expect(secure.status).toBe(200);
    expect(secure.headers.get('strict-transport-security')).toBe('max-age=31536000');
    expect((await get('')).headers.has('strict-transport-security')).toBe(false);
  });

  test('a certificate and its key give HTTPS, and a renewal is picked up', async () => {
    const env = { TLS_CERT_FILE: path.join(folder, 'cert.pem'), TLS_KEY_FILE: path.join(folder, 'key.pem') };
    async function issue() {
      const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
      const pair = await generate([{ name: 'commonName', value: 'test' }], {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions,
      });
      write('cert.pem', pair.cert);
      write('key.pem', pair.private);
      return pair.cert;
    }
    const first = await issue();
    const intervals = vi.spyOn(globalThis, 'setInterval');
    const secure = await startTestServer({ env });
    const [anHourPasses] = intervals.mock.calls.find(([, delay]) => delay === HOUR_MS);
    intervals.mockRestore();
    async function hstsTrusting(ca) {
      const [response] = await once(
        https.get(secure.url + '/api/v1/health', { ca, agent: false }),
        'response',
      );
      return response.resume().headers['strict-transport-security'];
    }

    write('key.pem', 'half written');
    anHourPasses();
    expect(await hstsTrusting(first)).toBe('max-age=31536000');
    await expect(startServer(readSettings({ ...secure.site.env, ...env }))).rejects.toThrow(/Cannot use TLS/);
    const renewed = await issue();
    anHourPasses();
    expect(await hstsTrusting(renewed)).toBe('max-age=31536000');
    await secure.close();
  });
});

test('only listed origins may call the API from a browser', async () => {
  const allowedFor = async (origin) =>
    (await get('api/v1/health', { origin })).headers.get('access-control-allow-origin');
  expect(await allowedFor('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowedFor('https://desk.example.org')).toBeNull();
});

describe('the web app', () => {
  test('answers for any screen, under a policy that names no other host and no inline script', async () => {
    const page = await get(`lots/${crypto.randomUUID()}`);
    expect(await page.text()).toContain('id="root"');
    expect(page.headers.get('cache-control')).toBe('no-cache');
    const policy = page.headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toMatch(/https?:|\*/);
  });

  test('has its hashed files compressed and kept, and the others checked each time', async () => {
    const bundle = await get(BUNDLE, { 'accept-encoding': 'gzip' });
    expect(bundle.headers.get('content-encoding')).toBe('gzip');
    expect(bundle.headers.get('cache-control')).toContain('immutable');
    expect((await get('sw.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['missing.js', 'api/v1/missing', '..%2fkey.pem'])('does not stand in for %s', async (address) => {
    expect(await (await get(address)).json()).toMatchObject({ error: { code: 'not_found' } });
  });
});
