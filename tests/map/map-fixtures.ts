import { scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { buildScenarioHome, DEFAULT_SCENARIO, type Scenario } from '@/dev/simulator/scenario';
import { buildMapGraph } from '@/lib/map/build-graph';
import type { Circle, Rect } from '@/lib/map/geometry';
import { computeLayout } from '@/lib/map/layout/compute-layout';
import type { ScanReport } from '@/lib/model/scan';

const SEEDS = [1, 2, 3, 4, 5, 6];

export const HOMES: [name: string, scenario: Partial<Scenario>][] = [
  ['15 devices', { deviceCount: 15 }],
  ['70 devices', { deviceCount: 70 }],
  ['250 devices', { deviceCount: 250 }],
  ['a split network', { deviceCount: 70, faults: ['split_network'] }],
  ['a hidden border router', { deviceCount: 70, hiddenBorderRouter: true }],
  ['two networks', { deviceCount: 300 }],
];

export async function scanHome(scenario: Partial<Scenario> = {}) {
  return (await scanSimulatedHome(buildScenarioHome({ ...DEFAULT_SCENARIO, ...scenario }))).report;
}

export function buildMap(report: ScanReport) {
  const graph = buildMapGraph(report);
  return { report, graph, layout: computeLayout(graph) };
}

export function buildSeededMaps(scenario: Partial<Scenario>) {
  return Promise.all(SEEDS.map(async (seed) => buildMap(await scanHome({ ...scenario, seed }))));
}

/** Its links and routes stay, as they may in a shared file. */
export function omitDevice(report: ScanReport, deviceId: string): ScanReport {
  return { ...report, devices: report.devices.filter(({ id }) => id !== deviceId) };
}

export function findPairs<Item>(
  items: readonly Item[],
  isMatch: (first: Item, second: Item) => boolean,
) {
  return items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter((second) => isMatch(first, second))
      .map((second) => [first, second]),
  );
}

export function areCirclesOverlapping(first: Circle, second: Circle) {
  return Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius;
}

export function isCircleOverlappingRect({ x, y, radius }: Circle, rect: Rect) {
  const deltaX = Math.max(rect.x - x, 0, x - rect.x - rect.width);
  const deltaY = Math.max(rect.y - y, 0, y - rect.y - rect.height);
  return Math.hypot(deltaX, deltaY) < radius;
}
