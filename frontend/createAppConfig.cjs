const { version } = require('./package.json');

const LIGHT_CANVAS_COLOR = '#FFFFFF';
const DARK_CANVAS_COLOR = '#0F0F23';

const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.VIBRATE',
];

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's project template, expo-file-system and expo-image.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From NetInfo, which needs it only for Wi-Fi details.
  'android.permission.ACCESS_WIFI_STATE',
  // From androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/**
 * Returns the Expo configuration of one app variant. Two variants install side by side when they
 * differ in `applicationId` and `scheme`. `assetDirectory` is relative to the variant's project root.
 */
module.exports = function createAppConfig({ name, scheme, applicationId, assetDirectory }) {
  const extensionName = `Save to ${name}`;
  return {
    name,
    slug: scheme,
    scheme,
    version,
    platforms: ['android', 'ios'],
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
    },
    android: {
      package: applicationId,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
      },
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 96,
          backgroundColor: LIGHT_CANVAS_COLOR,
          dark: { image: `${assetDirectory}/splash-icon.png`, backgroundColor: DARK_CANVAS_COLOR },
        },
      ],
      [
        'expo-share-intent',
        {
          // The native module treats every other text/* type as a file.
          androidIntentFilters: ['text/plain'],
          // No WebPage rule: with it Safari delivers document.baseURI, which a <base> tag changes.
          iosActivationRules: {
            NSExtensionActivationSupportsText: true,
            NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          },
          // Also names the Xcode target. The plugin skips the extension if it equals the app's name.
          iosShareExtensionName: extensionName,
        },
      ],
      require.resolve('./config-plugins/withAndroidShareDelivery.cjs'),
      [require.resolve('./config-plugins/withIosLinkPriority.cjs'), { extensionName }],
      // Android names a font by its file and iOS by its PostScript name, so the two must match.
      ['expo-font', { fonts: [`${assetDirectory}/fonts`] }],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
  };
};
