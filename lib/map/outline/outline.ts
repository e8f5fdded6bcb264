import type { FabricSlots } from '@/lib/model/device';

import type { MapEdge, NodeSymbol } from '../graph';

/** One line of the Tree or Fabrics view. An outline lists its entries depth first. */
export interface OutlineEntry {
  key: string;
  depth: number;
  title: string;
  detail: string;
  /** Null for a heading. */
  deviceId: string | null;
  symbol: NodeSymbol | null;
  /** The link to the entry's parent, and its quality in words. */
  branch?: Pick<MapEdge, 'level' | 'usage'> & { description: string; parentName: string };
  slots?: FabricSlots | null;
}

/** An entry that is not hidden inside a collapsed one. */
export interface OutlineRow {
  entry: OutlineEntry;
  index: number;
  parentIndex: number | null;
  /** Null for an entry without children. */
  expanded: boolean | null;
}

export function listVisibleRows(
  entries: readonly OutlineEntry[],
  collapsedKeys: ReadonlySet<string>,
): OutlineRow[] {
  const rows: OutlineRow[] = [];
  const lastIndexByDepth: number[] = [];
  let collapsedDepth = Infinity;
  entries.forEach((entry, entryIndex) => {
    const { depth, key } = entry;
    if (depth > collapsedDepth) return;
    const hasChildren = (entries[entryIndex + 1]?.depth ?? 0) > depth;
    const expanded = hasChildren ? !collapsedKeys.has(key) : null;
    collapsedDepth = expanded === false ? depth : Infinity;
    lastIndexByDepth[depth] = rows.length;
    rows.push({
      entry,
      index: rows.length,
      parentIndex: lastIndexByDepth[depth - 1] ?? null,
      expanded,
    });
  });
  return rows;
}

/** A row with the position from which it moves when another is folded or unfolded. */
export interface AnimatedRow extends OutlineRow {
  startIndex: number;
  isEntering: boolean;
}

/** A row starts at its index in `previousRows`. One that was hidden starts where its parent does. */
export function addRowTransitions(
  rows: readonly OutlineRow[],
  previousRows: readonly OutlineRow[],
): AnimatedRow[] {
  const previousIndexes = new Map(previousRows.map(({ entry, index }) => [entry.key, index]));
  const animatedRows: AnimatedRow[] = [];
  for (const row of rows) {
    const previousIndex = previousIndexes.get(row.entry.key);
    const parent = row.parentIndex === null ? undefined : animatedRows[row.parentIndex];
    const startIndex = previousIndex ?? parent?.startIndex ?? row.index;
    animatedRows.push({ ...row, startIndex, isEntering: previousIndex === undefined });
  }
  return animatedRows;
}
