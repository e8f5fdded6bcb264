import { expect, it } from 'vitest';

import { TRANSPORTS } from '@/lib/model/record';
import { ANSWER_TOPICS } from '@/lib/model/voice-summary';
import { listUnique } from '@/lib/util/collections';

import { listFieldNames, listMatches, readSource } from './source-names';

/** A key of a Swift dictionary literal or of a Kotlin `mapOf`. */
const PAYLOAD_KEY = /"(\w+)"(?::| to )/g;

const HOME_TYPES = 'lib/sources/phone/home-bridge.ts';
const DISCOVERY_TYPES = 'lib/sources/mdns/discovery-bridge.ts';
const BILLING_TYPES = 'modules/billing/index.ts';
const KOTLIN_ROOT = 'android/src/main/java/app/hopsight';

const listModuleMatches = (path, pattern) => listMatches(readSource(`modules/${path}`), pattern);

it.each([
  ['home/ios/HomeReader.swift', HOME_TYPES, ['RawAccessory', 'RawHomeService']],
  ['home/ios/AttributeEncoder.swift', HOME_TYPES, ['AttributeReply', 'NativeError']],
  ['discovery/ios/BrowseSession.swift', DISCOVERY_TYPES, ['BrowseResult', 'BrowseFailure']],
  ['discovery/ios/ServiceResolver.swift', DISCOVERY_TYPES, ['RawService']],
  [`discovery/${KOTLIN_ROOT}/discovery/BrowseSession.kt`, DISCOVERY_TYPES, ['BrowseResult']],
  [`discovery/${KOTLIN_ROOT}/discovery/ServiceBrowser.kt`, DISCOVERY_TYPES, ['BrowseFailure']],
  [`discovery/${KOTLIN_ROOT}/discovery/ServiceEncoding.kt`, DISCOVERY_TYPES, ['RawService']],
  ['billing/ios/StoreClient.swift', BILLING_TYPES, ['StoreProduct']],
  ['billing/ios/StoreTransactions.swift', BILLING_TYPES, ['StorePurchase']],
  [
    `billing/${KOTLIN_ROOT}/billing/StoreEncoding.kt`,
    BILLING_TYPES,
    ['StoreProduct', 'StorePurchase'],
  ],
  ['assistant/ios/ReplyGenerator.swift', 'lib/model/assistant.ts', ['AssistantReply']],
])('%s writes the fields that %s declares', (nativePath, typesPath, interfaceNames) => {
  expect(listModuleMatches(nativePath, PAYLOAD_KEY)).toEqual(
    listFieldNames(typesPath, ...interfaceNames),
  );
});

it('reads the fields of AttributeRequest in Swift', () => {
  expect(listModuleMatches('home/ios/MatterReader.swift', /@Field var (\w+)/g)).toEqual(
    listFieldNames(HOME_TYPES, 'AttributeRequest', 'AttributePath'),
  );
});

it('decodes the fields of VoiceSummary in Swift', () => {
  const fieldNames = listFieldNames(
    'lib/model/voice-summary.ts',
    'VoiceSummary',
    'AutomationDevice',
  );
  expect(listModuleMatches('assistant/ios/VoiceSummary.swift', /public let (\w+)/g)).toEqual(
    listUnique([...fieldNames, ...ANSWER_TOPICS]).sort(),
  );
});

it('has an App Intent for each answer topic', () => {
  const topics = listModuleMatches('assistant/app-intents/AnswerIntents.swift', /answers\.(\w+)/g);
  expect(topics).toEqual([...ANSWER_TOPICS].sort());
});

it('has an App Intents case for each transport', () => {
  const entitySource = readSource('modules/assistant/app-intents/DeviceEntity.swift');
  expect(entitySource).toContain(`case ${TRANSPORTS.join(', ')}\n`);
});

it('returns only values of AssistantAvailability from Swift', () => {
  const values = ['ReplyGenerator', 'HopsightAssistantModule'].flatMap((name) =>
    listModuleMatches(`assistant/ios/${name}.swift`, /return "(\w+)"/g),
  );
  expect([...values, 'platform_unsupported'].sort()).toEqual(
    listMatches(readSource('lib/model/assistant.ts'), /^ {2}\| '(\w+)'/gm),
  );
});

it('classifies each StoreKit error code in TypeScript', () => {
  const codePattern = /(STOREKIT_\w+)/g;
  expect(listModuleMatches('billing/ios/StoreError.swift', codePattern)).toEqual(
    listMatches(readSource('src/platform/store-failure.ts'), codePattern),
  );
});
