import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

const outputDirectory = `${import.meta.dirname}/dist`;
const npmPackages = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@centrespot/'),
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
  external: npmPackages,
  logLevel: 'error',
});
