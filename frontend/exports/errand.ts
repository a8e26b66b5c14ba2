import type { Handover, Offer } from '@/platform/handover.types';

/** `share` runs from 0 to 1. */
export type ExportStage =
  | { step: 'sending' | 'queued' | 'printing' }
  | { step: 'writing' | 'downloading' | 'preparing'; share: number };

/** What one export needs from whoever asked for it. */
export interface Errand {
  handover: Handover;
  signal: AbortSignal;
  onStage(stage: ExportStage): void;
}

export interface FinishedExport {
  fileName: string;
  offer: Offer;
  /** Lots that have photos, none of them on this device. */
  unillustrated?: number;
}
