import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { namedIcons } from '../../scripts/iconNames.js';
import { builtInFonts, exportForPhones, runExpo } from '../support/expo.js';

test('both phone bundles compile, with the real adapters and nothing of dev/', () => {
  const { bundles } = exportForPhones(['android', 'ios']);
  assert.equal(bundles.length, 2);
  for (const { path, sources } of bundles) {
    assert.ok(
      sources.some((source) => source.endsWith('/src/device/zip.js')),
      path,
    );
    assert.deepEqual(
      sources.filter((source) =>
        /^\/?(dev|test)\/|fflate|idb-keyval/.test(source.replace(process.cwd(), '')),
      ),
      [],
    );
  }
});

test('every font is built in, and the icon font has every icon that the app names', () => {
  const fonts = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));
  assert.deepEqual(
    builtInFonts(),
    fonts.map((name) => `./assets/fonts/${name}`),
  );
  const glyphs = JSON.parse(readFileSync('assets/fonts/glyphs.json'));
  const missing = Object.keys(namedIcons()).filter((name) => !glyphs[name]);
  assert.deepEqual(missing, [], `Run npm run icon-font, to add ${missing}`);
});

test('the app asks for these permissions and no others', () => {
  const { android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal
    .modResults;
  const { application, 'uses-permission': own } = android.manifest.manifest;
  const blocked = own
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  // A build merges in each library's own manifest.
  const fromLibraries = Object.keys(JSON.parse(readFileSync('package-lock.json')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) =>
      [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
        ([, name]) => name,
      ),
    );
  const asked = new Set(
    [...own.map(({ $ }) => $['android:name']), ...fromLibraries].filter(
      (name) => !blocked.includes(name),
    ),
  );

  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(application[0].$['android:allowBackup'], 'false');
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      // The development client adds this one, and takes it out of release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
});
