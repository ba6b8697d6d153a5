import {
  searchPeople,
  type Correction,
  type Mark,
  type Participant,
  type SessionKey,
} from '@qr-attendance/rules';
import { useState } from 'react';

import { useInRoom } from '../store/hooks';

const FILTERS = {
  all: () => true,
  present: (mark) => mark?.status === 'present',
  absent: (mark) => mark?.status === 'absent',
  unmarked: (mark) => !mark,
  unseen: (mark, belongs) => (mark ? mark.status === 'absent' : belongs),
  corrections: () => false,
} satisfies Record<string, (mark: Mark | undefined, belongs: boolean) => boolean>;

export type DayFilter = keyof typeof FILTERS;

export type DayList = {
  /** Participant ids, by name. */
  ids: string[];
  /** Newest first, of the people that the search finds. */
  corrections: Correction[];
  /** How many a filter lists when nothing is searched for. */
  countOf: (filter: DayFilter) => number;
  roomIsEmpty: boolean;
  query: string;
  setQuery: (query: string) => void;
  filter: DayFilter;
  setFilter: (filter: DayFilter) => void;
  /** Keeps a tapped row in its place, though the filter no longer fits it. */
  keepListed: (participantId: string) => void;
};

/**
 * Those who belong to the day, whoever else has a mark, and any active person, who may get one.
 * While not `shown`, a scan costs it nothing. `absentFirst` goes by the marks as the list opened,
 * so that no row moves under a finger.
 */
export function useDayList(
  { roomId, date }: SessionKey,
  shown = true,
  { absentFirst = false } = {},
): DayList {
  const everyone = useInRoom(roomId, (room) => (shown ? room.peopleWithRemoved() : undefined));
  const expected = useInRoom(roomId, (room) => (shown ? room.expectedOn(date) : undefined));
  const marks = useInRoom(roomId, ({ days }) =>
    shown ? days.get(date)?.markSnapshot() : undefined,
  );
  const log = useInRoom(roomId, ({ days }) =>
    shown ? days.get(date)?.correctionLog() : undefined,
  );
  const [query, setQuery] = useState('');
  const [{ filter, kept }, setView] = useState({
    filter: 'all' as DayFilter,
    kept: [] as string[],
  });
  const [atOpening, setAtOpening] = useState(marks);
  if (marks && !atOpening) setAtOpening(marks);

  function fits(which: DayFilter, { id, active }: Participant): boolean {
    const [mark, belongs] = [marks?.get(id), Boolean(expected?.has(id))];
    return Boolean(marks && (active || belongs || mark)) && FILTERS[which](mark, belongs);
  }
  const people = everyone ?? [];
  const found = searchPeople(people, query);
  const foundIds = query ? new Set(found.map(({ id }) => id)) : undefined;
  const ids = found
    .filter((each) => fits(filter, each) || kept.includes(each.id))
    .map(({ id }) => id);
  const rank = (id: string): number => Number(atOpening?.get(id)?.status !== 'absent');
  return {
    ids: absentFirst ? ids.sort((a, b) => rank(a) - rank(b)) : ids,
    corrections: log?.filter(({ participantId }) => foundIds?.has(participantId) ?? true) ?? [],
    countOf: (which) =>
      which === 'corrections'
        ? (log?.length ?? 0)
        : people.filter((each) => fits(which, each)).length,
    roomIsEmpty: everyone?.length === 0,
    query,
    setQuery,
    filter,
    setFilter: (next) => setView({ filter: next, kept: [] }),
    keepListed: (id) => setView((view) => ({ ...view, kept: [...view.kept, id] })),
  };
}
