import type { Locale, Preferences, User } from '@art-inventory/core';
import { keyValue } from '@/platform/keyValue';

/** Who is signed in, kept so that the app opens without a network. */
export interface Account {
  serverUrl: string;
  user: User;
  /** Chosen on this device and not yet stored on the server. */
  unsent: Partial<Preferences>;
}

interface DeviceNotes {
  account: Account;
  /** The server and language that Sign-in opens with. */
  serverUrl: string;
  locale: Locale;
  /** Whose session the server ended. Their work waits on this device. */
  endedFor: string;
  /** The store of a sign-out that has yet to finish erasing it. */
  erasing: string;
}

export async function readNote<Key extends keyof DeviceNotes>(key: Key): Promise<DeviceNotes[Key] | null> {
  return JSON.parse((await keyValue.read(key)) ?? 'null') as DeviceNotes[Key] | null;
}

export function writeNote<Key extends keyof DeviceNotes>(
  key: Key,
  value: DeviceNotes[Key] | null,
): Promise<void> {
  return value === null ? keyValue.erase(key) : keyValue.write(key, JSON.stringify(value));
}
