import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const runExpo = (...args) =>
  execFileSync(process.execPath, [CLI, ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

export const builtInFonts = () =>
  JSON.parse(readFileSync('app.json')).expo.plugins.find(([name]) => name === 'expo-font')[1].fonts;

/** Compiles the release bundles. Gives their size with assets and fonts, and the source files in each. */
export function exportForPhones(platforms) {
  const folder = mkdtempSync(join(tmpdir(), 'sahul-export-'));
  runExpo(
    'export',
    '--source-maps',
    '--output-dir',
    folder,
    ...platforms.flatMap((name) => ['--platform', name]),
  );
  const files = readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());
  const isMap = (path) => path.endsWith('.map');
  const exported = {
    bytes: [...files, ...builtInFonts()]
      .filter((path) => !isMap(path))
      .reduce((total, path) => total + statSync(path).size, 0),
    bundles: files
      .filter(isMap)
      .map((path) => ({ path, sources: JSON.parse(readFileSync(path, 'utf8')).sources })),
  };
  rmSync(folder, { recursive: true });
  return exported;
}
