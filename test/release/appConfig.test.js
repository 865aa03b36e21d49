import { PAGE_BASE_URL } from '@tuckreel/frontend/services/playback/buildPlayerPage.js';

import { readLibraryPermissions } from './readLibraryPermissions.js';
import { runExpo } from './runExpo.js';

let releaseConfig;
let devConfig;

beforeAll(async () => {
  [releaseConfig, devConfig] = await Promise.all(['frontend', 'dev'].map(introspectConfig));
});

/** Returns the workspace's Expo configuration after every config plugin has run. */
async function introspectConfig(workspace) {
  return JSON.parse(await runExpo(workspace, ['config', '--type', 'introspect', '--json']));
}

const getAndroidManifest = (config) => config._internal.modResults.android.manifest.manifest;
const getMainActivity = (config) => getAndroidManifest(config).application[0].activity[0];
const getAndroidName = (element) => element.$['android:name'];
const getShareOptions = (config) =>
  config.plugins.find((plugin) => plugin[0] === 'expo-share-intent')[1];

describe('the Android release', () => {
  test('receives shared plain text and no other share', () => {
    const shareFilters = getMainActivity(releaseConfig)['intent-filter'].filter(({ action }) =>
      getAndroidName(action[0]).startsWith('android.intent.action.SEND'),
    );

    expect(shareFilters).toMatchObject([
      {
        action: [{ $: { 'android:name': 'android.intent.action.SEND' } }],
        category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
        data: [{ $: { 'android:mimeType': 'text/plain' } }],
      },
    ]);
  });

  test('delivers a share to the running activity', () => {
    expect(getMainActivity(releaseConfig).$['android:launchMode']).toBe('singleTask');
  });

  test('requests only the network and vibration permissions', () => {
    const requestedPermissions = getAndroidManifest(releaseConfig)
      ['uses-permission'].filter((permission) => permission.$['tools:node'] !== 'remove')
      .map(getAndroidName);

    expect(requestedPermissions.sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  // Gradle merges each library's manifest into the app's, which introspection does not show.
  test('requests or removes every permission that a library declares', () => {
    const declaredPermissions =
      getAndroidManifest(releaseConfig)['uses-permission'].map(getAndroidName);
    const libraryPermissions = readLibraryPermissions();

    expect(libraryPermissions).toContain('android.permission.VIBRATE');
    expect(declaredPermissions).toEqual(expect.arrayContaining(libraryPermissions));
  });
});

describe('the iOS release', () => {
  test('receives shared text and URLs', () => {
    expect(getShareOptions(releaseConfig).iosActivationRules).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  test('has the app group through which the share extension passes data', () => {
    const { entitlements, infoPlist } = releaseConfig.ios;

    expect(entitlements).toEqual({
      'com.apple.security.application-groups': [infoPlist.AppGroupIdentifier],
    });
  });

  test('declares no permission prompt', () => {
    const keys = Object.keys(releaseConfig.ios.infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test("registers only the app's own URL schemes", () => {
    expect(releaseConfig.ios.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['tuckreel', releaseConfig.ios.bundleIdentifier] },
    ]);
  });

  test("follows the system's light or dark appearance", () => {
    expect(releaseConfig.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

test('embeds the fonts in the native projects', () => {
  expect(releaseConfig.plugins.map((plugin) => plugin[0])).toContain('expo-font');
});

test('the player page uses the application id as its host', () => {
  expect(new URL(PAGE_BASE_URL).host).toBe(releaseConfig.android.package);
});

test.each([
  ['name', (config) => config.name],
  ['scheme', (config) => config.scheme],
  ['Android package', (config) => config.android.package],
  ['iOS bundle identifier', (config) => config.ios.bundleIdentifier],
  ['iOS app group', (config) => config.ios.infoPlist.AppGroupIdentifier],
])('the development app has its own %s', (_name, getValue) => {
  expect(getValue(devConfig)).not.toBe(getValue(releaseConfig));
});
