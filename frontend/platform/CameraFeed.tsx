import { Camera, CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import type { CameraFeedProps } from './CameraFeed.types';

/** expo-camera's zoom is an exponent of the lens's maximum on iOS (over 100×), and a share of it on Android (about 10×). */
const lensZoom = (zoom: number) => (Platform.OS === 'ios' ? zoom * 0.3 : zoom && 0.1 + zoom * 0.35);

export function CameraFeed({ ref, flash, torch, zoom, onState }: CameraFeedProps) {
  const view = useRef<CameraView>(null);
  const [granted, setGranted] = useState(false);

  useEffect(() => {
    let wanted = true;
    const follow = (permission: { granted: boolean; status: string }) => {
      if (!wanted) return;
      setGranted(permission.granted);
      if (permission.status === 'denied') onState({ is: 'denied' });
    };
    const fail = () => wanted && onState({ is: 'missing' });
    Camera.requestCameraPermissionsAsync().then(follow, fail);
    // The person may be coming back from Settings.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') Camera.getCameraPermissionsAsync().then(follow, fail);
    });
    return () => {
      wanted = false;
      returning.remove();
    };
  }, [onState]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      if (!view.current) throw new Error('The camera is not running.');
      // Turning the pixels upright is left to the reduction, which runs in the background.
      return (await view.current.takePictureAsync({ quality: 0.95, skipProcessing: true })).uri;
    },
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={flash}
      enableTorch={torch}
      zoom={lensZoom(zoom)}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onState({ is: 'ready', hasFlash: true, hasTorch: true, hasZoom: true })}
      onMountError={() => onState({ is: 'missing' })}
    />
  );
}
