import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Uploads go on while the phone is locked, and a backup must not carry the session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  /** Throws while the keychain is locked, which does not mean that the token is gone. */
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
