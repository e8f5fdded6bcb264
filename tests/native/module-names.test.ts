import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { listInterfaceMembers, listMatches, readSource } from './source-names';

const BRIDGES_BY_MODULE = {
  assistant: ['modules/assistant/index.ts', 'AssistantBridge'],
  billing: ['modules/billing/index.ts', 'BillingBridge'],
  discovery: ['lib/sources/mdns/discovery-bridge.ts', 'DiscoveryBridge'],
  home: ['lib/sources/phone/home-bridge.ts', 'HomeBridge'],
};

/** The name, then a Swift closure's parameter list or a Kotlin lambda's. */
const FUNCTION_DEFINITION = /AsyncFunction(?:<\w+>)?\("(\w+)"\)[^{]*\{(\s*\([^)]*\)|.*->)?/g;

function listDefinitionPaths(moduleName) {
  const directory = `modules/${moduleName}`;
  const { apple, android } = JSON.parse(readSource(`${directory}/expo-module.config.json`));
  return [
    ...apple.modules.map((name) => `${directory}/ios/${name}.swift`),
    ...(android?.modules ?? []).map(
      (name) => `${directory}/android/src/main/java/${name.replaceAll('.', '/')}.kt`,
    ),
  ];
}

function listNativeSignatures(source) {
  return [...source.matchAll(FUNCTION_DEFINITION)].map(([, name, parameterList = '']) => {
    const parameterNames = parameterList.match(/\w+(?=:)/g) ?? [];
    return `${name}(${parameterNames.filter((parameter) => parameter !== 'promise')})`;
  });
}

function listTypeScriptSignatures(path, interfaceName) {
  return listInterfaceMembers(path, interfaceName)
    .filter(({ name }) => name.text !== 'addListener')
    .map(
      ({ name, type }) =>
        `${name.text}(${type.parameters.map((parameter) => parameter.name.text)})`,
    );
}

it('covers every native module', () => {
  const moduleNames = readdirSync('modules').filter((name) => !name.startsWith('.'));
  expect(Object.keys(BRIDGES_BY_MODULE)).toEqual(moduleNames);
});

describe.each(Object.entries(BRIDGES_BY_MODULE))(
  '%s',
  (moduleName, [bridgePath, interfaceName]) => {
    const entrySource = readSource(`modules/${moduleName}/index.ts`);

    describe.each(listDefinitionPaths(moduleName))('%s', (definitionPath) => {
      const nativeSource = readSource(definitionPath);

      it('has the module name that TypeScript requires', () => {
        const [expectedName] = listMatches(entrySource, /NativeModule<\w+>\('(\w+)'\)/g);
        expect(nativeSource).toContain(`Name("${expectedName}")`);
      });

      it('has the functions and parameters of the TypeScript interface', () => {
        expect(listNativeSignatures(nativeSource).sort()).toEqual(
          listTypeScriptSignatures(bridgePath, interfaceName).sort(),
        );
      });

      it('declares and sends the events that TypeScript listens to', () => {
        const expectedEvents = listMatches(entrySource, /eventName: '(\w+)'/g);
        expect(listMatches(nativeSource, /\bEvents\("(\w+)"/g)).toEqual(expectedEvents);
        expect(listMatches(nativeSource, /sendEvent\("(\w+)"/g)).toEqual(expectedEvents);
      });
    });
  },
);
