const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage holds 6 MB in all unless the build says otherwise, and one large track can take 15. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', String(megabytes));
    return gradle;
  });
