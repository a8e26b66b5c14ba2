import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { CameraFeed } from '@/platform/CameraFeed';
import type { CameraHandle, CameraState, Flash } from '@/platform/CameraFeed.types';
import { CameraRefusal } from './CameraRefusal';

const ZOOM_STEPS = 3;

interface ViewfinderProps {
  camera: Ref<CameraHandle>;
  state: CameraState;
  onState: (state: CameraState) => void;
  flash: Flash;
  shooting: boolean;
  /** Lies over the foot of the picture. */
  children: ReactNode;
}

export function Viewfinder({ camera, state, onState, flash, shooting, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const onScreen = useIsOnScreen();
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(0);
  useEffect(() => () => onState({ is: 'starting' }), [onState, onScreen, attempt]);

  const step = Math.round(zoom * (ZOOM_STEPS - 1));
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          setZoom((before) => Math.min(1, Math.max(0, before + Math.log2(scaleChange) / 2))),
        ),
    [],
  );

  return (
    <View
      className={`-mb-7 flex-1 overflow-hidden pb-7 ${state.is === 'denied' || state.is === 'missing' ? 'bg-section' : 'bg-ink'}`}
    >
      <GestureDetector gesture={pinch}>
        <View collapsable={false} className={`absolute inset-0 ${shooting ? 'opacity-70' : 'opacity-100'}`}>
          {onScreen && <CameraFeed key={attempt} ref={camera} {...{ flash, torch, zoom, onState }} />}
        </View>
      </GestureDetector>
      {state.is === 'denied' || state.is === 'missing' ? (
        <CameraRefusal cause={state.is} onRetry={() => setAttempt(attempt + 1)} />
      ) : (
        <View pointerEvents="box-none" className="flex-1 items-end gap-2 p-3">
          {state.is === 'ready' && state.hasTorch && (
            <IconButton
              role="switch"
              aria-checked={torch}
              icon={torch ? Flashlight : FlashlightOff}
              tone={torch ? 'green' : 'page'}
              label={t('camera.torch')}
              onPress={() => setTorch(!torch)}
              className={torch ? 'bg-gold' : 'bg-scrim'}
            />
          )}
          {state.is === 'ready' && state.hasZoom && (
            <IconButton
              icon={ZoomIn}
              tone={zoom > 0 ? 'green' : 'page'}
              label={t('camera.zoom', { step: step + 1, steps: ZOOM_STEPS })}
              onPress={() => setZoom(((step + 1) % ZOOM_STEPS) / (ZOOM_STEPS - 1))}
              className={zoom > 0 ? 'bg-gold' : 'bg-scrim'}
            />
          )}
        </View>
      )}
      <View pointerEvents="box-none" className="w-full max-w-form self-center px-3 pb-2">
        {children}
      </View>
    </View>
  );
}
