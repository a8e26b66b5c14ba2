import type { Host } from './host';

const LOCK = 'art-inventory-storage';
const tabs = new BroadcastChannel(LOCK);
let claim: Promise<void> | undefined;

async function holdLock(onWaiting: () => void): Promise<void> {
  // After a reload the lock of the page before takes a moment to go.
  const waiting = setTimeout(onWaiting, 500);
  await new Promise<void>((held, failed) => {
    navigator.locks.request(LOCK, () => new Promise(() => held())).catch(failed);
  }).finally(() => clearTimeout(waiting));
  // Only unloading closes the database's files, and it frees the lock with them.
  tabs.onmessage = () => location.reload();
}

// Pasting a second invitation link changes only the fragment, which the router does not follow.
addEventListener('hashchange', ({ newURL }) => {
  if (!newURL.includes('#code=')) return;
  history.replaceState(null, '', newURL);
  location.reload();
});

export const host: Host = {
  isBrowser: true,
  // A built web app is served by its own server; only Expo's development server is apart from it.
  defaultServerUrl: (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin,
  claimStorage: (onWaiting) => (claim ??= holdLock(onWaiting)),
  takeOver: () => tabs.postMessage('leave'),
  keepForOffline() {
    // Either may be refused, as in a private window; the app then still works while it is open.
    navigator.storage.persist().catch(() => undefined);
    if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  },
  declareLanguage(locale) {
    document.documentElement.lang = locale;
  },
  restart: () => location.reload(),
};
