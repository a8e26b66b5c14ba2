import { keyValue } from './keyValue';
import type { tokenVault as phoneVault } from './tokenVault';

const KEY = 'token';

export const tokenVault: typeof phoneVault = {
  read: () => keyValue.read(KEY),
  write: (token) => keyValue.write(KEY, token),
  erase: () => keyValue.erase(KEY),
};
