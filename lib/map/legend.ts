import { GRADES } from '@/lib/model/grade';
import { SIGNAL_LABELS } from '@/lib/wording/links';
import { LEGEND_LABELS, STATUS_LABELS } from '@/lib/wording/map';

import type { MapEdge, NodeStatus, NodeSymbol } from './graph';

interface NodeLegendItem {
  label: string;
  symbol: NodeSymbol;
}

interface EdgeLegendItem {
  label: string;
  edge: Pick<MapEdge, 'level' | 'usage'>;
}

export type LegendItem = NodeLegendItem | EdgeLegendItem;

export interface LegendSection {
  title: string;
  items: readonly LegendItem[];
}

function createNodeItem(label: string, symbol: Partial<NodeSymbol>): NodeLegendItem {
  return {
    label,
    symbol: { kind: 'router', status: 'A', isLeader: false, severity: null, ...symbol },
  };
}

function createStatusItem(status: NodeStatus): NodeLegendItem {
  return createNodeItem(STATUS_LABELS[status], { status });
}

export const SIGNAL_LEGEND = (['strong', 'good', 'fair', 'weak'] as const).map(
  (level): EdgeLegendItem => ({ label: SIGNAL_LABELS[level], edge: { level, usage: 'in_use' } }),
);

/** Shared by the legend sheet and the exported image. */
export const LEGEND_SECTIONS: readonly LegendSection[] = [
  {
    title: LEGEND_LABELS.roles,
    items: [
      createNodeItem(LEGEND_LABELS.borderRouter, { kind: 'border_router' }),
      createNodeItem(LEGEND_LABELS.possibleBorderRouter, {
        kind: 'possible_border_router',
        status: 'unidentified',
      }),
      createNodeItem(LEGEND_LABELS.leader, { isLeader: true }),
      createNodeItem(LEGEND_LABELS.router, {}),
      createNodeItem(LEGEND_LABELS.endDevice, { kind: 'end_device' }),
    ],
  },
  { title: LEGEND_LABELS.grades, items: GRADES.map(createStatusItem) },
  {
    title: LEGEND_LABELS.links,
    items: [
      ...SIGNAL_LEGEND,
      { label: STATUS_LABELS.not_measured, edge: { level: 'unknown', usage: 'in_use' } },
      { label: LEGEND_LABELS.lastKnownLink, edge: { level: 'unknown', usage: 'last_known' } },
      { label: LEGEND_LABELS.spareLink, edge: { level: 'good', usage: 'spare' } },
    ],
  },
  {
    title: LEGEND_LABELS.states,
    items: [
      createNodeItem(LEGEND_LABELS.culprit, { severity: 'problem' }),
      ...(['offline', 'unidentified', 'not_measured'] as const).map(createStatusItem),
    ],
  },
];
