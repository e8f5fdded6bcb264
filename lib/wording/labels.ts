import type { Certified } from '@/lib/model/certification';
import type { Severity } from '@/lib/model/finding';
import type { SubGradeKey } from '@/lib/model/grade';
import type { BootReason, SourceChannel, Transport } from '@/lib/model/record';
import type { ThreadRole } from '@/lib/model/thread';

import { formatHex } from './format';

export const TRANSPORT_LABELS: Record<Transport, string> = {
  thread: 'Thread',
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  other: 'Other',
};

export const ROLE_LABELS: Record<ThreadRole, string> = {
  leader: 'Leader',
  router: 'Router',
  reed: 'Standby router',
  end_device: 'End device',
  sleepy_end_device: 'Sleepy device',
  border_router: 'Border router',
  none: 'No Thread role',
};

/** Every source is also the name of its main channel. */
export const SOURCE_LABELS: Record<SourceChannel, string> = {
  home: 'Apple Home',
  matter: 'Matter',
  discovery: 'Local network',
  home_assistant: 'Home Assistant',
  file: 'Diagnostics file',
};

export const SUB_GRADE_LABELS: Record<SubGradeKey, string> = {
  coverage: 'Coverage',
  depth: 'Depth',
  linkQuality: 'Link quality',
  partition: 'Partition',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  problem: 'Problem',
  warning: 'Warning',
  note: 'Note',
};

export const CERTIFIED_LABELS: Record<Certified, string> = {
  yes: 'Certified',
  no: 'Not certified',
  unknown: 'Unknown',
};

export const BOOT_REASON_LABELS: Record<BootReason, string> = {
  power_on: 'power being switched on',
  brown_out: 'a dip in its power',
  software_watchdog: 'a software freeze',
  hardware_watchdog: 'a hardware freeze',
  update: 'an update',
  software_reset: 'a software reset',
};

const ECOSYSTEM_NAMES = new Map<number | null, string>([
  [0x1349, 'Apple Home'],
  [0x1384, 'Apple Keychain'],
  [0x134b, 'Home Assistant'],
  [0x6006, 'Google Home'],
  [0x1217, 'Amazon Alexa'],
  [0x110a, 'SmartThings'],
  [0x117c, 'IKEA Home smart'],
  [0x115f, 'Aqara Home'],
  [0xfff1, 'Test controller'],
  [null, 'Unnamed ecosystem'],
]);

/** The ecosystem that owns a fabric, from the fabric's vendor id. */
export function getEcosystemName(vendorId: number | null): string {
  return ECOSYSTEM_NAMES.get(vendorId) ?? `Vendor ${formatHex(vendorId ?? 0, 4)}`;
}
