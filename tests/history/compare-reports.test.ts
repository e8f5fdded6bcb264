import { beforeEach, describe, expect, it } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { injectFault } from '@/dev/simulator/faults';
import { scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import type { SimulatedHome } from '@/dev/simulator/types';
import { SIMULATED_CERTIFICATIONS } from '@/dev/stand-ins/certifications';
import type { HomeState } from '@/lib/analysis/home-state';
import { applyDecisions } from '@/lib/analysis/revise-scan';
import { compareReports } from '@/lib/history/compare-reports';
import type { MatchDecision } from '@/lib/model/decisions';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { describeChange } from '@/lib/wording/changes';
import { describeWatchRound } from '@/lib/wording/watch';

import { createAnswer, createFailure, createNode, scanRecords } from '../support/records';

let home: SimulatedHome;
let before: HomeState;
beforeEach(async () => {
  home = createSimulatedHome({ seed: 4, deviceCount: 40 });
  before = await scanSimulatedHome(home);
});

async function rescanHome() {
  return (await scanSimulatedHome(home, before)).report;
}

describe('compareReports', () => {
  it('finds nothing in an unchanged home', async () => {
    expect(Object.values(compareReports(before.report, await rescanHome())).flat()).toEqual([]);
  });

  it('finds a device that went offline, and its finding', async () => {
    const [device] = injectFault(home, 'device_offline')!.culprits;
    const after = await rescanHome();
    const { worse, newFindings } = compareReports(before.report, after);
    expect(worse.map((change) => describeChange(after, change))).toEqual([
      `${device!.name} went offline`,
    ]);
    expect(newFindings.map((finding) => finding.kind)).toEqual(['device_offline']);
  });

  it('finds a device that was removed', async () => {
    const device = home.devices.find(({ role }) => role === 'wifi')!;
    home.devices = home.devices.filter((other) => other !== device);
    const after = await rescanHome();
    const { neutral } = compareReports(before.report, after);
    expect(neutral.map((change) => describeChange(after, change))).toEqual([
      `${device.name} was removed`,
    ]);
  });

  it('does not take a manual merge for a removal', async () => {
    const [left, right] = before.report.sourceRecords.filter(({ kind }) => kind === 'node');
    const merge: MatchDecision = {
      id: 'merge',
      kind: 'merge',
      leftRecordIds: [left!.id],
      rightRecordIds: [right!.id],
      decidedAt: 0,
    };
    const { report } = await applyDecisions(
      before,
      { ...before.decisions, matches: [merge] },
      SIMULATED_CERTIFICATIONS,
      createCheckpoint(),
    );
    expect(report.deviceScores).toHaveLength(before.report.deviceScores.length - 1);
    expect(compareReports(before.report, report).neutral.map(({ kind }) => kind)).not.toContain(
      'removed',
    );
  });
});

describe('a round of Watch', () => {
  const describeNextRound = async () =>
    describeWatchRound(before.report, await rescanHome()).map(({ text }) => text);

  it('reports a restart between two rounds', async () => {
    const [device] = injectFault(home, 'rebooting')!.culprits;
    expect(await describeNextRound()).toContain(`${device!.name} restarted`);
  });

  it('reports a drop between two rounds', async () => {
    const device = home.devices.find(
      ({ role, product, publishesDiagnostics }) =>
        role === 'router' && product && publishesDiagnostics,
    )!;
    device.detachCount++;
    expect(await describeNextRound()).toEqual([`${device.name} dropped out and came back`]);
  });

  it('does not resolve the finding of a source that has failed', async () => {
    const rawKeys = { extAddress: '1a2b3c4d5e6f7a8b' };
    const phoneRecords = [createNode('matter', 'Lamp', { rawKeys })];
    const scans = await scanRecords(phoneRecords, [
      createNode('home_assistant', 'Lamp', { rawKeys, reachable: false }),
    ]);
    const firstReport = scans.report;
    expect(scans.listFindings('source_disagreement')).toHaveLength(1);
    await scans.runScan(createAnswer(phoneRecords), createFailure('home_assistant'));
    expect(describeWatchRound(firstReport, scans.report)).toEqual([]);
  });

  it('does not say that an offline device came back', async () => {
    const [device] = injectFault(home, 'device_offline')!.culprits;
    const sentences = await describeNextRound();
    expect(sentences[0]).toBe(`${device!.name} went offline`);
    expect(sentences.join()).not.toContain('came back');
  });
});
