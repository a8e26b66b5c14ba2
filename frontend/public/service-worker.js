/* global BUILD -- the build writes its version and files above this line */
// Keeps the app itself for a start without a network. Records and photos never pass through here.
const CACHE = `app-${BUILD.version}`;
const PATIENCE_MS = 2500;

const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function dropOlderBuilds() {
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
  await self.clients.claim();
}

/** The server's page when it answers in time, so that an update shows at the next start. */
async function page(request) {
  const fresh = fetch(request);
  const inTime = await Promise.race([
    fresh.catch(() => undefined),
    new Promise((giveUp) => setTimeout(giveUp, PATIENCE_MS)),
  ]);
  if (inTime && inTime.status < 500) return inTime;
  return (await kept('/index.html')) ?? fresh;
}

self.addEventListener('install', (event) => {
  const keepAll = caches.open(CACHE).then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(keepAll.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILD.files.includes(decodeURIComponent(pathname))) {
    event.respondWith(kept(decodeURIComponent(pathname)).then((response) => response ?? fetch(request)));
  }
});
