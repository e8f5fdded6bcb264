import type { FixVerdict } from '@/lib/analysis/compare/check-fix';
import type { Finding, FindingKind } from '@/lib/model/finding';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import type { SourceKind } from '@/lib/model/record';
import { indexDevices, indexRoutes } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { formatDeviceNames, getDeviceName, getDeviceNameWithRoom } from './device-names';
import { capitalizeFirst, formatCount } from './format';
import { CONTROLLER_NAMES } from './sources';

export interface FindingText {
  title: string;
  /** The one next step. */
  action: string;
}

interface Subject {
  report: ScanReport;
  finding: Finding;
  /** The first culprit's name, and the same with its room. */
  name: string;
  nameWithRoom: string;
  affectedCount: number;
}

function findEvidence<Kind extends FindingEvidence['kind']>(
  { evidence }: Finding,
  kind: Kind,
): Extract<FindingEvidence, { kind: Kind }> | undefined {
  return evidence.find(
    (fact): fact is Extract<FindingEvidence, { kind: Kind }> => fact.kind === kind,
  );
}

function describeControllerRestart(source: SourceKind): string {
  return source === 'home_assistant'
    ? 'Restart the Matter Server in Home Assistant.'
    : 'Restart your home hub, the HomePod or Apple TV.';
}

function describeWeakLink({ report, finding, name, nameWithRoom }: Subject): FindingText {
  const { culpritDeviceIds } = finding;
  if (culpritDeviceIds.length > 1) {
    return {
      title: `${culpritDeviceIds.length} devices connect over a faint signal`,
      action: `They work for now. If one turns slow, add a mains-powered Thread device near it, starting with ${nameWithRoom}.`,
    };
  }
  const nextHopId = indexRoutes(report.routes).get(culpritDeviceIds[0] ?? '')?.nextHopDeviceId;
  // The owner cannot find a router that has no name.
  const place =
    nextHopId && !indexDevices(report.devices).get(nextHopId)?.unidentified
      ? `between ${nameWithRoom} and ${getDeviceNameWithRoom(report, nextHopId)}`
      : `near ${nameWithRoom}, towards the middle of your home`;
  const remedy = `a mains-powered Thread device, such as a smart plug, ${place}.`;
  return finding.severity === 'problem'
    ? { title: `${name} has a poor connection`, action: `Put ${remedy}` }
    : { title: `${name} connects over a faint signal`, action: `If it turns slow, put ${remedy}` };
}

function describeOfflineAction({ finding, nameWithRoom }: Subject): string {
  const battery = findEvidence(finding, 'battery');
  if (battery?.isLow) return `Replace the battery in ${nameWithRoom}.`;
  return battery
    ? `Take the battery out of ${nameWithRoom} for 10 seconds, then put it back.`
    : `Check that ${nameWithRoom} has power, and switch it off and on again.`;
}

const DESCRIBERS: Record<FindingKind, (subject: Subject) => FindingText> = {
  controller_down: ({ finding }) => {
    const source = findEvidence(finding, 'all_nodes_unreachable')?.source ?? 'home';
    return {
      title: `${capitalizeFirst(CONTROLLER_NAMES[source])} cannot reach any Matter device`,
      action: `${describeControllerRestart(source)} Do not reset your devices: they are not the cause.`,
    };
  },
  border_router_down: ({ name, nameWithRoom, affectedCount }) => ({
    title:
      affectedCount > 0
        ? `Border router ${name} is offline, cutting off ${formatCount(affectedCount, 'device')}`
        : `Border router ${name} is offline`,
    action: `Check that ${nameWithRoom} has power and is connected to your home network.`,
  }),
  thread_unreachable: ({ finding }) => {
    const source = findEvidence(finding, 'thread_nodes_unreachable')?.source ?? 'home';
    const remedy =
      source === 'home_assistant'
        ? 'Check that Home Assistant has IPv6 turned on and is on the same network as your border router.'
        : 'Put this phone on the same network as your border router, with no VPN, so that IPv6 gets through.';
    return {
      title: `${capitalizeFirst(CONTROLLER_NAMES[source])} has no way into your Thread network`,
      action: `${remedy} Do not reset your devices.`,
    };
  },
  split_network: ({ finding, nameWithRoom, affectedCount }) =>
    finding.severity === 'problem'
      ? {
          title: `Your Thread network has split, leaving ${formatCount(affectedCount, 'device')} apart`,
          action: `Restart ${nameWithRoom} so that it rejoins the rest.`,
        }
      : {
          title: 'Your Thread network may have split, or its ids may be old',
          action: `In Home Assistant, re-interview ${nameWithRoom} to refresh its data.`,
        },
  router_down: ({ name, nameWithRoom, affectedCount }) => ({
    title: `${name} is offline and took ${formatCount(affectedCount, 'device')} with it`,
    action: `Restore power to ${nameWithRoom}. The rest should return within a few minutes.`,
  }),
  dropping_together: ({ name, nameWithRoom, affectedCount }) => ({
    title: `${name} keeps dropping out and takes ${formatCount(affectedCount, 'device')} with it`,
    action: `Make sure that ${nameWithRoom} always has power: look for a wall switch, a timer or a loose socket.`,
  }),
  rebooting: ({ finding, name, nameWithRoom }) => {
    const bootReason = findEvidence(finding, 'reboots')?.bootReason;
    if (bootReason === 'power_on') {
      return {
        title: `Is ${name} on a wall switch?`,
        action: `Leave the power to ${nameWithRoom} on, and switch it from an app instead.`,
      };
    }
    return {
      title: `${name} keeps restarting`,
      action:
        bootReason === 'brown_out'
          ? `Try ${nameWithRoom} on another socket or with a fresh battery: its power is dipping.`
          : `Update the firmware of ${nameWithRoom} in its maker's app.`,
    };
  },
  interference: ({ name, nameWithRoom }) => ({
    title: `Something is interfering with ${name}`,
    action: `Move Wi-Fi routers, USB 3 drives and microwaves at least a metre from ${nameWithRoom}.`,
  }),
  weak_link_in_use: describeWeakLink,
  device_offline: (subject) => ({
    title: `${subject.name} is offline`,
    action: describeOfflineAction(subject),
  }),
  flapping: ({ finding, name, nameWithRoom }) =>
    finding.culpritDeviceIds.length === 0
      ? {
          title: 'Your whole home keeps dropping out at once',
          action:
            'Check the power and network cable of your hub or Home Assistant. The devices are not the cause.',
        }
      : {
          title: `${name} keeps dropping in and out`,
          action: `Check the battery or power supply of ${nameWithRoom}.`,
        },
  source_disagreement: ({ finding, affectedCount }) => {
    const source = findEvidence(finding, 'source_disagreement')?.failingSource ?? 'home';
    return {
      title: `${capitalizeFirst(CONTROLLER_NAMES[source])} cannot reach ${formatCount(affectedCount, 'working device')}`,
      action: describeControllerRestart(source),
    };
  },
  separate_networks: ({ finding }) => ({
    title: `You have ${finding.evidence.length} separate Thread networks`,
    action: 'They do not extend each other. Pair new devices to the largest one.',
  }),
  fabric_table_full: ({ name, nameWithRoom }) => ({
    title: `${name} has no pairing slot left`,
    action: `Before you pair ${nameWithRoom} with another app, remove it from one that you no longer use.`,
  }),
  leftover_pairing: ({ finding, name }) => ({
    title: `${name} has a leftover pairing`,
    action: `Delete the old, unreachable entry for ${name} in ${findEvidence(finding, 'unreachable_duplicate')?.source === 'home_assistant' ? 'Home Assistant' : 'the Home app'}.`,
  }),
  single_point_of_failure: ({ report, finding, name, nameWithRoom }) =>
    findEvidence(finding, 'sole_path')?.isOnlyBorderRouter
      ? {
          title: `${name} is its network's only border router`,
          action:
            'Add a second border router to the same network, so that one outage does not stop it.',
        }
      : {
          title: `Part of your mesh relies on ${name} alone`,
          action: `Add a mains-powered Thread device near ${nameWithRoom} to give ${formatDeviceNames(report, finding.affectedDeviceIds, 2)} a second path.`,
        },
};

export function describeFinding(report: ScanReport, finding: Finding): FindingText {
  const [culpritId = ''] = finding.culpritDeviceIds;
  return DESCRIBERS[finding.kind]({
    report,
    finding,
    name: getDeviceName(report, culpritId),
    nameWithRoom: getDeviceNameWithRoom(report, culpritId),
    affectedCount: finding.affectedDeviceIds.length,
  });
}

/** Why a device that answers still needs attention. */
export const CULPRIT_LABELS: Partial<Record<FindingKind, string>> = {
  split_network: 'Split off',
  dropping_together: 'Keeps dropping out',
  rebooting: 'Keeps restarting',
  interference: 'Interference',
  weak_link_in_use: 'Poor connection',
  flapping: 'Keeps dropping out',
};

export const FIX_VERDICT_TEXTS: Record<FixVerdict, { title: string; detail: string }> = {
  fixed: { title: 'Fixed', detail: 'The new readings no longer show this finding.' },
  better: { title: 'Better', detail: 'The readings improved, but the finding is not fully gone.' },
  same: {
    title: 'The same',
    detail:
      'Fresh readings show no change. A mesh can take a few minutes to settle, and drops and restarts stay on record for 7 days.',
  },
  worse: {
    title: 'Worse',
    detail: 'The readings are worse than before. Consider undoing your change.',
  },
  not_refreshed: {
    title: 'Could not tell',
    detail:
      'No fresh reading came from these devices, only cached ones. Re-interview them in Home Assistant and check again. If you use a diagnostics file, open a new one.',
  },
};
