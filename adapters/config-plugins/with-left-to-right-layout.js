const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The interface is English only. Under a right-to-left locale, Android would mirror its layout but not its gestures. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
