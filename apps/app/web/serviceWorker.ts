// Keeps the app's own files, so that it opens offline. It never sees user data.
declare const self: ServiceWorkerGlobalScope;
declare const BUILD: { id: string; files: string[] };

const PAGE_TIMEOUT_MS = 3000;

self.addEventListener("install", (event) => {
  event.waitUntil(
    caches
      .open(BUILD.id)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener("activate", (event) => {
  event.waitUntil(
    caches
      .keys()
      .then((ids) =>
        Promise.all(
          ids.filter((id) => id !== BUILD.id).map((id) => caches.delete(id)),
        ),
      )
      .then(() => self.clients.claim()),
  );
});

async function kept(path: string): Promise<Response> {
  return (await caches.match(path, { ignoreVary: true })) ?? fetch(path);
}

// Every route is the same page, so the server is not told which one was opened.
async function page(): Promise<Response> {
  const signal = AbortSignal.timeout(PAGE_TIMEOUT_MS);
  const fresh = await fetch("/index.html", { signal }).catch(() => null);
  return fresh?.ok ? fresh : kept("/index.html");
}

self.addEventListener("fetch", (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname === "/health") return;
  if (BUILD.files.includes(pathname) && pathname !== "/index.html")
    event.respondWith(kept(pathname));
  else if (event.request.mode === "navigate") event.respondWith(page());
});

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: "window" }).then(([tab]) => tab?.focus()),
  );
});

export {};
