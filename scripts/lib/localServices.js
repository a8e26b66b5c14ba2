// Throwaway PostgreSQL and S3 servers on loopback, for checks and benchmarks.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';

const START_WITHIN_MS = 180_000;
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(name, moreFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...moreFolders];
  return folders.map((folder) => path.join(folder, name)).find(fs.existsSync);
}

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program in `folder`, waits until `probe` stops failing, and returns what ends both. */
async function launch(program, args, { folder, signal, probe, ...options }) {
  const logFile = path.join(folder, 'log');
  const log = fs.openSync(logFile, 'a');
  const child = spawn(program, args, { cwd: folder, stdio: ['ignore', log, log], ...options });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill(signal));
  const stop = async () => {
    child.kill(signal);
    await exited;
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  };
  for (const deadline = Date.now() + START_WITHIN_MS; ; await sleep(300)) {
    try {
      await probe();
      return stop;
    } catch (cause) {
      if (child.exitCode === null && Date.now() < deadline) continue;
      const tail = fs.readFileSync(logFile, 'utf8').slice(-2000);
      await stop();
      throw new Error(`${program} did not start:\n${tail}`, { cause });
    }
  }
}

/** The address is that of a user who is no superuser, as on a managed database. */
export async function startPostgres() {
  const versions = fs.existsSync(DEBIAN_POSTGRES) ? fs.readdirSync(DEBIAN_POSTGRES) : [];
  const initdb = findProgram(
    'initdb',
    versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin')),
  );
  if (!initdb)
    throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL, or put it on the PATH.");

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'art-inventory-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const setUp = ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  execFileSync(initdb, setUp, { cwd: folder, ...user });

  const [port] = await freePorts(1);
  const postgres = path.join(path.dirname(fs.realpathSync(initdb)), 'postgres');
  const stop = await launch(
    postgres,
    ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'],
    {
      ...user,
      folder,
      signal: 'SIGQUIT',
      async probe() {
        const client = new pg.Client(`postgres://postgres@127.0.0.1:${port}/postgres`);
        await client.connect();
        await client
          .query('create role art_inventory login createdb createrole in role pg_signal_backend')
          .finally(() => client.end());
      },
    },
  );
  return { env: { TEST_DATABASE_URL: `postgres://art_inventory@127.0.0.1:${port}/postgres` }, stop };
}

export async function startS3() {
  const weed = findProgram('weed');
  if (!weed) throw new Error("SeaweedFS's weed was not found. Install seaweedfs, and put it on the PATH.");

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'art-inventory-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'check', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  fs.writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const url = `http://127.0.0.1:${ports[0]}/art-inventory`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });
  const args = [
    ...['server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-volume.max=50', '-master.volumeSizeLimitMB=256'],
    ...listeners.map((listener, index) => `-${listener}=${ports[index]}`),
  ];
  const stop = await launch(weed, args, {
    folder,
    signal: 'SIGKILL',
    async probe() {
      await client.fetch(url, { method: 'PUT' });
      const response = await client.fetch(`${url}/probe`, { method: 'PUT', body: 'probe' });
      if (!response.ok) throw new Error(await response.text());
    },
  });
  return {
    env: { TEST_S3_URL: url, TEST_S3_ACCESS_KEY_ID: accessKey, TEST_S3_SECRET_ACCESS_KEY: secretKey },
    stop,
  };
}
