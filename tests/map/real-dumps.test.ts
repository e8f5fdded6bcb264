import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { buildTreeOutline } from '@/lib/map/outline/tree-outline';

import { areCirclesOverlapping, buildMap, findPairs } from './map-fixtures';
import { importContents } from '../support/runner';
import { listRealDumpPaths, SHARED_DIR } from '../support/shared-data';

/** The scan of all dumps together, then that of each alone. */
async function scanRealDumps() {
  const dumps = listRealDumpPaths().map((filePath) => readFileSync(filePath));
  const states = await Promise.all(
    [dumps, ...dumps.map((dump) => [dump])].map((files) => importContents(files)),
  );
  return states.map(({ report }) => report);
}

describe.skipIf(!SHARED_DIR)('maps of real device dumps (needs SHARED_DIR)', () => {
  it('have no overlapping nodes', async () => {
    for (const report of await scanRealDumps()) {
      expect(findPairs(buildMap(report).layout.circles, areCirclesOverlapping)).toEqual([]);
    }
  });

  it('list every node in the tree', async () => {
    for (const report of await scanRealDumps()) {
      expect(buildTreeOutline(report).filter(({ deviceId }) => deviceId !== null)).toHaveLength(
        report.devices.length,
      );
    }
  });
});
