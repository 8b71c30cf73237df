import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import path from 'node:path';

/** Media3 uses the app's drawable of this name in place of its generic play icon. */
const DRAWABLE_PATH = 'app/src/main/res/drawable/media3_notification_small_icon.xml';

const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      cpSync(
        path.join(projectRoot, 'assets/icon/notification.xml'),
        path.join(platformProjectRoot, DRAWABLE_PATH),
      );
      return modConfig;
    },
  ]);

export default withNotificationIcon;
