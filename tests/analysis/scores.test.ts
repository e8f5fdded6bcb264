import { describe, expect, it } from 'vitest';

import { listDevicesNeedingAttention, listNotSeenRecently } from '@/lib/analysis/scoring/attention';
import { gradeScore } from '@/lib/analysis/scoring/grade-scale';
import { DAY_MS } from '@/lib/model/time';

import { buildMesh } from '../support/mesh';
import {
  createAnswer,
  createFailure,
  createNode,
  FIRST_SCAN_TIME,
  scanRecords,
  ScanSequence,
} from '../support/records';

async function scanLamp(observations: boolean[]) {
  const scans = new ScanSequence();
  for (const reachable of observations)
    await scans.runScan(createAnswer([createNode('matter', 'Lamp', { reachable })]));
  return scans;
}

describe('device scores', () => {
  it.each([
    [90, 'A'],
    [89, 'B'],
    [80, 'B'],
    [79, 'C'],
    [70, 'C'],
    [69, 'D'],
    [60, 'D'],
    [59, 'F'],
  ])('grades %i as %s', (score, grade) => {
    expect(gradeScore(score)).toBe(grade);
  });

  it('rounds 92.5 up', async () => {
    expect((await scanLamp([true])).getScore('Lamp')).toMatchObject({
      stability: 100,
      reachability: 100,
      certification: 50,
      score: 93,
    });
  });

  it('takes reachability from the last five scans', async () => {
    expect(
      (await scanLamp([false, false, true, true, true, true])).getScore('Lamp').reachability,
    ).toBe(80);
  });

  it('takes 10 off stability per drop, not per missed scan', async () => {
    expect((await scanLamp([true, false, false, true, false])).getScore('Lamp').stability).toBe(80);
  });

  it('floors stability at 0', async () => {
    const observations = Array.from({ length: 24 }, (_, index) => index % 2 === 0);
    expect((await scanLamp(observations)).getScore('Lamp').stability).toBe(0);
  });

  it('stops counting a drop after 7 days', async () => {
    const scans = await scanLamp([true, false]);
    scans.nextScanTime += 7 * DAY_MS;
    await scans.runScan(createAnswer([createNode('matter', 'Lamp')]));
    expect(scans.getScore('Lamp').stability).toBe(100);
  });

  it('keeps drops and observations when the clock is set back', async () => {
    const scans = await scanLamp([true, false]);
    scans.nextScanTime -= 30 * DAY_MS;
    await scans.runScan(createAnswer([createNode('matter', 'Lamp')]));
    expect(scans.getScore('Lamp')).toMatchObject({ stability: 90, reachability: 67 });
  });

  it('gives no score to a device that no source has checked', async () => {
    const scans = await scanRecords([createNode('matter', 'Lamp', { reachable: null })]);
    expect(scans.getScore('Lamp')).toMatchObject({ score: null, grade: null });
  });

  it('averages device scores into the home score', async () => {
    const { report } = await scanRecords(buildMesh('Wifi1 Wifi2', { offline: ['Wifi2'] }));
    expect(report.scan.homeScore).toBe((93 + 53) / 2);
  });

  it.each([
    [7, 1, 'yes', 100],
    [7, 2, 'no', 0],
    [7, 3, 'unknown', 50],
    [0xfff1, 1, 'no', 0],
  ])(
    'certifies vendor %i product %i as %s',
    async (vendorId, productId, certified, certification) => {
      const scans = new ScanSequence();
      scans.certifications = { date: '2027-01-01', certified: { 7: [1] }, revoked: { 7: [2] } };
      await scans.runScan(
        createAnswer([createNode('matter', 'Lamp', { rawKeys: { vendorId, productId } })]),
      );
      expect([scans.getDevice('Lamp').certified, scans.getScore('Lamp').certification]).toEqual([
        certified,
        certification,
      ]);
    },
  );
});

describe('change events', () => {
  async function listEventKinds(before, after) {
    return (await (await scanRecords(before)).runScan(createAnswer(after))).listEventKinds();
  }

  it('are absent from the first scan', async () => {
    expect((await scanLamp([false])).listEventKinds()).toEqual([]);
  });

  it('report a drop', async () => {
    expect((await scanLamp([true, false])).listEventKinds()).toEqual([
      'became_unreachable',
      'grade_down',
    ]);
  });

  it('report a recovery', async () => {
    expect((await scanLamp([false, true])).listEventKinds()).toEqual(['recovered', 'grade_up']);
  });

  it('report added and removed devices', async () => {
    expect(await listEventKinds(buildMesh('Wifi1'), buildMesh('Wifi2'))).toEqual([
      'added',
      'removed',
    ]);
  });

  it('report a role change', async () => {
    expect(
      await listEventKinds(buildMesh('A'), buildMesh('A', { thread: { A: { role: 'leader' } } })),
    ).toContain('role_changed');
  });

  it('do not report a role that becomes known', async () => {
    expect(
      await listEventKinds(buildMesh('A', { thread: { A: { role: null } } }), buildMesh('A')),
    ).toEqual([]);
  });

  it('report a border router that is no longer announced as unreachable, not removed', async () => {
    expect(await listEventKinds(buildMesh('Hub Wifi'), buildMesh('Wifi'))).toEqual([
      'became_unreachable',
      'grade_down',
    ]);
  });

  it("treat a source's first answer as a baseline", async () => {
    expect(await listEventKinds([createNode('home', 'Lamp')], buildMesh('Hub-A'))).toEqual([]);
  });
});

describe('a failed source', () => {
  it('changes no score or grade and makes no event', async () => {
    const scans = await scanRecords(buildMesh('Hub-A A-Sensor'), [createNode('home', 'Lamp')]);
    const { homeScore, subGrades } = scans.report.scan;
    await scans.runScan(
      createFailure('home_assistant'),
      createAnswer([createNode('home', 'Lamp')]),
    );
    expect(scans.report).toMatchObject({
      scan: { status: 'partial', homeScore, subGrades },
      changeEvents: [],
    });
  });

  it("is left out of its devices' last five scans", async () => {
    const scans = await scanLamp([true]);
    await scans.runScan(createFailure('matter'));
    expect(scans.getScore('Lamp').evidence.observations).toEqual([true]);
  });

  it('causes no drop of a device that only it was reaching', async () => {
    const rawKeys = { matterNodeKeys: ['aa-01'] };
    const unreached = createNode('home', 'Lamp', { rawKeys, reachable: false });
    const scans = await scanRecords(
      [unreached],
      [createNode('home_assistant', 'Lamp', { rawKeys })],
    );
    await scans.runScan(createAnswer([unreached]), createFailure('home_assistant'));
    expect(scans.listEventKinds()).toEqual([]);
  });
});

describe('attention', () => {
  it('includes a device that just died and still scores B', async () => {
    const scans = await scanLamp([true, true, true, true, false]);
    expect(scans.getScore('Lamp').grade).toBe('B');
    expect(listDevicesNeedingAttention(scans.report)).toHaveLength(1);
  });

  it('excludes a muted device', async () => {
    const scans = await scanLamp([false]);
    await scans.updateDecisions({ mutedDeviceIds: [scans.getDevice('Lamp').id] });
    expect(listDevicesNeedingAttention(scans.report)).toEqual([]);
  });

  it.each([
    [[true, false], 4, 1],
    [[true, false], 2, 0],
    [[false], 4, 1],
    [[true], 30, 0],
  ])(
    'after observations %j and %i days, "not seen recently" holds %i',
    async (observations, dayCount, deviceCount) => {
      const { report } = await scanLamp(observations);
      expect(listNotSeenRecently(report, FIRST_SCAN_TIME + dayCount * DAY_MS)).toHaveLength(
        deviceCount,
      );
    },
  );
});
