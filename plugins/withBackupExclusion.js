// iOS backs up the Documents directory, which holds unsent attachments. A restored phone could not
// send them, because AsyncStorage excludes the queue. expo-file-system has no API for this flag.

const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (expoConfig) =>
  withAppDelegate(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
