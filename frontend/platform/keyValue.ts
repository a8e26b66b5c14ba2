import { Storage } from 'expo-sqlite/kv-store';

/** Small texts that belong to the device, not to an account. Uninstalling the app removes them. */
export const keyValue = {
  read: (key: string): Promise<string | null> => Storage.getItem(key),
  write: (key: string, text: string): Promise<void> => Storage.setItem(key, text),
  erase: (key: string): Promise<void> => Storage.removeItem(key),
};
