import { CONFIRM_PATH } from '@dealbook/domain/sending/link-path';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build: every file of this release, and a hash of their contents. */
declare const RELEASE: { id: string; files: string[] };

const CACHE_PREFIX = 'release-';
const CACHE = CACHE_PREFIX + RELEASE.id;
const APP_PAGE = '/';
/** On a weak signal, a page that takes longer than this opens from the cache. */
const PAGE_PATIENCE_MS = 3000;

async function keepRelease(): Promise<void> {
  const cache = await caches.open(CACHE);
  const paths = [APP_PAGE, ...RELEASE.files];
  await cache.addAll(paths.map((path) => new Request(path, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOlderReleases(): Promise<void> {
  const older = (await caches.keys()).filter(
    (key) => key.startsWith(CACHE_PREFIX) && key !== CACHE,
  );
  await Promise.all(older.map((key) => caches.delete(key)));
  await self.clients.claim();
}

function kept(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: CACHE, ignoreVary: true });
}

/** The network comes first, so that a reload brings a new release and the server's own pages. */
async function page(request: Request): Promise<Response> {
  const fresh = fetch(request);
  // A page with a query may be a step of signing in, which the cached app cannot stand in for.
  const patience = new Promise<null>((resolve) => {
    if (new URL(request.url).search === '') setTimeout(resolve, PAGE_PATIENCE_MS, null);
  });
  const response = await Promise.race([fresh.catch(() => null), patience]);
  if (response && response.status < 500) return response;
  return (await kept(APP_PAGE)) ?? fresh;
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  // A confirmation page is the server's alone, however slowly it comes.
  if (pathname.startsWith(CONFIRM_PATH)) return;
  if (request.mode === 'navigate') {
    event.respondWith(page(request));
  } else if (RELEASE.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});
