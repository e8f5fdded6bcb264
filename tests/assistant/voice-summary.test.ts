import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, it, vi } from 'vitest';

import { SIMULATED_CERTIFICATIONS } from '@/dev/stand-ins/certifications';
import { applyDecisions } from '@/lib/analysis/revise-scan';
import { buildVoiceSummary } from '@/lib/assistant/voice-summary';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { SIRI_PHRASES } from '@/lib/wording/answers';
import { syncVoiceSummary } from '@/src/features/voice/sync-voice-summary';
import { createAssistantServices } from '@/src/platform/assistant';
import { getDialogStore } from '@/src/store/dialog-store';
import { getHomeStore } from '@/src/store/home-store';

import { scanFaultyHome } from './faulty-home';

let home;
beforeAll(async () => {
  home = await scanFaultyHome(40);
});

describe('buildVoiceSummary', () => {
  const buildWithScan = (change) =>
    buildVoiceSummary({ ...home.report, scan: { ...home.report.scan, ...change } });

  it('speaks the score and the mesh grade', () => {
    expect(buildWithScan({ homeScore: 81, meshGrade: 'C' }).answers.score).toBe(
      'Your home health score is 81 out of 100, and your mesh grade is C.',
    );
  });

  it('speaks no number for a score that was not measured', () => {
    expect(buildWithScan({ homeScore: null }).answers.score).toContain('score was not measured');
  });

  it('says that a scan was partial', () => {
    expect(buildWithScan({ status: 'partial' }).answers.attention).toMatch(
      /The scan was partial\.$/,
    );
  });

  it('speaks devices that went offline before other changes', () => {
    expect(buildVoiceSummary(home.report).answers.changes.match(/went offline/g)).toHaveLength(3);
  });

  it('does not claim that nothing changed after a first scan', () => {
    expect(buildVoiceSummary(home.firstReport).answers.changes).toContain('no earlier scan');
  });

  it('lists each identified device as an automation object', () => {
    const { devices } = buildVoiceSummary(home.report);
    const { id, displayName, room } = home.devices.offline;
    const { score, grade } = home.report.deviceScores.find(({ deviceId }) => deviceId === id);
    expect(devices).toHaveLength(40);
    expect(devices).toContainEqual({
      id,
      name: displayName,
      room,
      score,
      grade,
      reachable: false,
      transport: 'thread',
      needsAttention: true,
    });
  });

  it.each(['attention', 'changes'])('leaves a muted device out of the %s answer', async (topic) => {
    const { id, displayName } = home.devices.downRouter;
    const decisions = { ...home.state.decisions, mutedDeviceIds: [id] };
    const muted = await applyDecisions(
      home.state,
      decisions,
      SIMULATED_CERTIFICATIONS,
      createCheckpoint(),
    );
    expect(buildVoiceSummary(home.report).answers[topic]).toContain(displayName);
    expect(buildVoiceSummary(muted.report).answers[topic]).not.toContain(displayName);
  });
});

describe('syncVoiceSummary', () => {
  function startSync(writeSummary = vi.fn(async () => {})) {
    const services = { voiceSummary: { writeSummary, removeSummary: vi.fn(async () => {}) } };
    const homeStore = getHomeStore(services);
    const runner = { state: { report: home.firstReport } };
    homeStore.setState({ runner, latestReport: home.firstReport });
    syncVoiceSummary(services);
    return { ...services.voiceSummary, services, homeStore, runner };
  }

  it('writes the summary of each new report', () => {
    const { writeSummary, homeStore, runner } = startSync();
    runner.state = home.state;
    homeStore.getState().syncWithRunner();
    expect(writeSummary.mock.calls).toEqual(
      [home.firstReport, home.report].map((report) => [buildVoiceSummary(report)]),
    );
  });

  it('writes nothing when a guest home is opened', () => {
    const { writeSummary, homeStore } = startSync();
    homeStore.getState().setViewedScan({ kind: 'guest', title: 'file', report: home.report });
    expect(writeSummary).toHaveBeenCalledOnce();
  });

  it('writes nothing for a scan that ends during Delete all data', () => {
    const { writeSummary, homeStore } = startSync();
    homeStore.setState({ runner: null });
    homeStore.setState({ latestReport: home.report });
    homeStore.setState({ runner: { state: null } });
    expect(writeSummary).toHaveBeenCalledOnce();
  });

  it('removes the summary when a home without a scan is opened', () => {
    const { removeSummary, homeStore } = startSync();
    homeStore.setState({ runner: { state: null } });
    expect(removeSummary).toHaveBeenCalledOnce();
  });

  it('tells the user of a failed write', async () => {
    const { services } = startSync(() => Promise.reject(new Error('ENOSPC')));
    await expect
      .poll(() => getDialogStore(services).getState().dialog?.title)
      .toBe('Siri was not updated');
  });
});

it('removes the summary only after a write that is under way', async () => {
  const completedCalls = [];
  const { voiceSummary } = createAssistantServices({
    writeSummary: async () => {
      await new Promise((resolve) => setTimeout(resolve));
      completedCalls.push('write');
    },
    removeSummary: async () => void completedCalls.push('remove'),
  });
  await Promise.all([voiceSummary.writeSummary({}), voiceSummary.removeSummary()]);
  expect(completedCalls).toEqual(['write', 'remove']);
});

it.each(Object.values(SIRI_PHRASES))('registers the suggested phrase "%s" with Siri', (phrase) => {
  const source = readFileSync('modules/assistant/app-intents/HopsightShortcuts.swift', 'utf8');
  expect(source).toContain(`"${phrase.replace('Hopsight', '\\(.applicationName)')}"`);
});
