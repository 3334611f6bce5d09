const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Excludes the Documents directory, which holds the database, MMKV and blobs, from iCloud and Finder backups. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
