import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');
const SERVER_DIRECTORY = join(import.meta.dirname, '../../apps/server');
/** Strings that only `dev/` contains: its fake push token and the domain of its logins. */
const DEV_CONTENT_PATTERN = /dev-push-token|centrespot\.example/;

async function runExpo(commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'expo', '--', ...commandArguments],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, CENTRESPOT_API_URL: 'https://referees.example.org' },
    },
  );
  return stdout;
}

async function readFiles(directory: string, extension: string) {
  const paths = (await readdir(directory, { recursive: true })).filter((path) =>
    path.endsWith(extension),
  );
  expect(paths, `${extension} files in ${directory}`).not.toEqual([]);
  return Promise.all(paths.map((path) => readFile(join(directory, path), 'utf8')));
}

async function listBundledSources(directory: string) {
  const sourceMaps = await readFiles(directory, '.js.map');
  const sources: string[] = sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
  return sources.filter((source) => !source.includes('node_modules'));
}

test('the iOS and Android bundles export with the real services and nothing of dev/', async () => {
  test.setTimeout(20 * 60_000);

  // Bytecode is left out, because the Hermes compiler has no build for Arm Linux.
  await runExpo(
    'export --platform ios --platform android --no-bytecode --no-minify --source-maps --output-dir dist/native'.split(
      ' ',
    ),
  );

  for (const platform of ['ios', 'android']) {
    const sources = await listBundledSources(
      join(MOBILE_DIRECTORY, 'dist/native/_expo/static/js', platform),
    );
    expect(sources).toContainEqual(expect.stringMatching(/platform\/push-gateway\.ts$/));
    expect(sources.filter((source) => /\/(dev|test)\/|\.web\./.test(source))).toEqual([]);
  }
});

test('the web bundle holds nothing of dev/', async () => {
  const scripts = await readFiles(join(MOBILE_DIRECTORY, 'dist/web'), '.js');

  expect(scripts.some((script) => DEV_CONTENT_PATTERN.test(script))).toBe(false);
});

test('the server bundle holds nothing of dev/', async () => {
  const sources = await listBundledSources(join(SERVER_DIRECTORY, 'dist'));

  expect(sources.filter((source) => /\/(dev|test)\//.test(source))).toEqual([]);
});

test.describe('the introspected native configuration', () => {
  const readConfig = async () =>
    JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));

  test("carries the identifiers, the scheme and the server's address", async () => {
    expect(await readConfig()).toMatchObject({
      scheme: 'centrespot',
      ios: { bundleIdentifier: 'org.centrespot.app' },
      android: { package: 'org.centrespot.app' },
      extra: { apiUrl: 'https://referees.example.org' },
    });
  });

  test('gives Android only the permissions in use, and no backup', async () => {
    const { manifest } = (await readConfig())._internal.modResults.android.manifest;

    const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
    const grantedNames = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(grantedNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('gives iOS background processing, and no privacy prompt or push entitlement', async () => {
    const { infoPlist, entitlements } = (await readConfig())._internal.modResults.ios;

    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(entitlements).toEqual({});
  });
});
