import {
  listedCorrections,
  mergeCorrection,
  mergeIfNew,
  mergeMark,
  shownMark,
  type Correction,
  type Mark,
  type Participant,
} from '@qr-attendance/rules';

/**
 * The marks and corrections of one room on one day, by participant id. Its lists keep their
 * identity until they change.
 */
export class DayView {
  presentCount = 0;
  /** The marks that show. */
  readonly marks = new Map<string, Mark>();
  readonly histories = new Map<string, Mark>();
  /** Those that were not taken back. */
  readonly corrections = new Map<string, Correction[]>();
  private readonly correctionsById = new Map<string, Correction>();
  private snapshot?: ReadonlyMap<string, Mark>;
  private log?: Correction[];

  constructor(private readonly people: ReadonlyMap<string, Participant>) {}

  addMark(incoming: Mark): void {
    const history = mergeIfNew(this.histories.get(incoming.participantId), incoming, mergeMark);
    if (!history) return;
    this.histories.set(history.participantId, history);
    this.review(history.participantId);
  }

  /** Works out again what shows for a person, which also depends on when they left. */
  review(participantId: string): void {
    const before = this.marks.get(participantId);
    const mark = shownMark(this.histories.get(participantId), this.people.get(participantId));
    if (mark === before) return;
    this.presentCount += Number(mark?.status === 'present') - Number(before?.status === 'present');
    if (mark) this.marks.set(participantId, mark);
    else this.marks.delete(participantId);
    this.snapshot = undefined;
  }

  addCorrection(incoming: Correction): void {
    const row = mergeIfNew(this.correctionsById.get(incoming.id), incoming, mergeCorrection);
    if (!row) return;
    this.correctionsById.set(row.id, row);
    const standing = [...(this.corrections.get(row.participantId) ?? []), row].filter(
      ({ id }) => id !== row.id || !row.takenBack,
    );
    if (standing.length > 0) this.corrections.set(row.participantId, standing);
    else this.corrections.delete(row.participantId);
    this.log = undefined;
  }

  /** A copy of `marks` that is replaced when they change, for screens that list them all. */
  markSnapshot(): ReadonlyMap<string, Mark> {
    return (this.snapshot ??= new Map(this.marks));
  }

  /** Newest first. */
  correctionLog(): Correction[] {
    return (this.log ??= listedCorrections(this.correctionsById.values()).reverse());
  }
}
