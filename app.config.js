const path = require('node:path');

const APP_ID = process.env.APP_ID ?? 'app.fernline';
// Google's plugin requires an id, and `pod install` requires the plugin, even for a build without Google sign-in.
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID ?? 'unset.apps.googleusercontent.com';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
const LINK_HOSTS = SERVER_URL ? [new URL(SERVER_URL).hostname] : [];

const cameraPermission = 'Fernline uses the camera for photos, videos and video calls.';
const microphonePermission = 'Fernline uses the microphone for voice notes, videos and calls.';
const photosPermission = 'Fernline uses your photos so that you can send and save them.';
const faceIDPermission = 'Fernline uses Face ID to unlock your vault.';

const localNetworkPermission =
  'Fernline uses the local network to connect calls with people on the same Wi-Fi.';

// Libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'com.google.android.c2dm.permission.RECEIVE',
];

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
      infoPlist: { NSLocalNetworkUsageDescription: localNetworkPermission },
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
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/images/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/images/monochrome-icon.png'),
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
      ['expo-asset', { assets: [resolvePath('assets/sounds/incallmanager_ringback.mp3')] }],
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
      require('./adapters/config-plugins/without-push-entitlement'),
      ['expo-notifications', { icon: resolvePath('assets/images/notification-icon.png'), color: '#007A4D' }],
      require('./adapters/config-plugins/with-private-storage'),
      require('./adapters/config-plugins/with-left-to-right-layout'),
      require('./adapters/config-plugins/with-system-calls'),
      'expo-sqlite',
      'react-native-libsodium',
      [
        'react-native-nitro-google-signin',
        { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
      ],
    ],
  };
};
