import { mergeIfNew, mergeMark, type Correction, type Mark } from '@qr-attendance/rules';

/** The marks and corrections of one room on one day. Its lists keep their identity until they change. */
export class DayView {
  presentCount = 0;
  /** By participant id. */
  readonly marks = new Map<string, Mark>();
  private readonly corrections = new Map<string, Correction>();
  private snapshot?: ReadonlyMap<string, Mark>;
  private log?: Correction[];

  addMark(incoming: Mark): void {
    const known = this.marks.get(incoming.participantId);
    const mark = mergeIfNew(known, incoming, mergeMark);
    if (!mark) return;
    this.presentCount += Number(mark.status === 'present') - Number(known?.status === 'present');
    this.marks.set(mark.participantId, mark);
    this.snapshot = undefined;
  }

  addCorrection(correction: Correction): void {
    if (this.corrections.has(correction.id)) return;
    this.corrections.set(correction.id, correction);
    this.log = undefined;
  }

  /** A copy of `marks` that is replaced when they change, for screens that list them all. */
  markSnapshot(): ReadonlyMap<string, Mark> {
    return (this.snapshot ??= new Map(this.marks));
  }

  /** Newest first. */
  correctionLog(): Correction[] {
    return (this.log ??= [...this.corrections.values()].sort((a, b) => (a.at < b.at ? 1 : -1)));
  }
}
