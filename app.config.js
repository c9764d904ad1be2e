const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const APPLICATION_ID = 'app.myna.tutor';
const BRAND_COLOR = '#5CCBFF';

/** Libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // Expo's template and expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // NetInfo
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application, through the Play Install Referrer library
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through Firebase Messaging
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications, through ShortcutBadger
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
