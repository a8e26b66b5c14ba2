/** Listeners by photo, so that one arriving file wakes only the views that show it. */
export function createArrivals() {
  const listeners = new Map<string, Set<() => void>>();
  return {
    watch(photoId: string, listener: () => void) {
      const ofPhoto = listeners.get(photoId) ?? new Set();
      listeners.set(photoId, ofPhoto.add(listener));
      return () => {
        if (ofPhoto.delete(listener) && ofPhoto.size === 0) listeners.delete(photoId);
      };
    },
    announce(photoId: string) {
      for (const listener of [...(listeners.get(photoId) ?? [])]) listener();
    },
  };
}
