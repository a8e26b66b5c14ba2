import { useEffect, useEffectEvent, useState } from 'react';
import { describeFiles } from './picker.web';
import type { PickedFile } from './pictures.types';

const holdsFiles = (event: DragEvent) => !!event.dataTransfer?.types.includes('Files');

export function useFileDrop(onDrop: ((files: Promise<PickedFile[]>) => void) | undefined): boolean {
  const [hovering, setHovering] = useState(false);
  const enabled = !!onDrop;
  const take = useEffectEvent((files: File[]) => onDrop?.(describeFiles(files)));

  useEffect(() => {
    if (!enabled) return;
    const listening = new AbortController();
    const listen = (type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) =>
      window.addEventListener(type, (event) => holdsFiles(event) && handle(event), {
        signal: listening.signal,
      });
    listen('dragover', (event) => {
      event.preventDefault();
      setHovering(true);
    });
    listen('dragleave', (event) => setHovering(event.relatedTarget !== null));
    listen('drop', (event) => {
      setHovering(false);
      if (event.defaultPrevented) return;
      event.preventDefault();
      take([...(event.dataTransfer?.files ?? [])]);
    });
    return () => listening.abort();
  }, [enabled]);

  return enabled && hovering;
}
