import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android treats these as required, outright or through a permission, unless told otherwise. */
const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.microphone',
  'android.hardware.touchscreen',
  'android.hardware.wifi',
];

/** Makes the app installable on laptops and keeps its activity when a window or keyboard changes. */
const withLargeScreenSupport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(activity['android:configChanges']?.split('|'));
    // Attaching a keyboard also changes `navigation`, which would recreate the activity.
    activity['android:configChanges'] = [...configChanges.add('navigation')].join('|');
    activity['android:resizeableActivity'] = 'true';

    modConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });

export default withLargeScreenSupport;
