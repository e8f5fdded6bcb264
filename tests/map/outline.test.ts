import { describe, expect, it } from 'vitest';

import { buildFabricsOutline } from '@/lib/map/outline/fabrics-outline';
import { addRowTransitions, listVisibleRows, type OutlineEntry } from '@/lib/map/outline/outline';
import { writeOutlineReport } from '@/lib/map/outline/outline-report';
import { buildTreeOutline } from '@/lib/map/outline/tree-outline';

import { scanHome } from './map-fixtures';

const report = await scanHome();

function createEntry(title: string, depth: number): OutlineEntry {
  return { key: title, title, depth, detail: 'Detail', deviceId: null, symbol: null };
}

const ENTRIES = [
  createEntry('Network', 0),
  createEntry('Hub', 1),
  createEntry('Plug', 2),
  createEntry('Sensor', 3),
  createEntry('Lamp', 2),
];

describe('the tree', () => {
  const rows = listVisibleRows(buildTreeOutline(report), new Set());
  const findRow = (deviceId: string) => rows.find(({ entry }) => entry.deviceId === deviceId)!;

  it('puts each device under its next hop', () => {
    const parentIds = report.routes.map(
      ({ deviceId }) => rows[findRow(deviceId).parentIndex!]!.entry.deviceId,
    );
    expect(parentIds).toEqual(report.routes.map(({ nextHopDeviceId }) => nextHopDeviceId));
  });

  it('shows a weak link on its branch', () => {
    const [culpritId] = report.findings.find(
      ({ kind }) => kind === 'weak_link_in_use',
    )!.culpritDeviceIds;
    expect(findRow(culpritId!).entry.branch!.description).toMatch(/^Weak, −\d+ dBm$/);
  });
});

describe('the fabrics', () => {
  const [heading, firstDevice] = buildFabricsOutline(report);

  it('name the ecosystem, its label and its device count', () => {
    const detail = `Alder Cottage · ${report.fabrics[0]!.deviceIds.length} devices`;
    expect(heading).toMatchObject({ title: 'Home Assistant', detail });
  });

  it('list a device with no free slot first', () => {
    expect(firstDevice!.detail).toBe('Full · 5 of 5 slots used, 1 visible');
  });

  it('list a Matter device whose fabrics were not read apart', () => {
    const [unreadId, ...deviceIds] = report.fabrics[0]!.deviceIds;
    const entries = buildFabricsOutline({
      ...report,
      fabrics: [{ ...report.fabrics[0]!, deviceIds }],
    });
    expect(entries.slice(-2)).toMatchObject([
      { title: 'Fabrics not read' },
      { deviceId: unreadId },
    ]);
  });
});

describe('folding', () => {
  it('hides only the descendants of a collapsed row', () => {
    const titles = listVisibleRows(ENTRIES, new Set(['Plug'])).map(({ entry }) => entry.title);
    expect(titles).toEqual(['Network', 'Hub', 'Plug', 'Lamp']);
  });

  it('is offered only on rows with children', () => {
    expect(listVisibleRows(ENTRIES, new Set()).map(({ expanded }) => expanded)).toEqual([
      true,
      true,
      true,
      null,
      null,
    ]);
  });

  it('slides a revealed row out of its parent, and later rows down from where they were', () => {
    const rows = addRowTransitions(
      listVisibleRows(ENTRIES, new Set()),
      listVisibleRows(ENTRIES, new Set(['Plug'])),
    );
    expect(rows.map(({ startIndex }) => startIndex)).toEqual([0, 1, 2, 2, 3]);
  });
});

describe('the Markdown report', () => {
  it('nests devices under a heading', () => {
    expect(writeOutlineReport('Tree', 'Today', ENTRIES.slice(0, 3))).toBe(
      '# Tree\n\nToday\n\n## Network\n\nDetail\n\n- **Hub**: Detail\n  - **Plug**: Detail\n',
    );
  });

  it('keeps Markdown and HTML in a name as text', () => {
    expect(writeOutlineReport('Tree', 'Today', [createEntry('<b>*Lamp*\n# [x]', 1)])).toContain(
      '- **&lt;b&gt;\\*Lamp\\* \\# \\[x\\]**',
    );
  });

  it('says so when there is nothing to list', () => {
    expect(writeOutlineReport('Fabrics', 'Today', [])).toContain('Not measured');
  });
});
