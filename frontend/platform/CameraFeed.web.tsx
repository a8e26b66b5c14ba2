/* The browser's camera directly: expo-camera's web side opens it at 640×480, mirrored, and encodes on the main thread. */
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { CameraFeedProps } from './CameraFeed.types';
import { express } from './workers/pool';

const WANTED = { facingMode: 'environment', width: { ideal: 2048 }, height: { ideal: 1536 } };
const MOST_ZOOM = 4;

/** Chrome on Android has these; TypeScript's DOM types do not. */
function abilitiesOf(track: MediaStreamTrack): { torch?: boolean; zoom?: { min: number; max: number } } {
  return (track.getCapabilities?.() ?? {}) as object;
}

export function CameraFeed({ ref, torch, zoom, onState }: CameraFeedProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    let wanted = true;
    let opened: MediaStreamTrack | undefined;
    async function open() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: WANTED });
      [opened] = stream.getVideoTracks();
      if (!wanted || !opened || !video.current) return opened?.stop();
      opened.onended = () => onState({ is: 'missing' });
      video.current.srcObject = stream;
      await video.current.play();
      const abilities = abilitiesOf(opened);
      setTrack(opened);
      onState({ is: 'ready', hasFlash: false, hasTorch: !!abilities.torch, hasZoom: !!abilities.zoom });
    }
    open().catch(
      (error: Error) => wanted && onState({ is: error.name === 'NotAllowedError' ? 'denied' : 'missing' }),
    );
    return () => {
      wanted = false;
      opened?.stop();
    };
  }, [onState]);

  useEffect(() => {
    if (!track) return;
    const abilities = abilitiesOf(track);
    const settings = {
      ...(abilities.torch && { torch }),
      ...(abilities.zoom && {
        zoom: Math.min(abilities.zoom.max, Math.max(1, abilities.zoom.min) * MOST_ZOOM ** zoom),
      }),
    };
    // A lens that refuses keeps its picture, which the viewfinder shows.
    if (Object.keys(settings).length > 0)
      track.applyConstraints({ advanced: [settings as MediaTrackConstraintSet] }).catch(() => undefined);
  }, [track, torch, zoom]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      if (!video.current) throw new Error('The camera is not running.');
      // A VideoFrame is a reference to the picture, where a bitmap is a conversion of it on this thread.
      const frame =
        'VideoFrame' in window ? new VideoFrame(video.current) : await createImageBitmap(video.current);
      return express.call<Blob>({ task: 'store', frame }, [frame]);
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
