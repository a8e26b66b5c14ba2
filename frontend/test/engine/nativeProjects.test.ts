// Generates the iOS and Android projects, which needs no SDK, and reads what they would build.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FRONTEND, programOf } from '../../../scripts/lib/run.js';

const require = createRequire(import.meta.url);
let app: string;
const read = (file: string) => fs.readFileSync(path.join(app, file), 'utf8');

beforeAll(async () => {
  // Inside the checkout, from where the copy finds the installed packages.
  fs.mkdirSync(path.join(FRONTEND, '.expo'), { recursive: true });
  app = fs.mkdtempSync(path.join(FRONTEND, '.expo', 'projects-'));
  for (const part of ['app.config.ts', 'package.json', 'assets', 'constants', 'scripts']) {
    fs.cpSync(path.join(FRONTEND, part), path.join(app, part), { recursive: true });
  }
  await promisify(execFile)(process.execPath, [programOf('expo'), 'prebuild', '--no-install'], {
    cwd: app,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1', CI: '1' },
  });
});
afterAll(() => fs.rmSync(app, { recursive: true, force: true }));

test('Android takes no backup, microphone or overlay permission, and no plain HTTP', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toMatch(/RECORD_AUDIO" tools:node="remove"/);
  expect(manifest).toMatch(/SYSTEM_ALERT_WINDOW" tools:node="remove"/);
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
});

// Expo generates no iOS project on Windows.
const onIos = test.skipIf(process.platform === 'win32');

onIos('iOS explains each permission in both languages, and asks for no other', () => {
  const plist = read('ios/ArtInventory/Info.plist');
  const asked = plist.match(/NS\w+UsageDescription/g)!.sort();
  expect(asked).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(plist).toContain('The camera photographs the objects that you catalogue.');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  const french = read('ios/ArtInventory/Supporting/fr.lproj/InfoPlist.strings');
  for (const key of asked) expect(french).toContain(key);
});

onIos('iOS keeps records and photos out of iCloud', () => {
  expect(read('ios/ArtInventory/AppDelegate.swift')).toMatch(
    /isExcludedFromBackup = true[^]*return super\.application/,
  );
});

test("the generated module list leaves out the date picker's missing provider", () => {
  const { generateRCTModuleProviders } = require(
    path.join(
      path.dirname(require.resolve('react-native/package.json')),
      'scripts/codegen/generate-artifacts-executor/generateRCTModuleProviders.js',
    ),
  );
  const manifest = require.resolve('react-native-date-picker/package.json');
  const generatedFrom = (config) => {
    generateRCTModuleProviders(app, {}, [{ config, libraryPath: path.dirname(manifest) }], app);
    return read('RCTModuleProviders.mm');
  };
  const installed = require(manifest).codegenConfig;
  expect(generatedFrom(installed)).not.toContain('RNDatePickerManager');
  const unpatched = { ...installed, ios: { modulesProvider: { RNDatePicker: 'RNDatePickerManager' } } };
  expect(generatedFrom(unpatched)).toContain('RNDatePickerManager');
});
