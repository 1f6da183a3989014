import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A second `--disable-features` switch replaces Playwright's own, so its list is repeated. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];
/** With these, each browser context spends a second of CPU time on the address bar's pop-ups. */
const OMNIBOX_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

export const CHROMIUM_ARGUMENTS = [
  `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...OMNIBOX_FEATURES].join()}`,
  // Neither the browser nor a page can reach another host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

/** Returns the executable named by `CHROMIUM_PATH` or found on `PATH`, or throws a one-line error. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const command of configuredPath ? [configuredPath] : COMMAND_NAMES) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is not an executable file: ${configuredPath}`
      : 'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable',
  );
}
