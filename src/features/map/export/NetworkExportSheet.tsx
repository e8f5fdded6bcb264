import { type ReactNode, useState } from 'react';

import { waitForDelay } from '@/lib/util/cancellation';
import { describeError } from '@/lib/wording/errors';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Sheet } from '@/src/components/ui/Sheet';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useTask } from '@/src/hooks/use-task';
import { useServices } from '@/src/store/services-context';
import { useSetting } from '@/src/store/settings-store';

import type { MapDrawing } from '../use-map-drawing';
import { createNetworkExport, type NetworkExportKind } from './create-network-export';

/** Rendering blocks the JavaScript thread, so the spinner gets this long to appear first. */
const SPINNER_DELAY_MS = 50;

const KIND_OPTIONS = [
  { value: 'map', label: 'Map image' },
  { value: 'tree', label: 'Tree report' },
  { value: 'fabrics', label: 'Fabrics report' },
] as const;

const KIND_DESCRIPTIONS: Record<NetworkExportKind, string> = {
  map: 'The whole map as a PNG picture, with its legend and the date of the scan.',
  tree: 'A Markdown document of who connects through whom, with the quality of each link.',
  fabrics:
    'A Markdown document of each ecosystem, its devices and the pairing slots that they use.',
};

interface NetworkExportSheetProps {
  drawing: MapDrawing;
  initialKind: NetworkExportKind;
  onClose: () => void;
}

export function NetworkExportSheet({
  drawing,
  initialKind,
  onClose,
}: NetworkExportSheetProps): ReactNode {
  const services = useServices();
  const [kind, setKind] = useState(initialKind);
  const [anonymize, setAnonymize] = useSetting('anonymizeDefault');
  const { state, runTask } = useTask();
  const shareExport = (): void =>
    runTask(async (signal) => {
      await waitForDelay(SPINNER_DELAY_MS, signal);
      const { getRandomBytes } = services.crypto;
      await services.files.shareFile(
        createNetworkExport(drawing, { kind, anonymize, getRandomBytes }),
      );
    });
  return (
    <Sheet title="Export the network" onClose={onClose}>
      <SegmentedControl
        label="What to export"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <AppText>{KIND_DESCRIPTIONS[kind]}</AppText>
      <SwitchRow
        icon="eye-off"
        title="Anonymize"
        detail="Replaces device and network names, and removes fabric labels."
        value={anonymize}
        onChange={setAnonymize}
      />
      {!anonymize && (
        <InlineMessage
          tone="caution"
          text="The names in your home will be visible to anyone who gets this."
        />
      )}
      {state.status === 'failed' && (
        <InlineMessage tone="error" text={describeError(state.error)} />
      )}
      <Button label="Share" icon="share" busy={state.status === 'running'} onPress={shareExport} />
    </Sheet>
  );
}
