import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Adds the reminder's status bar icon on Android. `image` is 96 px, white on transparent. */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const iconPath = join(resourceDirectory, 'drawable-xxxhdpi', 'notification_icon.png');
      await cp(join(projectRoot, image), iconPath);
      return modConfig;
    },
  ]);

export default withNotificationIcon;
