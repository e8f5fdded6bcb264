import fc from 'fast-check';
import { expect, it } from 'vitest';

import { canSimulateUnplug, simulateUnplug } from '@/lib/analysis/compare/what-if';
import { listWeakLinks } from '@/lib/analysis/topology/weak-links';
import { EXPORT_FORMATS } from '@/lib/export/create-export-file';
import { buildMapGraph } from '@/lib/map/build-graph';
import { computeLayout } from '@/lib/map/layout/compute-layout';
import { buildFabricsOutline } from '@/lib/map/outline/fabrics-outline';
import { writeOutlineReport } from '@/lib/map/outline/outline-report';
import { buildTreeOutline } from '@/lib/map/outline/tree-outline';
import { SourceError } from '@/lib/model/source-issue';
import { readSharedScan } from '@/lib/sources/files/shared-scan/read-shared-scan';
import { describeAvailability } from '@/lib/wording/devices';
import { describeConnection, describeLinkDependents } from '@/lib/wording/links';
import { describeSourceIssue } from '@/lib/wording/sources';

import { buildReport, exportText, readTextFiles } from './export-fixtures';

const report = await buildReport({
  deviceCount: 30,
  hiddenBorderRouter: true,
  faults: ['router_down', 'weak_link_in_use', 'split_network', 'flapping'],
});
const exportedText = exportText(report, 'json');

function listEntries(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listEntries(child, [...path, key]),
  ]);
}

/** Groups values by field, so that a field that occurs once is mutated as often as any other. */
function groupEntriesByField(json) {
  const groups = new Map();
  for (const entry of listEntries(json)) {
    const field = entry.path.join('.').replace(/\.\d+/g, '[]');
    groups.set(field, [...(groups.get(field) ?? []), entry]);
  }
  return [...groups.values()];
}

const fieldGroups = groupEntriesByField(JSON.parse(exportedText));
const EDGE_VALUES = [
  ...[undefined, null, true, false, 0, -1, 0.5, 1e308, Number.MAX_SAFE_INTEGER, [], {}],
  ...['', '__proto__', 'constructor', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
];

/** Values from the same field pass the schema, and so make loops and contradictions. */
const mutations = fc.constantFrom(...fieldGroups).chain((entries) =>
  fc.record({
    path: fc.constantFrom(...entries.map((entry) => entry.path)),
    value: fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...entries.map((entry) => entry.value)) },
      { weight: 3, arbitrary: fc.constantFrom(...EDGE_VALUES) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    ),
  }),
);

function applyMutation(json, { path, value }) {
  const parent = path.slice(0, -1).reduce((node, key) => node?.[key], json);
  if (typeof parent === 'object' && parent !== null) parent[path.at(-1)] = structuredClone(value);
}

/** Runs what the screens run on a guest home, and returns the resulting text. */
function describeGuest(guest) {
  guest.devices.filter(canSimulateUnplug).forEach((router) => simulateUnplug(guest, router));
  computeLayout(buildMapGraph(guest));
  return [
    writeOutlineReport('', '', [...buildTreeOutline(guest), ...buildFabricsOutline(guest)]),
    ...guest.devices.map((device) => describeConnection(guest, device.id)),
    ...guest.deviceScores
      .flatMap(({ evidence }) => evidence.availability ?? [])
      .map(describeAvailability),
    ...listWeakLinks(guest).map((weakLink) => describeLinkDependents(guest, weakLink)),
    ...EXPORT_FORMATS.map((format) => exportText(guest, format)),
    exportText(guest, 'markdown', true),
  ].join('\n');
}

const readJson = (json) => readSharedScan(json, async () => {});

it('gives a usable report or a clear error for any mutated export', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(mutations, { minLength: 1, maxLength: 6 }), async (edits) => {
      const json = JSON.parse(exportedText);
      edits.forEach((edit) => applyMutation(json, edit));
      const result = await readJson(json).catch((error) => error);
      if (result instanceof Error) {
        expect(result).toBeInstanceOf(SourceError);
        const { issue } = result as SourceError;
        expect(describeSourceIssue(issue)).toMatch(/export it again\.$|Update the app/);
        outcomes.add('rejected');
      } else {
        expect(describeGuest(result).match(/.*(undefined|NaN|\[object ).*/)?.[0]).toBeUndefined();
        outcomes.add('opened');
      }
    }),
    { seed: 8, numRuns: 800, unbiased: true },
  );
  expect(outcomes).toEqual(new Set(['opened', 'rejected']));
});

it('processes loops in routes and bridges to an end', async () => {
  const json = JSON.parse(exportedText);
  json.routes.forEach((route, index) => {
    route.nextHopDeviceId = json.routes.at(index - 1).deviceId;
  });
  json.devices.slice(0, 4).forEach((device, index, loop) => {
    device.bridgeDeviceId = loop.at(index - 1).id;
  });
  expect(describeGuest(await readJson(json))).toContain('## Devices');
});

it('reports an export that is cut off anywhere', async () => {
  const lengths = fc.integer({ min: 1, max: exportedText.trimEnd().length - 1 });
  await fc.assert(
    fc.asyncProperty(lengths, async (length) => {
      const { rejections } = await readTextFiles({ 'scan.json': exportedText.slice(0, length) });
      expect(rejections).toEqual([{ code: 'file_truncated', fileName: 'scan.json' }]);
    }),
    { seed: 8, numRuns: 40 },
  );
});
