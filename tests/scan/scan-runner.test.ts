import { describe, expect, it, vi } from 'vitest';

import { buildScan } from '@/lib/analysis/build-scan';
import { EMPTY_CERTIFICATION_LIST } from '@/lib/model/certification';
import { createRecord } from '@/lib/model/record';
import { SourceError } from '@/lib/model/source-issue';
import { CancelledError } from '@/lib/util/cancellation';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

import { buildMesh } from '../support/mesh';
import { createAnswer, createNode, scanRecords } from '../support/records';
import { createSignal, openRunner } from '../support/runner';

function createSource(channel, records, extra = {}) {
  const listedKinds = [channel === 'discovery' ? 'border_router' : 'node'];
  return {
    channel,
    fetchRecords: vi.fn(async () => ({ records, listedKinds, issues: [] })),
    ...extra,
  };
}

function createLampSource(reachable = true) {
  return createSource('home', [createNode('home', 'Lamp', { reachable })]);
}

function createDiscovery(name: string) {
  return createSource('discovery', [
    createRecord('discovery', 'border_router', name, { nodeLabel: name, reachable: true }),
  ]);
}

const FAILING_SOURCE = {
  channel: 'home_assistant',
  fetchRecords: () => Promise.reject(new SourceError({ code: 'timeout' })),
};

async function openScannedRunner(store = createMemoryStore()) {
  const runner = await openRunner(store);
  await runner.runScan(
    { sources: [createLampSource(), createDiscovery('Own Hub')] },
    createSignal(),
  );
  return runner;
}

describe('the scan runner', () => {
  it('saves a partial scan when one source fails', async () => {
    const { report } = await (
      await openRunner()
    ).runScan({ sources: [createLampSource(), FAILING_SOURCE] }, createSignal());
    expect(report.scan).toMatchObject({ status: 'partial', sourcesOk: ['home'] });
  });

  it('keeps the last good scan when no source answers', async () => {
    const runner = await openScannedRunner();
    expect((await runner.runScan({ sources: [FAILING_SOURCE] }, createSignal())).type).toBe(
      'no_answer',
    );
    expect(runner.state.report.scan.id).toBe('s1');
  });

  it('runs two scans one after the other', async () => {
    const runner = await openRunner();
    await Promise.all(
      [true, false].map((reachable) =>
        runner.runScan({ sources: [createLampSource(reachable)] }, createSignal()),
      ),
    );
    expect(runner.state.report.deviceScores[0].evidence.observations).toEqual([true, false]);
  });

  it('stores nothing when cancelled while a source ignores the signal', async () => {
    const items = new Map();
    const runner = await openScannedRunner(createMemoryStore(items));
    const itemsBefore = new Map(items);
    const controller = new AbortController();
    const fetchRecords = () => new Promise(() => controller.abort());
    await expect(
      runner.runScan({ sources: [{ channel: 'home', fetchRecords }] }, controller.signal),
    ).rejects.toThrow(CancelledError);
    expect(items).toEqual(itemsBefore);
  });

  it('leaves the previous state as it was when cancelled at any build step', async () => {
    const { state: previous } = await scanRecords(buildMesh('Hub-A A-Sensor'));
    const snapshot = structuredClone(previous);
    const input = {
      previous,
      outcomes: [createAnswer(buildMesh('Hub-B'))],
      startedAt: 0,
      finishedAt: 0,
      certifications: EMPTY_CERTIFICATION_LIST,
    };
    const countingCheckpoint = vi.fn();
    await buildScan(input, countingCheckpoint);
    for (const stepIndex of countingCheckpoint.mock.calls.keys()) {
      let callCount = 0;
      const checkpoint = async () =>
        callCount++ === stepIndex && Promise.reject(new CancelledError());
      await expect(buildScan(input, checkpoint)).rejects.toThrow(CancelledError);
    }
    expect(previous).toEqual(snapshot);
  });

  it('records no drop from a scan that went to the background', async () => {
    const runner = await openScannedRunner();
    const { report } = await runner.runScan(
      { sources: [createLampSource(false)], wasInterrupted: () => true },
      createSignal(),
    );
    expect(report).toMatchObject({ scan: { status: 'partial' }, changeEvents: [] });
  });

  it.each([
    [true, 'unchanged'],
    [false, 'saved'],
  ])('with saveOnlyChanges and reachable=%s ends as %s', async (reachable, type) => {
    const runner = await openScannedRunner();
    expect(
      (
        await runner.runScan(
          { sources: [createLampSource(reachable)], saveOnlyChanges: true },
          createSignal(),
        )
      ).type,
    ).toBe(type);
  });
});

describe('the "at home" rule', () => {
  async function scanOnNetwork(hubName: string, confirmAtHome?) {
    const runner = await openScannedRunner();
    const plainHttpSource = createSource('home_assistant', [], { requiresHomeNetwork: true });
    await runner.runScan(
      { sources: [createLampSource(), createDiscovery(hubName), plainHttpSource], confirmAtHome },
      createSignal(),
    );
    const borderRouters = runner.state.report.devices.filter((device) => device.isBorderRouter);
    return {
      wasTokenSent: plainHttpSource.fetchRecords.mock.calls.length > 0,
      reachableByHub: Object.fromEntries(
        borderRouters.map((device) => [device.displayName, device.reachable]),
      ),
    };
  }

  it('asks nothing when discovery finds a known border router', async () => {
    const confirmAtHome = vi.fn();
    expect((await scanOnNetwork('Own Hub', confirmAtHome)).wasTokenSent).toBe(true);
    expect(confirmAtHome).not.toHaveBeenCalled();
  });

  it("adds, drops and sends nothing on someone else's network", async () => {
    expect(await scanOnNetwork('Other Hub')).toEqual({
      wasTokenSent: false,
      reachableByHub: { 'Own Hub': true },
    });
  });

  it('asks once, and trusts the network when the user confirms', async () => {
    const confirmAtHome = vi.fn(async () => true);
    expect(await scanOnNetwork('New Hub', confirmAtHome)).toEqual({
      wasTokenSent: true,
      reachableByHub: { 'Own Hub': false, 'New Hub': true },
    });
    expect(confirmAtHome).toHaveBeenCalledOnce();
  });

  it('ignores a home service that reaches nothing from elsewhere', async () => {
    const runner = await openScannedRunner();
    expect(
      (
        await runner.runScan(
          { sources: [createLampSource(false), createDiscovery('Other Hub')] },
          createSignal(),
        )
      ).type,
    ).toBe('no_answer');
  });
});
