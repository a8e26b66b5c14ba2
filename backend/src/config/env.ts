import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const BUILT_WEB_APP = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));

const location = z.string().transform((value) => path.resolve(value));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const origin = webAddress.transform((value) => new URL(value).origin);
const commaList = z.string().transform((value) => value.split(',').map((item) => item.trim()));
const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  {
    error: 'must list addresses, subnets, "loopback" or "uniquelocal"',
  },
);

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: location.prefault('data'),
  WEB_DIR: location.default(BUILT_WEB_APP),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  S3_URL: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TLS_CERT_FILE: location.optional(),
  TLS_KEY_FILE: location.optional(),
  TRUST_PROXY: commaList.pipe(z.array(proxyAddress)).default([]),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  RETENTION_DAYS: z.coerce.number().int().min(1).max(3650).default(30),
  RUN_JOBS: z.stringbool().default(true),
  LOG_REQUESTS: z.stringbool().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

const SET_TOGETHER: (keyof Settings)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

/** Throws an error that names every wrong setting. An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined> = process.env): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data, error } = settingsSchema.safeParse(given);
  const faults = [
    ...(error?.issues ?? []).map((issue) => `${String(issue.path[0])}: ${issue.message}`),
    ...SET_TOGETHER.filter((names) => new Set(names.map((name) => name in given)).size > 1).map(
      (names) => `${names.join(', ')}: set all of these or none`,
    ),
  ];
  if (data && faults.length === 0) return data;
  throw new Error(['Some settings are wrong.', ...faults].join(`${os.EOL}  `));
}
