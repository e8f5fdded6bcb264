import { describe, expect, it } from 'vitest';

import { EVIDENCE_WINDOW_MS, HOUR_MS, MINUTE_MS } from '@/lib/model/time';

import { buildMesh, type MeshOptions } from '../support/mesh';
import { createAnswer, FIRST_SCAN_TIME, scanRecords, ScanSequence } from '../support/records';

const MESH = 'Hub-Plug Plug-Sensor1 Plug-Sensor2 Hub-Lamp Wifi';
const THREAD_NODES = ['Plug', 'Sensor1', 'Sensor2', 'Lamp'];
const ALL_NODES = [...THREAD_NODES, 'Wifi'];

function createOutage(hoursBeforeFirstScan: number, minutes: number | null) {
  const start = FIRST_SCAN_TIME - hoursBeforeFirstScan * HOUR_MS;
  return { start, end: minutes === null ? null : start + minutes * MINUTE_MS };
}

/** Scans with the history since the last scan, in which `names` had `outages`. */
function scanWithHistory(
  names: string[],
  outages: object[],
  options: MeshOptions = {},
  scans = new ScanSequence(),
) {
  const records = buildMesh(MESH, options);
  const nodes = records.filter((record) => record.kind === 'node');
  const availability = {
    start: scans.state?.memory.availabilityEnd ?? FIRST_SCAN_TIME - EVIDENCE_WINDOW_MS,
    end: scans.nextScanTime,
    outagesByRecordId: new Map(
      nodes.map((node) => [node.id, names.includes(node.userName) ? outages : []]),
    ),
  };
  return scans.runScan(createAnswer(records, { availability }));
}

describe('availability history', () => {
  it.each([
    ["one device's outage", ['Plug'], 2, 90],
    ['a restart of Home Assistant', ALL_NODES, 2, 100],
    ['an outage of every device for over 10 minutes', ALL_NODES, 30, 90],
    ['a short outage that spares the Wi-Fi device', THREAD_NODES, 2, 90],
  ])('scores %s', async (_event, names, minutes, stability) => {
    expect(
      (await scanWithHistory(names, [createOutage(20, minutes)])).getScore('Plug').stability,
    ).toBe(stability);
  });

  it('counts a drop once when both a scan and the history saw it', async () => {
    const scans = await scanWithHistory([], []);
    await scanWithHistory(['Lamp'], [createOutage(-0.5, null)], { offline: ['Lamp'] }, scans);
    expect(scans.getScore('Lamp').evidence.dropTimes).toHaveLength(1);
  });

  it('joins an outage that spans two reads', async () => {
    const scans = await scanWithHistory(['Lamp'], [createOutage(1, null)], { offline: ['Lamp'] });
    await scanWithHistory(['Lamp'], [createOutage(0, 30)], {}, scans);
    expect(scans.getScore('Lamp').evidence.availability.outages).toEqual([createOutage(1, 90)]);
  });

  it('counts no drop for a scan that ran during a restart', async () => {
    const scans = await scanWithHistory([], []);
    await scanWithHistory(ALL_NODES, [createOutage(-0.99, null)], { offline: ALL_NODES }, scans);
    expect(scans.getScore('Lamp').stability).toBe(100);
  });
});

describe('findings from drops', () => {
  const outages = [60, 40, 20].map((hours) => createOutage(hours, 30));

  it('reports a router that drops with its dependents three times, and nobody else', async () => {
    const scans = await scanWithHistory(['Plug', 'Sensor1', 'Sensor2'], outages);
    expect([...scans.listFindings('problem'), ...scans.listFindings('flapping')]).toMatchObject([
      { kind: 'dropping_together', culprits: ['Plug'], affected: ['Sensor1', 'Sensor2'] },
    ]);
  });

  it('calls a router that drops alone flapping', async () => {
    const scans = await scanWithHistory(['Plug'], outages);
    expect(scans.listFindings('warning')).toMatchObject([{ kind: 'flapping', culprits: ['Plug'] }]);
  });

  it('reports a flapping bridge once, with the devices behind it', async () => {
    const fields = { Lamp: { bridgeRecordId: 'home_assistant:node:Wifi' } };
    const scans = await scanWithHistory(['Wifi', 'Lamp'], outages, { fields });
    expect(scans.listFindings('flapping')).toMatchObject([
      { culprits: ['Wifi'], affected: ['Lamp'] },
    ]);
  });

  it('counts a device with no visible route that drops at the same times as affected', async () => {
    const scans = await scanWithHistory(['Plug', 'Sensor1', 'Lamp'], outages, {
      thread: { Lamp: { neighbors: null } },
    });
    expect(scans.listFindings('problem')).toMatchObject([
      { culprits: ['Plug'], affected: ['Lamp', 'Sensor1'] },
    ]);
  });

  it('reports outages of the whole home once, with no culprit', async () => {
    const scans = await scanWithHistory(ALL_NODES, outages);
    expect([...scans.listFindings('problem'), ...scans.listFindings('warning')]).toMatchObject([
      { kind: 'flapping', culprits: [] },
    ]);
  });
});

describe('counters', () => {
  function buildWithCounters(
    names: string[],
    { rebootCount = 5, bootReason = 'brown_out', ...counters },
  ) {
    const allCounters = {
      detachCount: 9,
      parentChangeCount: 0,
      txTotalCount: null,
      txBusyChannelCount: 0,
      txCcaCount: 0,
      ...counters,
    };
    return buildMesh(MESH, {
      fields: Object.fromEntries(names.map((name) => [name, { rebootCount, bootReason }])),
      thread: Object.fromEntries(names.map((name) => [name, { counters: allCounters }])),
    });
  }

  async function scanTwice(names: string[], before: object, after: object) {
    return (await scanRecords(buildWithCounters(names, before))).runScan(
      createAnswer(buildWithCounters(names, after)),
    );
  }

  it.each([
    ['a rise of 3', ['Plug'], { rebootCount: 8 }, ['problem']],
    ['a rise of 2', ['Plug'], { rebootCount: 7 }, []],
    ['power-on reboots', ['Plug'], { rebootCount: 8, bootReason: 'power_on' }, ['note']],
    ['a counter that was reset', ['Plug'], { rebootCount: 4 }, []],
    [
      'power cuts that restart every mains device',
      ['Plug', 'Lamp', 'Wifi'],
      { rebootCount: 9 },
      [],
    ],
  ])('rates rebooting for %s', async (_event, names, after, severities) => {
    const scans = await scanTwice(names, {}, after);
    expect(scans.listFindings('rebooting').map((finding) => finding.severity)).toEqual(severities);
  });

  it('counts detaches from zero after a reboot', async () => {
    const scans = await scanTwice(['Sensor1'], {}, { rebootCount: 6, detachCount: 3 });
    expect(scans.getScore('Sensor1').evidence.detachCount).toBe(2);
  });

  it('finds flapping that no scan saw from the detach counter', async () => {
    expect(
      (await scanTwice(['Sensor1'], {}, { detachCount: 14 })).listFindings('flapping'),
    ).toMatchObject([{ culprits: ['Sensor1'] }]);
  });

  it('finds a busy channel by the rise between two readings', async () => {
    const scans = await scanTwice(
      ['Plug'],
      { txTotalCount: 900_000 },
      { txTotalCount: 901_000, txBusyChannelCount: 200 },
    );
    expect(scans.listFindings('interference')).toHaveLength(1);
  });

  it('clears a busy channel once the rise is clean', async () => {
    const scans = await scanTwice(
      ['Plug'],
      { txTotalCount: 1000, txBusyChannelCount: 500 },
      { txTotalCount: 2000, txBusyChannelCount: 500 },
    );
    expect(scans.listFindings('interference')).toEqual([]);
  });

  it('does not take clear-channel failures alone for interference', async () => {
    const scans = await scanRecords(
      buildWithCounters(['Plug'], { txTotalCount: 1000, txCcaCount: 600 }),
    );
    expect(scans.listFindings('interference')).toEqual([]);
  });
});
