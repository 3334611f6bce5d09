const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const CONNECTION_SERVICE_NAME = 'io.wazo.callkeep.VoiceConnectionService';
const IOS_BACKGROUND_MODES = ['audio', 'voip'];
const ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
  'android.permission.VIBRATE',
];

function addBackgroundModes(config) {
  const existingModes = config.modResults.UIBackgroundModes ?? [];
  config.modResults.UIBackgroundModes = [...new Set([...existingModes, ...IOS_BACKGROUND_MODES])];
  return config;
}

function addConnectionService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.service = [
    ...(application.service ?? []).filter((service) => service.$['android:name'] !== CONNECTION_SERVICE_NAME),
    {
      $: {
        'android:name': CONNECTION_SERVICE_NAME,
        'android:label': config.name,
        'android:permission': 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
        'android:foregroundServiceType': 'phoneCall|microphone',
        'android:exported': 'true',
      },
      'intent-filter': [{ action: [{ $: { 'android:name': 'android.telecom.ConnectionService' } }] }],
    },
  ];
  return config;
}

/** Expo config plugin: the native configuration that react-native-callkeep needs. */
module.exports = function withSystemCalls(config) {
  return withPlugins(config, [
    [withInfoPlist, addBackgroundModes],
    [withAndroidManifest, addConnectionService],
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
  ]);
};
