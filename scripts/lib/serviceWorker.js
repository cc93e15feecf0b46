import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { ATHLETE_ROUTES, ENTRY_ROUTES, TAB_ROUTES } from '../../app/routes.js';

const LARGEST_FILE_BYTES = 20_000_000;

// Only the app's own addresses open the stored page, so the API and /.well-known always reach the server.
const APP_ADDRESSES = Object.values({ ...TAB_ROUTES, ...ATHLETE_ROUTES, ...ENTRY_ROUTES }).map(
  (path) => new RegExp(`^/${path.replace(/:\w+/g, '[^/?]+')}/?(\\?.*)?$`),
);

/** Writes the worker that keeps every file of a web build, so that any screen opens with no connection. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Replaces the default list, which would leave out the font, under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.{map,br,gz}'],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: APP_ADDRESSES,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}
