const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, which is some 30,000 entries. This is only a ceiling.
const CEILING_MB = '512';

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      CEILING_MB,
    );
    return mod;
  });
