import { type ReactNode, useState } from 'react';

import { searchMapDevices } from '@/lib/map/search-devices';
import type { ScanReport } from '@/lib/model/scan';
import { describePath } from '@/lib/wording/map';
import { DeviceRow } from '@/src/components/mesh/DeviceRow';
import { AppText } from '@/src/components/ui/AppText';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { SearchField } from '@/src/components/ui/SearchField';
import { Sheet } from '@/src/components/ui/Sheet';

interface MapSearchSheetProps {
  report: ScanReport;
  onSelect: (deviceId: string) => void;
  onClose: () => void;
}

/** Lists every node with its path, so it is also the map's equivalent for screen readers. */
export function MapSearchSheet({ report, onSelect, onClose }: MapSearchSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const devices = searchMapDevices(report, query);
  return (
    <Sheet title="Find on the map" onClose={onClose}>
      <SearchField label="Name, room or maker" query={query} onChange={setQuery} autoFocus />
      {devices.length === 0 && <AppText>No device matches. Try fewer words.</AppText>}
      <PagedRows
        items={devices}
        renderRow={(device) => (
          <DeviceRow
            key={device.id}
            report={report}
            device={device}
            detail={describePath(report, device)}
            onPress={() => onSelect(device.id)}
          />
        )}
      />
    </Sheet>
  );
}
