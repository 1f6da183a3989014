// Adds the web app manifest, the service worker and compressed copies to the exported web build.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import config from '../app.config';

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_PATH_PATTERN = /\.(js|css|ttf)$/;

const manifest = {
  name: config.name,
  start_url: '.',
  display: 'standalone',
  background_color: config.backgroundColor,
  theme_color: config.backgroundColor,
  icons: [192, 512].map((size) => ({
    src: `icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

/** The server sends these copies, instead of compressing 5 MB for each new browser. */
async function writeCompressedCopies(): Promise<void> {
  const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const path of paths.filter((name) => COMPRESSIBLE_PATH_PATTERN.test(name))) {
    const content = await readFile(`${OUTPUT_DIRECTORY}/${path}`);
    await writeFile(`${OUTPUT_DIRECTORY}/${path}.gz`, gzipSync(content, { level: 9 }));
  }
}

async function generateWebAppFiles(): Promise<void> {
  await writeFile(`${OUTPUT_DIRECTORY}/manifest.webmanifest`, JSON.stringify(manifest));
  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
    // Workbox ignores `node_modules` by default, which the exported font paths contain.
    globIgnores: [],
    swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
    importScripts: ['notification-click.js'],
    navigateFallback: 'index.html',
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Service worker is incomplete: ${warnings.join('; ')}`);
  await writeCompressedCopies();
}

void generateWebAppFiles();
