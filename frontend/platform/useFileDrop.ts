import type { PickedFile } from './pictures.types';

/** Takes the files dropped on the page while `onDrop` is given. True while some hover over it. A phone has no such thing. */
export function useFileDrop(_onDrop: ((files: Promise<PickedFile[]>) => void) | undefined): boolean {
  return false;
}
