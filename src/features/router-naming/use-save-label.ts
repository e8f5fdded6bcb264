import { listReporterIds } from '@/lib/analysis/topology/router-labels';
import type { RouterLabel } from '@/lib/model/decisions';
import type { DeviceInReport } from '@/src/hooks/use-device';
import { useHomeStore } from '@/src/store/home-store';

export interface LabelChoice extends Pick<RouterLabel, 'name' | 'borderRouterDeviceId'> {
  replacedAddress?: string | null;
}

/** Stores what an unidentified router is. A choice with neither name nor tie removes its label. */
export function useSaveLabel(): (router: DeviceInReport, choice: LabelChoice) => Promise<boolean> {
  const updateDecisions = useHomeStore((state) => state.updateDecisions);
  return ({ report, device }, { name, borderRouterDeviceId, replacedAddress }) =>
    updateDecisions((decisions) => {
      const { extAddress } = device.hardwareKeys;
      const isReplaced = (label: RouterLabel): boolean =>
        label.extAddress === extAddress ||
        label.extAddress === replacedAddress ||
        (borderRouterDeviceId !== null && label.borderRouterDeviceId === borderRouterDeviceId);
      const routerLabels = decisions.routerLabels.filter((label) => !isReplaced(label));
      if (extAddress !== null && (name ?? borderRouterDeviceId) !== null) {
        routerLabels.push({
          extAddress,
          name,
          borderRouterDeviceId,
          neighborDeviceIds: listReporterIds(report, device.id),
        });
      }
      return { routerLabels };
    });
}
