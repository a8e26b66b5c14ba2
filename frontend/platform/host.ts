import { reloadAppAsync } from 'expo';
import type { Locale } from '@art-inventory/core';

/** What differs between an installed app and a browser tab. */
export interface Host {
  isBrowser: boolean;
  /** The server that the app talks to until the user chooses another. */
  defaultServerUrl: string;
  /** Resolves once this is the only copy of the app that uses the device's storage. */
  claimStorage(onWaiting: () => void): Promise<void>;
  /** Asks the copy that holds the storage to let it go. */
  takeOver(): void;
  /** Prepares for a start without a network. */
  keepForOffline(): void;
  declareLanguage(locale: Locale): void;
  restart(): void;
}

export const host: Host = {
  isBrowser: false,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  // A phone runs one copy of the app, which is installed whole and follows no page language.
  claimStorage: async () => undefined,
  takeOver: () => undefined,
  keepForOffline: () => undefined,
  declareLanguage: () => undefined,
  restart: () => void reloadAppAsync(),
};
