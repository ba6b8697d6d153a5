import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A day is the organizer's local calendar day as YYYY-MM-DD; these are its only ways in and out.

export function dayOf(moment: Date | number): string {
  return format(moment, 'yyyy-MM-dd');
}

export function today(): string {
  return dayOf(Date.now());
}

export function startOfLocalDay(day: string): Date {
  return parseISO(day);
}

/** "Tue 5 Jan 2027" */
export function longDay(day: string): string {
  return format(startOfLocalDay(day), 'EEE d MMM yyyy');
}

/** "5 Jan" */
export function shortDay(day: string): string {
  return format(startOfLocalDay(day), 'd MMM');
}

/** "09:05" for a stamp on `day`, and "6 Jan, 09:05" for one on any other. */
export function timeSeenFrom(day: string, stamp: string): string {
  const moment = new Date(stamp);
  return format(moment, dayOf(moment) === day ? 'HH:mm' : 'd MMM, HH:mm');
}
