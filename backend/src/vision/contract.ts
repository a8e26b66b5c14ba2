import type { Draft, Health, Locale } from '@art-inventory/core';

/** The side of the square that the model looks at. */
export const MODEL_SIDE = 224;

/**
 * Two unit vectors from `MODEL_SIDE`² interleaved RGB pixels, in one run of the model: `whole` is the
 * published model's, and `centre` is gathered from the middle of the frame.
 */
export type ImageEncoder = (rgb: Uint8Array) => Promise<Record<'whole' | 'centre', Float32Array>>;

/** A unit vector from a phrase. */
export type TextEncoder = (phrase: string) => Promise<Float32Array>;

/** Photos in, cover first; a draft out. Throws a `Refusal` for a bad file or when nothing shows. */
export type Drafter = (photos: Uint8Array[], locale: Locale, signal?: AbortSignal) => Promise<Draft>;

export interface DraftOrder {
  photos: Uint8Array[];
  locale: Locale;
  /** Organisations take turns. */
  orgId: string;
  /** Waits behind the lots that were just made. */
  deferred: boolean;
  /** Aborts when the caller has gone. */
  signal: AbortSignal;
}

export interface DraftEngine {
  draft(order: DraftOrder): Promise<Draft>;
  health(): Omit<Health, 'status'>;
  close(): Promise<void>;
}
