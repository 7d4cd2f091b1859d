import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Launch options for the Chromium that CHROMIUM_PATH names, or else the one on the PATH. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to where it is.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
