import type { FindingEvidence } from './finding-evidence';

/** In order of precedence: what an earlier kind explains is not reported again. */
export const FINDING_KINDS = [
  'controller_down',
  'border_router_down',
  'thread_unreachable',
  'split_network',
  'router_down',
  'dropping_together',
  'rebooting',
  'interference',
  'weak_link_in_use',
  'device_offline',
  'flapping',
  'source_disagreement',
  'separate_networks',
  'fabric_table_full',
  'leftover_pairing',
  'single_point_of_failure',
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export const SEVERITIES = ['problem', 'warning', 'note'] as const;
export type Severity = (typeof SEVERITIES)[number];

export interface Finding {
  /** Stable across scans while the cause lasts. It may embed a device or network id. */
  id: string;
  kind: FindingKind;
  severity: Severity;
  culpritDeviceIds: string[];
  affectedDeviceIds: string[];
  evidence: FindingEvidence[];
  /** The user dismissed it, or muted every device that it concerns. */
  dismissed: boolean;
}
