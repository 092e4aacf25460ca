/* global caches, self */
// Part of the service worker. A new release takes over at once, and Workbox then drops the old one's files, as the server
// already has. A page that is still open on the old one may yet ask for its on-demand chunks, so they are set aside here.

const PREFIX = 'earlier-release-';
const RELEASES_KEPT = 3;

async function setChunksAside() {
  const names = await caches.keys();
  const precacheName = names.find((name) => name.startsWith('workbox-precache'));
  if (!self.registration.active || !precacheName) return;
  const precache = await caches.open(precacheName);
  const release = new URL((await precache.keys('/index.html', { ignoreSearch: true }))[0].url).search;
  const aside = await caches.open(PREFIX + release);
  for (const request of await precache.keys()) {
    if (new URL(request.url).pathname.startsWith('/_expo/')) await aside.put(request, await precache.match(request));
  }
  const earlier = (await caches.keys()).filter((name) => name.startsWith(PREFIX));
  await Promise.all(earlier.slice(0, -RELEASES_KEPT).map((name) => caches.delete(name)));
}

// On a full disk the new release matters more than the old one's chunks.
self.addEventListener('install', (event) => event.waitUntil(setChunksAside().catch(console.warn)));
