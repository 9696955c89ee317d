import path from 'node:path';

// Workbox copies these functions into the worker as text, so they can use nothing around them.
const GIVE_UP_ON_SERVER = {
  requestWillFetch: ({ request }) => new Request(request, { signal: AbortSignal.timeout(3000) }),
  // A proxy answers so while the server restarts.
  fetchDidSucceed: ({ response }) =>
    response.status < 500 ? response : Promise.reject(new Error(response.statusText)),
};

/**
 * Writes the worker that lets the web app start offline. It stores the files listed here and nothing
 * else: no answer of the API, no photo and no address that someone opened.
 */
export async function writeServiceWorker(folder) {
  // An installed package has this folder but not the development dependencies.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '_expo/**/*.{js,css}', 'assets/**/*.ttf'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These are named by their content, so the browser's own cache can supply them.
    dontCacheBustURLsMatching: /^(assets|_expo)\//,
    // Pages come from the server whenever it answers, so a release is picked up at the next visit.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.destination === 'document',
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          plugins: [GIVE_UP_ON_SERVER],
        },
      },
    ],
    // A new worker takes over only once it holds every file of its release.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
