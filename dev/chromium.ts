import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that tests, benchmarks and scripts drive: CHROMIUM_PATH, or the first on PATH. */
export function chromiumPath(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!found) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

/** Keeps Chromium from calling home while it works for us. */
export const launchOptions = () => ({
  executablePath: chromiumPath(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
  ],
});
