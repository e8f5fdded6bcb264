import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { createRandom } from '@/dev/simulator/random';
import { readSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { buildScan } from '@/lib/analysis/build-scan';
import { createRecord } from '@/lib/model/record';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { groupBy } from '@/lib/util/collections';

import { createAnswer, ScanSequence } from '../support/records';

/** Home Assistant's records, and a second source's for every other node. */
async function createRecords(seed: number, deviceCount = 16) {
  const { records } = (await readSimulatedHome(createSimulatedHome({ seed, deviceCount }), null))
    .result;
  const copies = records
    .filter((_, index) => index % 2 === 0)
    .map((record) => createRecord('matter', record.kind, record.id, structuredClone(record)));
  return [...records, ...copies];
}

function createOutcomes(records) {
  return [...groupBy(structuredClone(records), (record) => record.channel).values()].map((list) =>
    createAnswer(list),
  );
}

function buildNextScan(scans: ScanSequence, outcomes, incremental: boolean) {
  const { state: previous, nextScanTime: now, certifications } = scans;
  return buildScan(
    { previous, outcomes, startedAt: now, finishedAt: now, certifications, incremental },
    createCheckpoint(),
  );
}

const MUTATIONS = [
  (record) => (record.reachable = !record.reachable),
  (record, other) => (record.userName = other.userName),
  (record, other) => (record.productName = other.productName),
  (record, other) => (record.rawKeys.extAddress = other.rawKeys.extAddress),
  (record) => (record.rawKeys.extAddress = null),
  (record, other) =>
    Object.assign(record.rawKeys, {
      serialNumber: other.rawKeys.serialNumber,
      vendorId: other.rawKeys.vendorId,
    }),
  (record) =>
    Object.assign(record.rawKeys, { serialNumber: null, extAddress: null, matterNodeKeys: [] }),
  (record, other) => record.thread && (record.thread.rloc16 = other.thread?.rloc16 ?? null),
  (record) => record.thread && (record.thread.extPanId = '0b6e52d1f4a97c38'),
  (record) => record.thread?.neighbors?.pop(),
  (record) => record.thread?.neighbors?.forEach((row) => (row.lqi = 1)),
  (record, _other, records) => records.splice(records.indexOf(record), 1),
  (record, _other, records) =>
    records.push({
      ...structuredClone(record),
      id: `${record.id}+${records.length}`,
      reachable: false,
    }),
];

const stepArbitrary = fc.record({
  mutationCount: fc.integer({ min: 0, max: 6 }),
  decisionKind: fc.constantFrom(null, null, null, 'merge', 'split'),
  hasFailedSource: fc.constantFrom(false, false, false, true),
});

describe('a rescan', () => {
  it('gives the same state incrementally as in full', async () => {
    const property = fc.asyncProperty(
      fc.nat(),
      fc.array(stepArbitrary, { minLength: 4, maxLength: 8 }),
      async (seed, steps) => {
        const { pickItem } = createRandom(seed);
        const records = await createRecords(seed);
        const scans = await new ScanSequence().runScan(...createOutcomes(records));
        for (const { mutationCount, decisionKind, hasFailedSource } of steps) {
          if (decisionKind) {
            const decision = {
              kind: decisionKind,
              leftRecordIds: [pickItem(records).id],
              rightRecordIds: [pickItem(records).id],
            };
            await scans.updateDecisions({ matches: [...scans.state.decisions.matches, decision] });
          }
          for (let count = 0; count < mutationCount; count++)
            pickItem(MUTATIONS)(pickItem(records), pickItem(records), records);
          const outcomes = createOutcomes(records).slice(Number(hasFailedSource));
          const { state: fullState } = await buildNextScan(scans, outcomes, false);
          expect((await scans.runScan(...outcomes)).state).toEqual(fullState);
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  it('matches and links only the device that changed', async () => {
    const { records } = (
      await readSimulatedHome(createSimulatedHome({ seed: 3, deviceCount: 100 }), null)
    ).result;
    const scans = await new ScanSequence().runScan(...createOutcomes(records));
    const changed = records.find((record) => record.thread?.neighbors?.length);
    changed.userName = 'Renamed';
    changed.thread.neighbors[0].avgRssi--;
    expect(await buildNextScan(scans, createOutcomes(records), true)).toMatchObject({
      rematchedRecordCount: 1,
      relinkedDeviceCount: 1,
    });
  });

  it('leaves the previous state untouched', async () => {
    const records = await createRecords(4);
    const scans = await new ScanSequence().runScan(...createOutcomes(records));
    const previous = scans.state;
    const snapshot = structuredClone(previous);
    await scans.runScan(...createOutcomes(records.slice(5)));
    expect(previous).toEqual(snapshot);
  });

  it('does not depend on record order', async () => {
    const property = fc.asyncProperty(fc.nat(), async (seed) => {
      const { pickItem, nextFloat } = createRandom(seed);
      const records = await createRecords(seed);
      for (let count = 0; count < 12; count++)
        pickItem(MUTATIONS)(pickItem(records), pickItem(records), records);
      const shuffled = records.toSorted(() => nextFloat(-1, 1));
      const [first, second] = await Promise.all(
        [records, shuffled].map((list) => new ScanSequence().runScan(...createOutcomes(list))),
      );
      expect({ ...second.report, scan: null }).toEqual({ ...first.report, scan: null });
    });
    await fc.assert(property, { seed: 2, numRuns: 60 });
  });
});
