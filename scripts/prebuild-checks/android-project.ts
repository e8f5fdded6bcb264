import assert from 'node:assert/strict';
import { accessSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANSWER_TOPICS } from '@/lib/model/voice-summary';

import { assertFileIncludes } from './assertions';

/** Gradle adds the libraries' permissions later, except those that are marked for removal here. */
async function listRequestedPermissions(manifestPath: string): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'])
    .sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = join(projectDirectory, 'android/app/src/main');
  const manifestPath = join(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(await listRequestedPermissions(manifestPath), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assertFileIncludes(manifestPath, [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    'android:usesCleartextTraffic="true"',
    'android:scheme="hopsight"',
    'android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove"',
    'android:name="android.app.shortcuts" android:resource="@xml/shortcuts"',
  ]);
  assertFileIncludes(join(projectDirectory, 'android/gradle.properties'), [
    'AsyncStorage_db_size_in_MB=512',
    '@notifee/react-native/android/libs',
  ]);
  assertFileIncludes(
    join(sourceDirectory, 'res/xml/shortcuts.xml'),
    ANSWER_TOPICS.map((topic) => `android:data="hopsight://answer/${topic}"`),
  );
  assertFileIncludes(
    join(sourceDirectory, 'res/values/strings.xml'),
    ANSWER_TOPICS.map((topic) => `name="shortcut_${topic}"`),
  );
  accessSync(join(sourceDirectory, 'res/drawable-xxxhdpi/notification_icon.png'));
}
