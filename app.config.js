const path = require('node:path');

const APP_ID = process.env.APP_ID ?? 'app.fernline';
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID;

const faceIDPermission = 'Fernline uses Face ID to unlock your vault.';

/** @param {import('expo/config').ConfigContext} context */
module.exports = function createAppConfig({ projectRoot }) {
  // dev/ re-exports this file, and Expo resolves paths from whichever directory it was started in.
  const resolvePath = (relativePath) => path.relative(projectRoot, path.join(__dirname, relativePath));

  return {
    name: 'Fernline',
    slug: 'fernline',
    scheme: 'fernline',
    version: '1.0.0',
    description: 'Your people, on a private line.',
    icon: resolvePath('assets/images/icon.png'),
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: ['android.permission.WRITE_CONTACTS'],
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/images/adaptive-icon.png'),
        backgroundColor: '#06281B',
      },
    },
    web: { output: 'single', favicon: resolvePath('assets/images/mark.png') },
    experiments: { typedRoutes: true, reactCompiler: true },
    plugins: [
      [
        'expo-router',
        { root: 'src/app', asyncRoutes: { web: 'production', default: false }, sitemap: false },
      ],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/images/mark.png'),
          imageWidth: 120,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#0D0D0D' },
        },
      ],
      'expo-apple-authentication',
      'expo-image',
      [
        'expo-media-library',
        {
          savePhotosPermission: 'Fernline saves the photos and videos you choose to your library.',
          granularPermissions: [],
        },
      ],
      'expo-video',
      [
        'expo-contacts',
        {
          contactsPermission:
            'Fernline checks the email addresses in your contacts to find people you know. It keeps none of them.',
        },
      ],
      ['expo-local-authentication', { faceIDPermission }],
      ['expo-secure-store', { faceIDPermission }],
      'expo-sqlite',
      'react-native-libsodium',
      ...(GOOGLE_IOS_CLIENT_ID
        ? [
            [
              'react-native-nitro-google-signin',
              { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
            ],
          ]
        : []),
    ],
  };
};
