import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SERVICE_TYPE } from '@/lib/sources/mdns/discovery-bridge';

import { assertFileIncludes } from './assertions';

function listPlistKeys(path: string): string[] {
  return (readFileSync(path, 'utf8').match(/(?<=<key>)[^<]+/g) ?? []).sort();
}

export function checkIosProject(projectDirectory: string): void {
  const entitlementsPath = join(projectDirectory, 'ios/Hopsight/Hopsight.entitlements');
  assert.deepEqual(listPlistKeys(entitlementsPath), ['com.apple.developer.homekit']);

  const infoPath = join(projectDirectory, 'ios/Hopsight/Info.plist');
  assert.deepEqual(
    listPlistKeys(infoPath).filter((key) => key.endsWith('UsageDescription')),
    ['NSHomeKitUsageDescription', 'NSLocalNetworkUsageDescription'],
  );
  assertFileIncludes(infoPath, [
    '<key>NSAllowsArbitraryLoads</key><false/>',
    '<key>NSAllowsLocalNetworking</key><true/>',
    '<key>CFBundleURLSchemes</key><array><string>hopsight</string>',
    ...Object.values(SERVICE_TYPE).map((type) => `<string>${type}</string>`),
  ]);

  const intentFileNames = readdirSync(join(projectDirectory, 'modules/assistant/app-intents'));
  assertFileIncludes(
    join(projectDirectory, 'ios/Hopsight.xcodeproj/project.pbxproj'),
    intentFileNames.map((fileName) => `${fileName} in Sources`),
  );
}
