import { dayOf } from './days';
import { limits } from './limits';
import type { Activation, Participant } from './rows';
import { earlier, later, stampAfter } from './stamps';

/** Oldest first. A row without the list tells of its last change alone. */
export function activationsOf(person: Participant): Activation[] {
  const { activations, active, activeUpdatedAt: at, deletedAt } = person;
  return activations ?? (deletedAt ? [] : [{ at, active }]);
}

export function withActivation(
  person: Participant,
  active: boolean,
  now: number,
  day: string,
): Participant {
  const at = stampAfter(now, person.activeUpdatedAt);
  const activations = [...activationsOf(person), { at, active, day }].slice(-limits.historyLength);
  return { ...person, active, activeUpdatedAt: at, activations };
}

function wasInactive(person: Participant, date: string, before?: string): boolean {
  const activations = activationsOf(person);
  if (activations.every(({ active }) => active)) return false;
  const known = activations.filter(
    ({ at, day }) => (day ?? dayOf(Date.parse(at))) <= date && (!before || at < before),
  );
  return known.at(-1)?.active === false;
}

/** Whether a device that knew everything at the moment `at` would have left them out of `date`. */
export function wasGoneAt(person: Participant, date: string, at: string): boolean {
  return (person.deletedAt !== null && person.deletedAt < at) || wasInactive(person, date, at);
}

/**
 * The ids of those who belong to a day: added by its end, not deleted and not inactive on it.
 * A day before anyone was added takes the first day's people, so a new room can enter last week.
 */
export function expectedOn(people: Iterable<Participant>, date: string): Set<string> {
  const living = [...people].filter(({ deletedAt }) => !deletedAt);
  if (living.length === 0) return new Set();
  const firstAdded = living.map(({ createdAt }) => createdAt).reduce(earlier);
  const lastDay = later(date, dayOf(Date.parse(firstAdded)));
  const end = new Date(`${lastDay}T23:59:59.999`).toISOString();
  return new Set(
    living.filter((each) => each.createdAt <= end && !wasInactive(each, date)).map(({ id }) => id),
  );
}
