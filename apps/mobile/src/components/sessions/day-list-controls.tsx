import type { ReactElement } from 'react';

import { Pills } from '@/components/ui/pills';
import { SearchBox } from '@/components/ui/search-box';
import type { DayFilter, DayList } from '@/lib/sessions/use-day-list';

const LABELS: Record<DayFilter, string> = {
  all: 'All',
  present: 'Present',
  absent: 'Absent',
  unmarked: 'Not marked',
  unseen: 'Not yet seen',
};

export function DayListControls({
  list,
  filters,
}: {
  list: DayList;
  filters: DayFilter[];
}): ReactElement {
  return (
    <>
      <SearchBox value={list.query} onChange={list.setQuery} />
      <Pills
        label="Show"
        options={filters.map((value) => ({ value, label: LABELS[value] }))}
        value={list.filter}
        onChange={list.setFilter}
      />
    </>
  );
}
