import { execFileSync, spawnSync } from 'node:child_process';

import german from '@/locales/native/de.json';
import english from '@/locales/native/en.json';

interface ManifestEntry {
  $: Record<string, string>;
}

const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: expoEnvironment,
});
const { ios, android } = JSON.parse(output)._internal.modResults;

const manifestPermissions: ManifestEntry[] = android.manifest.manifest['uses-permission'];

// A build phase of expo-dev-client removes it from release builds.
const DEVELOPMENT_CLIENT_KEY = 'NSLocalNetworkUsageDescription';
const usageDescriptions = Object.fromEntries(
  Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_CLIENT_KEY,
  ),
);

test('iOS asks only for the permissions that have an English text', () => {
  expect(usageDescriptions).toEqual(english.ios);
});

test('each iOS permission has a German text', () => {
  expect(Object.keys(german.ios).sort()).toEqual(Object.keys(usageDescriptions).sort());
});

test('Android asks only for the permissions that the app uses', () => {
  const permissions = manifestPermissions
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android keeps the app's data out of backups", () => {
  const [application]: ManifestEntry[] = android.manifest.manifest.application;

  expect(application?.$['android:allowBackup']).toBe('false');
});

test('Android asks for storage access only up to version 9', () => {
  const permission = manifestPermissions.find(({ $ }) =>
    $['android:name']?.endsWith('WRITE_EXTERNAL_STORAGE'),
  );

  expect(permission?.$['android:maxSdkVersion']).toBe('28');
});

test("Android's key-value storage holds 64 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('a release bundle is refused for an API address without HTTPS', () => {
  const { status, stderr } = spawnSync('npx', ['expo', 'export', '--platform', 'ios'], {
    encoding: 'utf8',
    env: {
      ...expoEnvironment,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'http://api.example.com',
    },
  });

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must start with https://');
});
