import type { Ref } from 'react';
import type { LooseFile } from './photoShelf.types';

export type Flash = 'off' | 'auto' | 'on';

export type CameraState =
  | { is: 'starting' | 'denied' | 'missing' }
  | { is: 'ready'; hasFlash: boolean; hasTorch: boolean; hasZoom: boolean };

export interface CameraHandle {
  shoot(): Promise<LooseFile>;
}

/** The camera runs, and asks for its permission, while this view is mounted. */
export interface CameraFeedProps {
  ref: Ref<CameraHandle>;
  flash: Flash;
  torch: boolean;
  /** From 0 (none) to 1 (about four times). */
  zoom: number;
  /** Must keep its identity between renders. */
  onState(state: CameraState): void;
}
