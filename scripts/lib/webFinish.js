import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|ico)$/;

// Workbox copies the source of the next two functions into the service worker.

const isNavigation = ({ request }) => request.mode === 'navigate';

/**
 * The server is asked first. A stored page from the last release would go on to load lazy chunks
 * that the new release has just removed.
 */
async function freshOrStoredPage({ request }) {
  const fresh = await fetch(request, { signal: AbortSignal.timeout(1500) }).catch(() => null);
  if (fresh && fresh.status < 500) return fresh;
  return caches.match('/index.html', { ignoreSearch: true });
}

async function addServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox skips node_modules by default, and Expo puts the fonts under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    directoryIndex: null,
    runtimeCaching: [{ urlPattern: isNavigation, handler: freshOrStoredPage }],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** Adds to an export what makes it reopen offline and download quickly. */
export async function finishWebBuild(folder) {
  await addServiceWorker(folder);
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
  await Promise.all(files.map(precompress));
}
