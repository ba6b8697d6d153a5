import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage stops at 6 MB on Android, which one large room outgrows. */
const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });

export default withStorageSize;
