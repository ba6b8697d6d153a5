import {
  isRoomDeletion,
  markKeyOf,
  mergeMark,
  sessionKeyOf,
  type Change,
  type Mark,
} from '@qr-attendance/rules';

/** What a change is about. All that waits for one subject counts, and is listed, as one. */
export function subjectOf({ entity, row }: Change): string {
  if (entity === 'mark' || entity === 'correction') return markKeyOf(row);
  return entity === 'session' ? sessionKeyOf(row) : row.id;
}

function changeCount(counts: Map<string, number>, key: string, step: number): void {
  const count = (counts.get(key) ?? 0) + step;
  if (count > 0) counts.set(key, count);
  else counts.delete(key);
}

/** What waits for one room, kept up as ops come and go so that nothing has to search the queue. */
export class RoomOps {
  size = 0;
  refused = 0;
  deletions = 0;
  readonly subjects = new Map<string, number>();
  private readonly marks = new Map<string, Mark[]>();

  get markCount(): number {
    return this.marks.size;
  }

  latestMark(markKey: string): Mark | undefined {
    return this.marks.get(markKey)?.reduce(mergeMark);
  }

  latestMarks(): Mark[] {
    return [...this.marks.values()].map((marks) => marks.reduce(mergeMark));
  }

  count({ change, refusal }: { change: Change; refusal?: object }, step: 1 | -1): void {
    const subject = subjectOf(change);
    this.size += step;
    if (refusal) this.refused += step;
    if (isRoomDeletion(change)) this.deletions += step;
    changeCount(this.subjects, subject, step);
    if (change.entity !== 'mark') return;
    const before = this.marks.get(subject) ?? [];
    const after = step > 0 ? [...before, change.row] : before.filter((mark) => mark !== change.row);
    if (after.length > 0) this.marks.set(subject, after);
    else this.marks.delete(subject);
  }
}
