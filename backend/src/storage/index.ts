import path from 'node:path';
import type { Settings } from '../config/env';
import { createDiskStore } from './diskStore';
import type { FileStore } from './fileStore';
import { createS3Store } from './s3Store';

export function openFileStore(settings: Settings): FileStore {
  const { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return url && accessKeyId && secretAccessKey
    ? createS3Store({ url, region: settings.S3_REGION, accessKeyId, secretAccessKey })
    : createDiskStore(path.join(settings.DATA_DIR, 'files'));
}
