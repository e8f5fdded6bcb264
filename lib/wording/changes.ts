import type { Change } from '@/lib/model/change';
import type { ThreadRole } from '@/lib/model/thread';

import { getDeviceName, type NameSource } from './device-names';
import { ROLE_LABELS } from './labels';

/** Thread moves mains devices between these roles on its own. */
const ROTATING_ROLES: ThreadRole[] = ['leader', 'router', 'reed'];

export function describeChange(names: NameSource, change: Change): string {
  const subject =
    change.deviceId === null ? 'The mesh grade' : getDeviceName(names, change.deviceId);
  switch (change.kind) {
    case 'added':
      return `${subject} was added`;
    case 'removed':
      return `${subject} was removed`;
    case 'became_unreachable':
      return `${subject} went offline`;
    case 'recovered':
      return `${subject} is back online`;
    case 'grade_up':
      return `${subject} rose from ${change.fromGrade} to ${change.toGrade}`;
    case 'grade_down':
      return `${subject} fell from ${change.fromGrade} to ${change.toGrade}`;
    case 'role_changed': {
      const { fromRole, toRole } = change;
      const sentence = `${subject} changed from ${ROLE_LABELS[fromRole].toLowerCase()} to ${ROLE_LABELS[toRole].toLowerCase()}`;
      return ROTATING_ROLES.includes(fromRole) && ROTATING_ROLES.includes(toRole)
        ? `${sentence}, which is normal`
        : sentence;
    }
  }
}
