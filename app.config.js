const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const APPLICATION_ID = 'app.myna.tutor';
const BRAND_COLOR = '#5CCBFF';

/** Reminders are local, and Apple grants the push entitlement only to a paid developer team. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // dev/ is a second project root that shares this configuration.
  const resolveAsset = (name) =>
    path.relative(projectRoot, path.join(__dirname, 'app/assets', name));
  const permissionTexts = require('./app/i18n/permissionTexts.json');

  return {
    name: 'Myna',
    slug: 'myna',
    version: require('./package.json').version,
    // Google sign-in redirects to a scheme equal to the application ID.
    scheme: ['myna', APPLICATION_ID],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([language, { microphone }]) => [
        language,
        { ios: { NSMicrophoneUsageDescription: microphone } },
      ]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      // Plugins apply their changes in reverse order, so this one follows expo-notifications.
      withoutPushEntitlement,
      [
        'expo-audio',
        { microphonePermission: permissionTexts.en.microphone, enableBackgroundPlayback: false },
      ],
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: resolveAsset('splash.png'), imageWidth: 180, backgroundColor: BRAND_COLOR },
      ],
      '@react-native-community/datetimepicker',
      'expo-asset',
      'expo-font',
      'expo-sqlite',
      'expo-web-browser',
    ],
  };
};
