import { limits } from './limits';
import { wasGoneAt } from './membership';
import type { Decision, Mark, MarkKey, Participant } from './rows';
import { compareText, NOBODY_SEEN, stampAfter } from './stamps';

// A mark is a set of decisions, each known by its content. Taking one back only flags it, so a
// device can remove nothing but what it has seen.

function contentOf({ status, method, markedAt, updatedAt }: Decision): string {
  return `${updatedAt}${markedAt}${status}${method}`;
}

function bare({ status, method, markedAt, updatedAt, takenBack }: Decision): Decision {
  return { status, method, markedAt, updatedAt, takenBack: takenBack || undefined };
}

export function isFilledIn({ updatedAt }: Decision): boolean {
  return updatedAt === NOBODY_SEEN;
}

export function takeBack(decision: Decision): Decision {
  return { ...decision, takenBack: true };
}

export function decisionsOf(mark: Mark | undefined): Decision[] {
  return mark ? [bare(mark), ...(mark.others ?? [])] : [];
}

/** Those not taken back, the one that leads first. */
export function standingDecisions(mark: Mark | undefined): Decision[] {
  return decisionsOf(mark).filter(({ takenBack }) => !takenBack);
}

export function isAmong(decisions: Decision[], wanted: Decision): boolean {
  return decisions.some((decision) => contentOf(decision) === contentOf(wanted));
}

function byPrecedence(a: Decision, b: Decision): number {
  return (
    Number(a.takenBack ?? false) - Number(b.takenBack ?? false) ||
    compareText(b.updatedAt, a.updatedAt) ||
    compareText(b.status, a.status) ||
    compareText(b.method, a.method) ||
    compareText(a.markedAt, b.markedAt)
  );
}

/** Each kind has its own limit, so that no number of stray taps can push out a scan. */
function withinLimit(decisions: Decision[]): Decision[] {
  if (decisions.length <= limits.historyLength) return decisions;
  const kept = { filledIn: 0, scan: 0, manual: 0 };
  return decisions
    .sort((a, b) => compareText(contentOf(b), contentOf(a)))
    .filter((each) => kept[isFilledIn(each) ? 'filledIn' : each.method]++ < limits.historyLength);
}

/** The one row that these decisions make, whatever their order. There must be at least one. */
export function markOf({ roomId, date, participantId }: MarkKey, decisions: Decision[]): Mark {
  const distinct = new Map<string, Decision>();
  for (const decision of decisions) {
    const content = contentOf(decision);
    if (!distinct.get(content)?.takenBack) distinct.set(content, bare(decision));
  }
  const [leading, ...others] = withinLimit([...distinct.values()]).sort(byPrecedence);
  const mark = { roomId, date, participantId, ...leading };
  return { ...mark, others: others.length > 0 ? others : undefined };
}

/** The same decision as one that `mark` has never held, since "taken back" stays for good. */
export function reissued(decision: Decision, mark: Mark | undefined): Decision {
  const known = decisionsOf(mark);
  const fresh = { ...decision, takenBack: undefined };
  while (isAmong(known, fresh)) fresh.markedAt = stampAfter(0, fresh.markedAt);
  return fresh;
}

/** False for an absence that Finish filled in for someone already gone on another device. */
export function counts(decision: Decision, date: string, person: Participant | undefined): boolean {
  if (decision.takenBack) return false;
  return !(person && isFilledIn(decision) && wasGoneAt(person, date, decision.markedAt));
}

/** The mark as the organizer sees it, or undefined for "not marked". */
export function shownMark(mark: Mark | undefined, person?: Participant): Mark | undefined {
  if (!mark || counts(mark, mark.date, person)) return mark;
  const shown = mark.others?.find((decision) => counts(decision, mark.date, person));
  return shown && markOf(mark, [shown]);
}
