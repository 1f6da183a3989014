import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

const outputDirectory = `${import.meta.dirname}/dist`;
// es-toolkit has a module per function, and loading them would be most of a worker's start-up.
const externalPackages = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@centrespot/') && name !== 'es-toolkit',
);

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/production-server.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: externalPackages,
  logLevel: 'error',
});
