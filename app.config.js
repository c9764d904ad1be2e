const path = require('node:path');

const APPLICATION_ID = 'app.myna.tutor';
const BRAND_COLOR = '#5CCBFF';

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
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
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
