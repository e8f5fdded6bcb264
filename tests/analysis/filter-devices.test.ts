import { describe, expect, it } from 'vitest';

import { EMPTY_FILTER, filterDevices } from '@/lib/analysis/devices/filter-devices';

import { buildMesh } from '../support/mesh';
import { scanRecords } from '../support/records';

describe('the device list', () => {
  it.each([
    [{}, ['Wifi', 'Hub', 'Plug2', 'Plug10']],
    [{ query: ' SEJOUR plug' }, ['Plug2']],
    [{ transport: 'wifi' }, ['Wifi']],
    [{ role: 'border_router' }, ['Hub']],
    [{ grade: 'F' }, ['Wifi']],
    [{ unmatchedOnly: true }, []],
  ])('filtered by %j is %j', async (filter, expectedNames) => {
    const { report } = await scanRecords(
      buildMesh('Hub-Plug10 Hub-Plug2 Plug2-Unknown Wifi', {
        offline: ['Wifi'],
        fields: { Plug2: { room: 'Séjour' } },
      }),
    );
    expect(
      filterDevices(report, { ...EMPTY_FILTER, ...filter }).map((device) => device.displayName),
    ).toEqual(expectedNames);
  });
});
