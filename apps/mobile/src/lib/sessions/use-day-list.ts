import { searchPeople, type Mark, type SessionKey } from '@qr-attendance/rules';
import { useState } from 'react';

import { useInRoom } from '../store/hooks';

const FILTERS = {
  all: () => true,
  present: (mark) => mark?.status === 'present',
  absent: (mark) => mark?.status === 'absent',
  unmarked: (mark) => !mark,
  unseen: (mark) => mark?.status !== 'present',
} satisfies Record<string, (mark: Mark | undefined) => boolean>;

export type DayFilter = keyof typeof FILTERS;

export type DayList = {
  /** Participant ids, by name. */
  ids: string[];
  roomIsEmpty: boolean;
  query: string;
  setQuery: (query: string) => void;
  filter: DayFilter;
  setFilter: (filter: DayFilter) => void;
  /** Keeps a tapped row under the finger, or a double tap would mark the next person. */
  keepListed: (participantId: string) => void;
};

/** The active people and whoever else has a mark that day. While not `shown`, a scan costs it nothing. */
export function useDayList({ roomId, date }: SessionKey, shown = true): DayList {
  const people = useInRoom(roomId, (room) => (shown ? room.peopleWithRemoved() : undefined));
  const marks = useInRoom(roomId, (room) =>
    shown ? room.days.get(date)?.markSnapshot() : undefined,
  );
  const [query, setQuery] = useState('');
  const [{ filter, kept }, setView] = useState({
    filter: 'all' as DayFilter,
    kept: [] as string[],
  });
  const found = searchPeople(people ?? [], query);
  const listed = found.filter(({ id, active }) => {
    const mark = marks?.get(id);
    return marks && (active || mark) && (FILTERS[filter](mark) || kept.includes(id));
  });
  return {
    ids: listed.map(({ id }) => id),
    roomIsEmpty: people?.length === 0,
    query,
    setQuery,
    filter,
    setFilter: (next) => setView({ filter: next, kept: [] }),
    keepListed: (id) => setView((view) => ({ ...view, kept: [...view.kept, id] })),
  };
}
