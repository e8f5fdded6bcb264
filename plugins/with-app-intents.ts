import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/** Compiles the App Intents in the app target: Xcode does not extract them from a static pod. */
const withAppIntents: ConfigPlugin<{ sourceDirectory: string }> = (config, { sourceDirectory }) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const fileNames = readdirSync(join(projectRoot, sourceDirectory));
    for (const fileName of fileNames.filter((name) => name.endsWith('.swift'))) {
      IOSConfig.XcodeProjectFile.createBuildSourceFile({
        // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- `xcode` has no types.
        project: modConfig.modResults,
        nativeProjectRoot: platformProjectRoot,
        filePath: join(IOSConfig.XcodeUtils.getProjectName(projectRoot), fileName),
        fileContents: readFileSync(join(projectRoot, sourceDirectory, fileName), 'utf8'),
        overwrite: true,
      });
    }
    return modConfig;
  });

export default withAppIntents;
