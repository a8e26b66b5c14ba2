// Stand-ins for the native modules that hold or sense the phone's state.
import initSqlJs from 'sql.js';
import { connectionTo } from '../../support/memorySqlite';
import { phone } from './state';

let engine;
export async function loadSqlite() {
  engine ??= await initSqlJs();
}

export const sqlite = {
  async openDatabaseAsync(name) {
    if (!phone.databases.has(name)) phone.databases.set(name, new engine.Database());
    const connection = connectionTo(phone.databases.get(name));
    return {
      ...connection,
      async execAsync(sql) {
        if (phone.diskFull && sql === 'COMMIT') throw new Error('Error code 13: database or disk is full');
        return connection.execAsync(sql);
      },
      closeAsync: async () => {},
    };
  },
  async deleteDatabaseAsync(name) {
    phone.databases.get(name).close();
    phone.databases.delete(name);
  },
};

export const keyValueStore = {
  Storage: {
    getItem: async (key) => phone.notes.get(key) ?? null,
    setItem: async (key, text) => void phone.notes.set(key, text),
    removeItem: async (key) => void phone.notes.delete(key),
  },
};

function keychain() {
  if (phone.keychainLocked) throw new Error('User interaction is not allowed.');
  return phone.keychain;
}

export const secureStore = {
  getItemAsync: async (key) => keychain().get(key) ?? null,
  setItemAsync: async (key, text) => void keychain().set(key, text),
  deleteItemAsync: async (key) => void keychain().delete(key),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
  addNetworkStateListener(listener) {
    phone.networkListeners.add(listener);
    return { remove: () => phone.networkListeners.delete(listener) };
  },
};

export const localization = { getLocales: () => [{ languageCode: phone.language }] };
