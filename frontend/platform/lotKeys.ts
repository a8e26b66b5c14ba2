import type { LotKeys } from './lotKeys.types';

/** Returns whether there are keys to tell the user about: not on a phone. */
export const useLotKeys: (keys: LotKeys, enabled: boolean) => boolean = () => false;
