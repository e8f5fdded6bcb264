import type { MatchDecision } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';

import { areKeptApart } from './match-decisions';
import { getScopeBit } from './match-keys';

export interface RecordGroup {
  /** The smallest record id in the group. */
  id: string;
  records: SourceRecord[];
  scopeMask: number;
}

/** The records that are one device so far. Each record starts alone. */
export class RecordGroups {
  private readonly groupByRecord = new Map<SourceRecord, RecordGroup>();

  constructor(private readonly decisions: readonly MatchDecision[]) {}

  getGroup(record: SourceRecord): RecordGroup {
    return (
      this.groupByRecord.get(record) ?? {
        id: record.id,
        records: [record],
        scopeMask: getScopeBit(record),
      }
    );
  }

  /** Joins two records unless the user keeps their groups apart. */
  joinRecords(firstRecord: SourceRecord, secondRecord: SourceRecord): void {
    const first = this.getGroup(firstRecord);
    const second = this.getGroup(secondRecord);
    const isKeptApart = first.records.some((left) =>
      second.records.some((right) => areKeptApart(this.decisions, left.id, right.id)),
    );
    if (first.id === second.id || isKeptApart) return;
    const joined = {
      id: first.id < second.id ? first.id : second.id,
      records: first.records.concat(second.records),
      scopeMask: first.scopeMask | second.scopeMask,
    };
    joined.records.forEach((record) => this.groupByRecord.set(record, joined));
  }

  /** Also refuses when one source lists the two groups as different devices. */
  joinAcrossScopes(first: SourceRecord, second: SourceRecord): void {
    if ((this.getGroup(first).scopeMask & this.getGroup(second).scopeMask) === 0) {
      this.joinRecords(first, second);
    }
  }
}
