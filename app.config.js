const path = require('node:path');

const APP_ID = process.env.APP_ID ?? 'app.fernline';
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID;
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
const LINK_HOSTS = SERVER_URL ? [new URL(SERVER_URL).hostname] : [];

const cameraPermission = 'Fernline uses the camera for photos, videos and video calls.';
const microphonePermission = 'Fernline uses the microphone for voice notes, videos and calls.';
const photosPermission = 'Fernline uses your photos so that you can send and save them.';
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
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      usesAppleSignIn: true,
      associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      intentFilters: LINK_HOSTS.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/group/', '/invite/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.WRITE_CONTACTS'],
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/images/adaptive-icon.png'),
        backgroundColor: '#06281B',
      },
    },
    web: { output: 'single', favicon: resolvePath('assets/images/mark.png') },
    experiments: { typedRoutes: true, reactCompiler: true },
    plugins: [
      ['expo-router', { root: 'src/app', sitemap: false }],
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
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      'expo-image',
      ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
      [
        'expo-media-library',
        {
          photosPermission,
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
      ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
      'expo-notifications',
      require('./adapters/calls/with-system-calls'),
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
