import { expect, it } from 'vitest';

import {
  canSimulateUnplug,
  simulateUnplug,
  type WhatIfResult,
} from '@/lib/analysis/compare/what-if';
import {
  describeGradeMove,
  describeUnplugBasis,
  describeUnplugVerdict,
} from '@/lib/wording/what-if';

import { scanHome } from './map-fixtures';

const report = await scanHome({ faults: [] });
const harmlessResult: WhatIfResult = {
  ...simulateUnplug(report, report.devices.find(canSimulateUnplug)!),
  cutOffDeviceIds: [],
  uncertainDeviceIds: [],
  reroutedDeviceIds: [],
};

it.each<[string, Partial<WhatIfResult>]>([
  ['Nothing would be cut off', { reroutedDeviceIds: ['a'] }],
  ['1 device might drop out', { uncertainDeviceIds: ['a'], reroutedDeviceIds: ['b'] }],
  ['2 devices would be cut off', { cutOffDeviceIds: ['a', 'b'], uncertainDeviceIds: ['c'] }],
  ['There is no way to tell', { isPredictable: false }],
])('leads with the worst outcome: %s', (expectedTitle, change) => {
  expect(describeUnplugVerdict(report, { ...harmlessResult, ...change }).title).toBe(expectedTitle);
});

it.each([
  ['A', 'C', 'The mesh grade would fall from A to C'],
  ['C', 'B', 'The mesh grade would rise from C to B'],
  ['B', 'B', 'The mesh grade would stay at B'],
  ['A', null, 'The mesh grade could not be measured'],
] as const)('words a grade that moves from %s to %s', (before, after, expectedText) => {
  expect(describeGradeMove(before, after)).toBe(expectedText);
});

it('says that a device with no known route is left out', () => {
  const sleepyId = report.devices.find(({ threadRole }) => threadRole === 'sleepy_end_device')!.id;
  const routes = report.routes.map((route) =>
    route.deviceId === sleepyId ? { ...route, hopCount: null } : route,
  );
  expect(describeUnplugBasis({ ...report, routes }, harmlessResult)).toContain(
    'leaves out 1 device',
  );
});
