import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises AsyncStorage's database limit from 6 MB, which a large library exceeds. */
const withStorageLimit: ConfigPlugin<{ limitMegabytes: number }> = (config, { limitMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(limitMegabytes),
    );
    return modConfig;
  });

export default withStorageLimit;
