import type { ReactElement } from 'react';

import { Pills } from '@/components/ui/pills';
import type { DayFilter, DayList } from '@/lib/sessions/use-day-list';

const LABELS: Record<DayFilter, string> = {
  all: 'All',
  present: 'Present',
  absent: 'Absent',
  unmarked: 'Not marked',
  unseen: 'Not yet seen',
  corrections: 'Corrections',
};

type Props = { list: DayList; filters: DayFilter[] };

export function DayFilters({ list, filters }: Props): ReactElement {
  return (
    <Pills
      label="Show"
      options={filters.map((value) => ({
        value,
        label: LABELS[value],
        count: list.countOf(value),
      }))}
      value={list.filter}
      onChange={list.setFilter}
    />
  );
}
