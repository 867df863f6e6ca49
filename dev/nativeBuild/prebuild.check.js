import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpo } from './runExpo.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Fourfold/Info.plist';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fourfold-prebuild-'));

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json')));
  return Object.keys(packages)
    .map((packagePath) =>
      path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Merges as Gradle does: the app's permissions and its npm libraries', less the blocked ones. */
function listMergedPermissions() {
  const appManifest = readOutputFile(MANIFEST_PATH);
  const blockedNames = listCaptures(appManifest, /android:name="([^"]+)"[^>]*tools:node="remove"/g);
  const declaredNames = [appManifest, ...readLibraryManifests()].flatMap((manifest) =>
    listCaptures(manifest, /<uses-permission[^>]*android:name="([^"]+)"/g),
  );
  return [...new Set(declaredNames)].filter((name) => !blockedNames.includes(name)).sort();
}

describe('the output of expo prebuild', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(outputDirectory, 'node_modules'),
    );
    runExpo(['prebuild', '--no-install', outputDirectory]);
  });

  after(() => rmSync(outputDirectory, { recursive: true }));

  test('Android requests only the permissions that the app uses', () => {
    assert.deepEqual(listMergedPermissions(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.health.READ_BLOOD_GLUCOSE',
      'android.permission.health.READ_BLOOD_PRESSURE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_WEIGHT',
    ]);
  });

  test('Android backups are off', () => {
    assert.match(readOutputFile(MANIFEST_PATH), /android:allowBackup="false"/);
  });

  test("Android's minimum SDK is 26, as Health Connect requires", () => {
    assert.match(readOutputFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  });

  test("Android handles Health Connect's permission rationale intents", () => {
    assert.match(readOutputFile(MANIFEST_PATH), /ACTION_SHOW_PERMISSIONS_RATIONALE/);
    assert.match(readOutputFile(MANIFEST_PATH), /action\.VIEW_PERMISSION_USAGE/);
  });

  test('HealthKit is the only iOS entitlement', () => {
    const entitlements = readOutputFile('ios/Fourfold/Fourfold.entitlements');

    assert.deepEqual(listCaptures(entitlements, /<key>(.+)<\/key>/g), [
      'com.apple.developer.healthkit',
    ]);
  });

  test('iOS has no unused usage description', () => {
    assert.deepEqual(
      listCaptures(readOutputFile(INFO_PLIST_PATH), /<key>(\w+UsageDescription)</g),
      [
        'NSHealthShareUsageDescription',
        // App Store validation requires it of an app that only reads, too.
        'NSHealthUpdateUsageDescription',
        // expo-dev-client adds it, with a build phase that removes it from release builds.
        'NSLocalNetworkUsageDescription',
      ],
    );
  });

  test('iOS says what the app reads from HealthKit', () => {
    assert.match(readOutputFile(INFO_PLIST_PATH), /Fourfold reads your steps and exercise minutes/);
  });

  test('processing is the only iOS background mode', () => {
    assert.match(
      readOutputFile(INFO_PLIST_PATH),
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/,
    );
  });

  test('iOS permits the identifier of the background task', () => {
    assert.match(readOutputFile(INFO_PLIST_PATH), /com\.expo\.modules\.backgroundtask\.processing/);
  });
});
