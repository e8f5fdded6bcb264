import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} from 'expo/config-plugins';

import type { AnswerTopic } from '@/lib/model/voice-summary';

const LABELS_BY_TOPIC: Record<AnswerTopic, string> = {
  score: 'Home score',
  attention: 'Needs attention',
  changes: 'What changed',
};
const METADATA_NAME = 'android.app.shortcuts';

type ActivityWithMetadata = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

/** Android accepts only string resources as shortcut labels. */
const withShortcutLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(LABELS_BY_TOPIC).map(([topic, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${topic}`, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

function buildShortcutElement(topic: string, scheme: string, packageName: string): XML.XMLObject {
  return {
    $: {
      'android:shortcutId': topic,
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': `@string/shortcut_${topic}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': `${scheme}://answer/${topic}`,
        'android:targetPackage': packageName,
        'android:targetClass': `${packageName}.MainActivity`,
      },
    },
  };
}

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const shortcuts = {
        $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
        shortcut: Object.keys(LABELS_BY_TOPIC).map((topic) =>
          buildShortcutElement(topic, String(config.scheme), String(config.android?.package)),
        ),
      };
      const { platformProjectRoot } = modConfig.modRequest;
      const path = join(platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml');
      await XML.writeXMLAsync({ path, xml: { shortcuts } });
      return modConfig;
    },
  ]);

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity: ActivityWithMetadata = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults,
    );
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== METADATA_NAME),
      { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return modConfig;
  });

/** Adds a launcher shortcut that deep-links to each of the answers that Siri speaks on iOS. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutLabels, withShortcutsResource, withShortcutsMetadata]);

export default withAndroidShortcuts;
