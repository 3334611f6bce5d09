const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)`;

/**
 * Excludes the Documents directory, which holds the database, MMKV and blobs, from iCloud and Finder backups.
 * Disables the HTTP cache, which would keep the pages of link previews in plaintext.
 */
module.exports = function withPrivateStorage(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'private-storage',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
