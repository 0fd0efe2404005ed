// Exports the iOS and Android bundles and fails unless they hold only production code.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const API_URL = 'https://api.example.com';
const PLATFORMS = ['ios', 'android'];

// String literals of lib/adapters/device/tokenStore.ts and dev/adapters/deviceState.ts.
const DEVICE_ADAPTER_MARKER = 'dreiwochen.session-token';
const STAND_IN_MARKER = 'dreiwochen-preview-device';

const DEVELOPMENT_SOURCE = /^\/(dev|e2e|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Expo ships the Hermes compiler for Linux only as an x64 binary.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const bytecodeArguments = hasCompiler ? [] : ['--no-bytecode'];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      // Metro's cache can hold the API address of an earlier export.
      '--clear',
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...platformArguments,
      ...bytecodeArguments,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const bundle = readFileSync(path.join(directory, bundleName));
  const { sources } = JSON.parse(readFileSync(path.join(directory, `${bundleName}.map`), 'utf8'));

  assert(bundle.includes(DEVICE_ADAPTER_MARKER), `${platform}: the device adapters are missing`);
  assert(bundle.includes(API_URL), `${platform}: the API address is missing`);
  assert(!bundle.includes(STAND_IN_MARKER), `${platform}: the bundle holds a stand-in`);
  assert(
    sources.includes('/AppRoot.tsx'),
    `${platform}: source paths are not relative to the root`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: ${bundle.length} bytes, ${sources.length} sources, no development code`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
