import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';

import { dayOf, startOfLocalDay } from './days';
import type { Mark, MarkStatus, Participant, Session } from './rows';

/** Both days are included. */
export type Period = { from: string; to: string };

export type Attendance = { sessions: number; present: number; absent: number };

export type ReportRow = Attendance & {
  person: Participant;
  /** One for each of the report's dates; null where the person has no mark. */
  statuses: (MarkStatus | null)[];
};

export type Report = { dates: string[]; rows: ReportRow[]; total: Attendance };

export function monthOf(day: string): Period {
  const moment = startOfLocalDay(day);
  return { from: dayOf(startOfMonth(moment)), to: dayOf(endOfMonth(moment)) };
}

function dayWithYear(day: string): string {
  return format(startOfLocalDay(day), 'd MMM yyyy');
}

/** "1 Jan 2027 – 31 Jan 2027" */
export function periodText({ from, to }: Period): string {
  return from === to ? dayWithYear(from) : `${dayWithYear(from)} – ${dayWithYear(to)}`;
}

/** Oldest first. */
export function sessionDatesIn(
  sessions: Session[],
  { from, to }: Period,
  status: Session['status'],
): string[] {
  return sessions
    .filter((session) => session.status === status && session.date >= from && session.date <= to)
    .map((session) => session.date)
    .sort();
}

export function leftOutNotice(openDates: string[]): string {
  const sessions = openDates.length === 1 ? 'session' : 'sessions';
  return `Open ${sessions} left out: ${openDates.map(dayWithYear).join(', ')}`;
}

/** Multiplies first: 23 / 40 * 100 is a hair under 57.5 in floating point, and would round down. */
export function percentText({ sessions, present }: Attendance): string {
  return sessions === 0 ? '—' : `${Math.round((present * 100) / sessions)}%`;
}

/**
 * Counts each person's marks on the dates of finished sessions. Inactive and removed people are
 * listed only if they have one.
 */
export function buildReport(
  people: Participant[],
  dates: string[],
  marksOn: (date: string, index: number) => ReadonlyMap<string, Pick<Mark, 'status'>>,
): Report {
  const days = dates.map(marksOn);
  const total = { sessions: 0, present: 0, absent: 0 };
  const rows: ReportRow[] = [];
  for (const person of people) {
    const statuses = days.map((marks) => marks.get(person.id)?.status ?? null);
    const counts = { present: 0, absent: 0 };
    for (const status of statuses) if (status) counts[status]++;
    const sessions = counts.present + counts.absent;
    if (sessions > 0 || person.active) rows.push({ person, statuses, sessions, ...counts });
    total.sessions += sessions;
    total.present += counts.present;
    total.absent += counts.absent;
  }
  return { dates, rows, total };
}
