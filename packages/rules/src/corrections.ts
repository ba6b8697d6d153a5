import type { Correction } from './rows';
import { compareText } from './stamps';

function repeats(previous: Correction | undefined, next: Correction): boolean {
  if (previous?.from !== next.from || previous.to !== next.to) return false;
  return (next.step ?? -Infinity) <= (previous.step ?? Infinity);
}

/** Oldest first, and the same change once, however many devices made it without seeing each other. */
export function listedCorrections<Row extends Correction>(corrections: Iterable<Row>): Row[] {
  const latest = new Map<string, Row>();
  return [...corrections]
    .filter(({ takenBack }) => !takenBack)
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.id, b.id))
    .filter((correction) => {
      const mark = correction.date + correction.participantId;
      if (repeats(latest.get(mark), correction)) return false;
      latest.set(mark, correction);
      return true;
    });
}
