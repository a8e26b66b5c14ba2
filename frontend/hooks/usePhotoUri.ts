import type { PhotoSize } from '@art-inventory/core';
import { useEffect, useState } from 'react';
import type { ShownFile } from '@/platform/photoShelf.types';
import type { SignedInWorkspace } from '@/store/workspace';
import { useAppState } from './useAppState';
import { useWorkspace } from './useWorkspace';

/** A sync writes many times in a row, and each missing photo would ask after each write. */
const RETRY_GAP_MS = 1500;

/** Asks for a missing file now, and again after each write, which may bring word that the server has it. */
function seek({ store, downloads, intake }: SignedInWorkspace, photoId: string, size: PhotoSize): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  const ask = () => {
    retry = undefined;
    void downloads.ensure(photoId, size);
  };
  ask();
  const stops = [intake.prefer(photoId), store.subscribe(() => (retry ??= setTimeout(ask, RETRY_GAP_MS)))];
  return () => {
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}

/** The address of a photo's file once it is on the shelf. The thumbnail stands in for a missing full size. */
export function usePhotoUri(photoId: string | null | undefined, size: PhotoSize): string | undefined {
  const workspace = useWorkspace();
  const { shelf } = workspace;
  const online = useAppState((state) => state.sync.online);
  const [found, setFound] = useState<{ photoId: string; size: PhotoSize; uri?: string; isWhole: boolean }>();

  useEffect(() => {
    if (!photoId) return;
    const opened: ShownFile[] = [];
    let wanted = true;
    let isWhole = false;
    const look = async () => {
      if (isWhole) return;
      const exact = await shelf.show(photoId, size);
      const file = exact ?? (size === 'full' ? await shelf.show(photoId, 'thumbnail') : undefined);
      if (!wanted || isWhole) return file?.release();
      if (file) opened.push(file);
      isWhole = !!exact;
      setFound({ photoId, size, uri: file?.uri, isWhole });
    };
    // A shelf that cannot be read leaves the placeholder, like a missing file.
    const tryLook = () => void look().catch(() => undefined);
    const unwatch = shelf.watch(photoId, tryLook);
    tryLook();
    return () => {
      wanted = false;
      unwatch();
      for (const file of opened) file.release();
      setFound(undefined);
    };
  }, [shelf, photoId, size]);

  const current = found?.photoId === photoId && found?.size === size ? found : undefined;
  const isMissing = current?.isWhole === false;
  useEffect(
    () => (isMissing && photoId ? seek(workspace, photoId, size) : undefined),
    [workspace, photoId, size, isMissing, online],
  );

  return current?.uri;
}
