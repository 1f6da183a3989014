// Adds the web app manifest and the service worker to the exported web build.
import { writeFile } from 'node:fs/promises';
import { generateSW } from 'workbox-build';
import config from '../app.config';

const OUTPUT_DIRECTORY = 'dist/web';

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
}

void generateWebAppFiles();
