import type { keyValue as phoneKeyValue } from './keyValue';

export const keyValue: typeof phoneKeyValue = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, text) => localStorage.setItem(key, text),
  erase: async (key) => localStorage.removeItem(key),
};
