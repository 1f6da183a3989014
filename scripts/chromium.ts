import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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
