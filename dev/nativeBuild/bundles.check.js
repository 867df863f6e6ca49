import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpo } from './runExpo.js';

const MAX_BUNDLE_BYTES = 5_000_000;
const HEALTH_LIBRARIES_BY_PLATFORM = {
  android: 'react-native-health-connect',
  ios: '@kingstinct/react-native-healthkit',
};
// The Hermes compiler has no build for Arm Linux.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/** Exports the production entry, and returns its bundle's size and its modules' paths from the root. */
function exportBundle(platform, outputDirectory) {
  const flags = HAS_HERMES_COMPILER ? ['--source-maps'] : ['--source-maps', '--no-bytecode'];
  runExpo(['export', ...flags, '--platform', platform, '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  });
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  return {
    byteCount: statSync(bundlePath).size,
    modulePaths: JSON.parse(readFileSync(`${bundlePath}.map`)).sources,
  };
}

for (const [platform, healthLibrary] of Object.entries(HEALTH_LIBRARIES_BY_PLATFORM)) {
  describe(`the ${platform} bundle`, () => {
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
    let bundle;

    before(() => {
      bundle = exportBundle(platform, outputDirectory);
    });

    after(() => rmSync(outputDirectory, { recursive: true, force: true }));

    test('holds the app', () => {
      assert.ok(bundle.modulePaths.includes('/app/App.jsx'));
    });

    test('holds no dev/ or server/ module', () => {
      const forbiddenPaths = bundle.modulePaths.filter((modulePath) =>
        /^\/(dev|server)\//.test(modulePath),
      );

      assert.deepEqual(forbiddenPaths, []);
    });

    test(`holds ${healthLibrary} and no other health library`, () => {
      const bundledLibraries = Object.values(HEALTH_LIBRARIES_BY_PLATFORM).filter((library) =>
        bundle.modulePaths.some((modulePath) => modulePath.includes(`/node_modules/${library}/`)),
      );

      assert.deepEqual(bundledLibraries, [healthLibrary]);
    });

    test('is under 5 MB', (context) => {
      context.diagnostic(`${platform}: ${bundle.byteCount} bytes`);

      assert.ok(bundle.byteCount < MAX_BUNDLE_BYTES);
    });
  });
}
