import { type Device, isRouter, isRouteRoot } from '@/lib/model/device';
import { colors } from '@/src/design-system/colors';

import type { IconName } from '../ui/Icon';

export function getReachabilityColor({ reachable, observed }: Device): string {
  if (reachable === false) return colors.error;
  return reachable && observed ? colors.accent : colors.unknownText;
}

export function getDeviceIcon(device: Device): IconName {
  if (isRouteRoot(device)) return 'globe';
  if (device.unidentified) return 'help-circle';
  if (isRouter(device)) return 'share-2';
  if (device.transport === 'wifi') return 'wifi';
  return device.threadRole === 'sleepy_end_device' ? 'moon' : 'cpu';
}
