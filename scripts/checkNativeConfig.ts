import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempDisposableSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspect, isDeepStrictEqual } from 'node:util';
import plist, { type PlistObject } from '@expo/plist';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { PROJECT_DIRECTORY } from './projectDirectory';
import { reportErrors } from './reportErrors';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Distinguishes an offline store from an empty result.
  'android.permission.INTERNET', // Connects a development build to Metro.
  'android.permission.POST_NOTIFICATIONS', // Shows the daily reminder.
  'android.permission.RECEIVE_BOOT_COMPLETED', // Schedules the reminder again after a reboot.
  'android.permission.VIBRATE', // Plays haptics.
  'com.android.vending.BILLING', // Makes in-app purchases.
];

/** Declared by Maven dependencies of Expo modules, whose manifests are not in node_modules. */
const MAVEN_LIBRARY_PERMISSIONS = [
  'android.permission.WAKE_LOCK', // firebase-messaging
  'com.google.android.c2dm.permission.RECEIVE', // firebase-messaging
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE', // installreferrer
];

interface NativeSetting {
  name: string;
  actual: unknown;
  expected: unknown;
}

/** Prebuild rewrites package.json, so it runs on a copy of its inputs. */
function generateNativeProjects(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'inherit',
  });
}

/** Returns the permissions of a release build, as Gradle's manifest merger computes them. */
async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryManifests = await Promise.all(
    globSync('node_modules/**/android/src/{main,release}/AndroidManifest.xml', {
      cwd: PROJECT_DIRECTORY,
    }).map((filePath) => readAndroidManifestAsync(path.join(PROJECT_DIRECTORY, filePath))),
  );
  const declarations = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const blockedNames = declarations
    .filter((declaration) => declaration['tools:node'] === 'remove')
    .map((declaration) => declaration['android:name']);
  const declaredNames = new Set([
    ...declarations.map((declaration) => declaration['android:name']),
    ...MAVEN_LIBRARY_PERMISSIONS,
  ]);
  return [...declaredNames].filter((name) => !blockedNames.includes(name)).toSorted();
}

async function readAndroidSettings(outputDirectory: string): Promise<NativeSetting[]> {
  const manifest = await readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  return [
    {
      name: 'Android permissions',
      actual: await listMergedPermissions(manifest),
      expected: ALLOWED_PERMISSIONS.toSorted(),
    },
    {
      name: 'Android allowBackup',
      actual: getMainApplicationOrThrow(manifest).$['android:allowBackup'],
      expected: 'true',
    },
    {
      name: 'Android supportsRtl',
      actual: getMainApplicationOrThrow(manifest).$['android:supportsRtl'],
      expected: 'false',
    },
    {
      name: 'Android firebase_messaging_auto_init_enabled',
      actual: getMainApplicationMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled'),
      expected: 'false',
    },
    {
      name: 'Android expo.modules.updates.ENABLED',
      actual: getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED'),
      expected: 'false',
    },
  ];
}

function readPlist(outputDirectory: string, pattern: string): PlistObject {
  const [filePath] = globSync(pattern, { cwd: outputDirectory });
  if (filePath === undefined) {
    throw new Error(`Prebuild generated no file that matches ${pattern}.`);
  }
  return plist.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')) as PlistObject;
}

function readIosSettings(outputDirectory: string): NativeSetting[] {
  const entitlements = readPlist(outputDirectory, 'ios/*/*.entitlements');
  const expoPlist = readPlist(outputDirectory, 'ios/*/Supporting/Expo.plist');
  const privacy = readPlist(outputDirectory, 'ios/*/PrivacyInfo.xcprivacy');
  return [
    { name: 'iOS aps-environment', actual: entitlements['aps-environment'], expected: undefined },
    { name: 'iOS EXUpdatesEnabled', actual: expoPlist.EXUpdatesEnabled, expected: false },
    { name: 'iOS NSPrivacyTracking', actual: privacy.NSPrivacyTracking, expected: false },
    {
      name: 'iOS NSPrivacyTrackingDomains',
      actual: privacy.NSPrivacyTrackingDomains,
      expected: [],
    },
    {
      name: 'iOS NSPrivacyCollectedDataTypes',
      actual: privacy.NSPrivacyCollectedDataTypes,
      expected: [],
    },
  ];
}

async function checkNativeConfig(): Promise<void> {
  using outputDirectory = mkdtempDisposableSync(path.join(tmpdir(), 'native-config-'));
  generateNativeProjects(outputDirectory.path);

  const androidSettings = await readAndroidSettings(outputDirectory.path);
  const errors = [...androidSettings, ...readIosSettings(outputDirectory.path)]
    .filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected))
    .map(
      ({ name, actual, expected }) =>
        `${name} must be ${inspect(expected)}, received ${inspect(actual)}`,
    );
  reportErrors('Native configuration check', errors);
}

void checkNativeConfig();
