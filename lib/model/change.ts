import type { Grade } from './grade';
import type { ThreadRole } from './thread';
import type { Timestamp } from './time';

export type Change =
  | { kind: 'added' | 'removed' | 'became_unreachable' | 'recovered'; deviceId: string }
  | { kind: 'role_changed'; deviceId: string; fromRole: ThreadRole; toRole: ThreadRole }
  /** A null `deviceId` is the mesh grade. */
  | { kind: 'grade_up' | 'grade_down'; deviceId: string | null; fromGrade: Grade; toGrade: Grade };

export type ChangeKind = Change['kind'];

/** The text of an event is produced by `describeChange` when it is shown or exported. */
export type ChangeEvent = Change & { id: string; scanId: string; at: Timestamp };
