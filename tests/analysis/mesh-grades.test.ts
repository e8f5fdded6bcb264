import { describe, expect, it } from 'vitest';

import { combineSubGrades } from '@/lib/analysis/scoring/mesh-grades';

import { buildMesh, type MeshOptions } from '../support/mesh';
import { createAnswer, scanRecords } from '../support/records';

async function findSubGrades(description: string, options?: MeshOptions) {
  return (await scanRecords(buildMesh(description, options))).report.scan.subGrades;
}

describe('sub-grades', () => {
  it.each([
    ['Hub-Sensor', 'A'],
    ['Hub-A A-B', 'A'],
    ['Hub-A Hub-B Hub-C A-D D-E', 'B'],
    ['Hub-A Hub-B A-C C-D', 'C'],
    ['Hub-A A-B B-C', 'D'],
    ['Hub-A A-B B-C C-D', 'F'],
    ['Hub-A B-C', 'F'],
    ['A-B', null],
  ])('grades the coverage of %s as %s', async (description, grade) => {
    expect((await findSubGrades(description)).coverage).toBe(grade);
  });

  it.each([
    [3, 'A'],
    [4, 'B'],
    [5, 'C'],
    [6, 'D'],
    [7, 'F'],
  ])('grades a depth of %i hops as %s', async (hopCount, grade) => {
    const chain = Array.from(
      { length: hopCount },
      (_, index) => `${index ? `R${index}` : 'Hub'}-R${index + 1}`,
    );
    expect((await findSubGrades(chain.join(' '))).depth).toBe(grade);
  });

  it.each([
    [3, 3, 'A'],
    [3, 2, 'B'],
    [2, 2, 'C'],
    [2, 1, 'D'],
    [1, 1, 'F'],
  ])('grades links of LQI %i and %i as %s', async (first, second, grade) => {
    expect((await findSubGrades(`Hub-A:${first} Hub-B:${second}`)).linkQuality).toBe(grade);
  });

  it("counts an unreachable device's links in no grade", async () => {
    expect((await findSubGrades('Hub-A Hub-B:1', { offline: ['B'] })).linkQuality).toBe('A');
  });

  it('leaves routers behind one that publishes no table out of coverage', async () => {
    expect(
      (await findSubGrades('Hub-A Hub-B B-C B-D', { thread: { B: { neighbors: null } } })).coverage,
    ).toBe('A');
  });

  it('measures nothing in a home without Thread', async () => {
    expect(await findSubGrades('Wifi')).toEqual({
      coverage: null,
      depth: null,
      linkQuality: null,
      partition: null,
    });
  });
});

describe('the partition sub-grade', () => {
  const otherId = { partitionId: 2 };

  it.each<[string, string, MeshOptions, string | null]>([
    ['two routers disagree', 'A B', { thread: { B: otherId } }, 'F'],
    [
      'the other id is on another network',
      'A B',
      { thread: { B: { ...otherId, extPanId: '0b6e52d1f4a97c38' } } },
      'A',
    ],
    [
      'the other id is from an unreachable router',
      'A B',
      { thread: { B: otherId }, offline: ['B'] },
      'A',
    ],
    [
      'a router without a network id disagrees',
      'A B',
      { thread: { B: { ...otherId, extPanId: null } } },
      'F',
    ],
    ["only an end device's cached id differs", 'A-Sensor', { thread: { Sensor: otherId } }, 'A'],
    [
      "an end device's live id differs",
      'A-Sensor',
      { thread: { Sensor: otherId }, fields: { Sensor: { cached: false } } },
      'F',
    ],
    [
      "only end devices' cached ids exist and they differ",
      'Sensor1 Sensor2',
      { thread: { Sensor2: otherId } },
      null,
    ],
    [
      'a border router announces the id with reversed bytes',
      'Hub-A',
      { thread: { Hub: { partitionId: 0x01000000 } } },
      'A',
    ],
  ])('when %s', async (_condition, description, options, grade) => {
    expect((await findSubGrades(description, options)).partition).toBe(grade);
  });

  it('does not compare an id that could not be read again with current ones', async () => {
    const scans = await scanRecords(buildMesh('A-B'));
    await scans.runScan(
      createAnswer(
        buildMesh('A-B', {
          thread: { A: otherId },
          fields: { B: { incomplete: true, thread: null } },
        }),
      ),
    );
    expect(scans.report.scan.subGrades.partition).toBe('A');
  });
});

describe('the mesh grade', () => {
  it.each([
    ['A', 'A', 'A'],
    ['A', 'B', 'A'],
    ['C', 'B', 'B'],
    ['A', 'F', 'D'],
    ['A', null, null],
    ['F', null, 'D'],
    [null, null, null],
  ] as const)('of %s and %s is %s', (coverage, depth, meshGrade) => {
    expect(combineSubGrades({ coverage, depth, linkQuality: null, partition: null })).toBe(
      meshGrade,
    );
  });
});
