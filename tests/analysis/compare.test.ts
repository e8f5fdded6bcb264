import { describe, expect, it } from 'vitest';

import { checkFix } from '@/lib/analysis/compare/check-fix';
import { simulateUnplug } from '@/lib/analysis/compare/what-if';

import { buildMesh, type MeshOptions } from '../support/mesh';
import { createAnswer, createFailure, scanRecords } from '../support/records';

describe('what-if', () => {
  async function unplugDevice(name: string, description: string, options?: MeshOptions) {
    const scans = await scanRecords(buildMesh(description, options));
    const result = simulateUnplug(scans.report, scans.getDevice(name));
    return {
      ...result,
      cutOff: scans.getNames(result.cutOffDeviceIds),
      rerouted: scans.getNames(result.reroutedDeviceIds),
      uncertain: scans.getNames(result.uncertainDeviceIds),
    };
  }

  it('tells routers that are cut off from those that reroute', async () => {
    expect(await unplugDevice('A', 'Hub-A A-B A-C Hub-C:1')).toMatchObject({
      cutOff: ['B'],
      rerouted: ['C'],
    });
  });

  it("calls a battery device's outcome uncertain", async () => {
    expect(await unplugDevice('A', 'Hub-A A-Sensor')).toMatchObject({
      cutOff: [],
      uncertain: ['Sensor'],
    });
  });

  it('grades the mesh without the device', async () => {
    expect((await unplugDevice('A', 'Hub-A A-B Hub-C')).grades).toMatchObject({
      meshGrade: 'D',
      subGrades: { coverage: 'F' },
    });
  });

  it('cuts everything off with the only border router, even a hidden one', async () => {
    expect(
      (await unplugDevice('Hub', 'Hub-A A-Sensor', { hiddenBorderRouter: true })).cutOff,
    ).toEqual(['A', 'Sensor']);
  });

  it('cannot predict one of two hidden border routers', async () => {
    expect(
      (await unplugDevice('Hub1', 'Hub1-A Hub2-A', { hiddenBorderRouter: true })).isPredictable,
    ).toBe(false);
  });
});

describe('Check my fix', () => {
  function buildWeakMesh(row: object, cached = false, offline: string[] = []) {
    return buildMesh('Hub-Sensor:1', {
      rows: { 'Sensor>Hub': { messageErrorRate: 0.2, ...row } },
      fields: { Sensor: { cached } },
      offline,
    });
  }

  async function findVerdict(recordsBefore, outcomeAfter) {
    const scans = await scanRecords(recordsBefore);
    const before = scans.report;
    return checkFix(before.findings[0], before, (await scans.runScan(outcomeAfter)).report).verdict;
  }

  it.each([
    ['fixed', { lqi: 3, avgRssi: -60, messageErrorRate: 0 }],
    ['better', { messageErrorRate: 0.02 }],
    ['better', { lqi: 2, avgRssi: -87, messageErrorRate: 0 }],
    ['same', { avgRssi: -93 }],
    ['same', {}],
    ['worse', { messageErrorRate: 0.5 }],
  ])('says %s for the live reading %j', async (verdict, row) => {
    expect(await findVerdict(buildWeakMesh({}), createAnswer(buildWeakMesh(row)))).toBe(verdict);
  });

  it('does not call an unchanged cached reading the same', async () => {
    expect(await findVerdict(buildWeakMesh({}, true), createAnswer(buildWeakMesh({}, true)))).toBe(
      'not_refreshed',
    );
  });

  it('does not call a reading from a failed source the same', async () => {
    expect(await findVerdict(buildWeakMesh({}), createFailure('home_assistant'))).toBe(
      'not_refreshed',
    );
  });

  it('says worse when the finding is gone because the device died', async () => {
    expect(
      await findVerdict(buildWeakMesh({}), createAnswer(buildWeakMesh({}, false, ['Sensor']))),
    ).toBe('worse');
  });

  it.each([
    [[], 'fixed'],
    [['Sensor'], 'better'],
    [['A', 'Sensor'], 'same'],
  ])('with %j still offline after a dead router says %s', async (offline, verdict) => {
    const mesh = 'Hub-A A-Sensor Hub-B';
    expect(
      await findVerdict(
        buildMesh(mesh, { offline: ['A', 'Sensor'] }),
        createAnswer(buildMesh(mesh, { offline })),
      ),
    ).toBe(verdict);
  });
});
