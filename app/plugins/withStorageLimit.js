const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');
const { megabytes } = require('./storageLimit.json');

/** AsyncStorage holds 6 MB on Android by default. Thirteen languages pass 12 MB, and an update holds two banks. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
