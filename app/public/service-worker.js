// Lets the web build open with no signal, and answers a tap on its notification.
// The build puts `BUILD`, its name and its files, above this text, so a new build is a new worker, which replaces the old one's copy.
/* global BUILD, self, caches */
const PAGE = 'index.html';
const PATIENCE_MS = 3000;

const saved = request => caches.match(request, { cacheName: BUILD.name, ignoreVary: true });

// The server's page comes first, so that a new build is used on the very next load.
async function page(request) {
  const fresh = fetch(request);
  const tooSlow = new Promise(resolve => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, tooSlow]).catch(() => undefined);
  return response && response.status < 500 ? response : ((await saved(PAGE)) ?? fresh);
}

// Otherwise each call to the server first waits for this worker to wake. Not every browser has such routes.
const ROUTES = [
  { condition: { urlPattern: '/app/*' }, source: 'fetch-event' },
  { condition: { urlPattern: '/*' }, source: 'network' },
];

self.addEventListener('install', event => {
  event.addRoutes?.(ROUTES);
  event.waitUntil(
    caches
      .open(BUILD.name)
      .then(cache => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting())
  );
});

self.addEventListener('activate', event => {
  const dropOlder = names => Promise.all(names.filter(name => name !== BUILD.name).map(name => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOlder)
      .then(() => self.clients.claim())
  );
});

self.addEventListener('fetch', event => {
  const { request } = event;
  if (!request.url.startsWith(self.registration.scope)) return;
  event.respondWith(request.mode === 'navigate' ? page(request) : saved(request).then(response => response ?? fetch(request)));
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  const bringBack = ([tab]) => tab?.focus() ?? self.clients.openWindow('orders');
  event.waitUntil(self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(bringBack));
});
