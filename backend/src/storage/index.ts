import path from 'node:path';
import type { Settings } from '../config/env';
import { createDiskStore } from './diskStore';
import type { FileStore } from './fileStore';

export function openFileStore(settings: Settings): FileStore {
  return createDiskStore(path.join(settings.DATA_DIR, 'files'));
}
