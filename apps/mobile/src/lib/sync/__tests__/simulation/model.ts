// The rules of docs/sync.md once more, as plainly as they can be put and with no code of the app.
// It keeps one list of all that the organizer did, where the app merges rows.

export type Status = 'present' | 'absent';

export type Choice = {
  /** `<roomId>/<date>/<participantId>` */
  mark: string;
  status: Status;
  method: 'scan' | 'manual';
  markedAt: string;
  /** The stamp that it competes by, or '' for an absence that Finish filled in. */
  rank: string;
  takenBack: boolean;
};

export type Switch = { person: string; at: string; day: string; active: boolean };

const greatest = (texts: string[]) => texts.toSorted().at(-1) ?? '';

export function wasInactive(switches: Switch[], person: string, date: string) {
  const own = switches.filter((each) => each.person === person && each.day <= date);
  const order = ({ at, active }: Switch) => at + Number(active);
  return own.toSorted((a, b) => (order(a) < order(b) ? -1 : 1)).at(-1)?.active === false;
}

/** What someone knows of the people: the model everything, a phone only part. */
export type People = { switches: Switch[]; removedAt: (person: string) => string | undefined };

export function isVoid({ mark, rank, markedAt }: Choice, { switches, removedAt }: People) {
  const [, date, person] = mark.split('/');
  const before = switches.filter(({ at }) => at < markedAt);
  return (
    rank === '' && ((removedAt(person) ?? '9') < markedAt || wasInactive(before, person, date))
  );
}

/** Of the choices that stand, the one that shows. */
export function winner(choices: Choice[], people: People) {
  const strength = ({ rank, status, method, markedAt }: Choice) => [
    rank ? Date.parse(rank) : 0,
    Number(status === 'present'),
    Number(method === 'scan'),
    -Date.parse(markedAt),
  ];
  return choices
    .filter((choice) => !isVoid(choice, people))
    .toSorted(
      (a, b) =>
        strength(b)
          .map((n, i) => n - strength(a)[i])
          .find(Boolean) ?? 0,
    )
    .at(0);
}

export class Model {
  /** By content, which is all that a decision is known by. */
  readonly choices = new Map<string, Choice>();
  readonly switches: Switch[] = [];
  readonly removals: { person: string; at: string }[] = [];
  readonly finishes: { day: string; at: string }[] = [];
  readonly deletions: { day: string; at: string }[] = [];
  readonly edits: { id: string; field: string; text: string | null; at: string }[] = [];

  readonly people: People = {
    switches: this.switches,
    removedAt: (person) =>
      this.removals.flatMap((each) => (each.person === person ? each.at : [])).toSorted()[0],
  };

  shown(mark: string) {
    const standing = [...this.choices.values()].filter((c) => c.mark === mark && !c.takenBack);
    return winner(standing, this.people);
  }

  isFinished(day: string) {
    const [finished, deleted] = [this.finishes, this.deletions].map((events) =>
      greatest(events.flatMap((each) => (each.day === day ? each.at : []))),
    );
    return finished > deleted;
  }

  text(id: string, field: string) {
    const order = ({ at, text }: Model['edits'][number]) => at + JSON.stringify(text);
    const own = this.edits.filter((each) => each.id === id && each.field === field);
    return own.toSorted((a, b) => (order(a) < order(b) ? -1 : 1)).at(-1)?.text ?? null;
  }
}
