import type { Draft, ErrorCode, Locale } from '@art-inventory/core';

export interface ModelSettings {
  /** By default MODEL_DIR, or else the user's cache folder. */
  folder?: string;
  /** Where the model's published files are. */
  url?: string;
  threads?: number;
}

/** The model's process works on one lot at a time, so no message needs an id. */
export type ToModel = { type: 'draft'; photos: Uint8Array[]; locale: Locale } | { type: 'abort' };

export type Outcome =
  | { type: 'drafted'; draft: Draft }
  | { type: 'refused'; code: ErrorCode; message: string }
  | { type: 'failed'; message: string };

export type FromModel =
  | { type: 'downloading'; percent: number; megabytes: number }
  | { type: 'ready' }
  | { type: 'unavailable'; message: string }
  | Outcome;
