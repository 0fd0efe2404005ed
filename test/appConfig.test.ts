import { execFileSync } from 'node:child_process';

import german from '@/locales/native/de.json';
import english from '@/locales/native/en.json';

interface ManifestEntry {
  $: Record<string, string>;
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;

const usageDescriptions = Object.fromEntries(
  Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
);

test('iOS asks only for the permissions that have an English text', () => {
  expect(usageDescriptions).toEqual(english.ios);
});

test('each iOS permission has a German text', () => {
  expect(Object.keys(german.ios).sort()).toEqual(Object.keys(usageDescriptions).sort());
});

test('Android asks only for the permissions that the app uses', () => {
  const permissions = (android.manifest.manifest['uses-permission'] as ManifestEntry[])
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ]);
});

test("Android keeps the app's data out of backups", () => {
  const [application]: ManifestEntry[] = android.manifest.manifest.application;

  expect(application?.$['android:allowBackup']).toBe('false');
});
