import { useEffect, useId } from 'react';
import { appStore } from '@/store/appStore';
import { noticeActions } from '@/store/noticesSlice';
import { useIsOnScreen } from './useIsOnScreen';

/** Keeps toasts at least `height` above the foot of the window while this screen shows. */
export function useToastFloor(height: number): void {
  const id = useId();
  const onScreen = useIsOnScreen();
  useEffect(() => {
    if (!onScreen || !height) return;
    appStore.dispatch(noticeActions.floorRaised({ id, height }));
    return () => void appStore.dispatch(noticeActions.floorRemoved(id));
  }, [id, height, onScreen]);
}
