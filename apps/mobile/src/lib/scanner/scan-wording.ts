import { displayName } from '@qr-attendance/rules';

import type { AccountView } from '../store/account-view';
import type { Scan } from './scan-card';

export type Tone = 'green' | 'amber' | 'red';

const VERDICTS: Record<Scan['outcome'], { tone: Tone; verdict: string }> = {
  marked: { tone: 'green', verdict: 'Present' },
  repeat: { tone: 'amber', verdict: 'Already marked' },
  'other room': { tone: 'red', verdict: 'Not in this room' },
  unknown: { tone: 'red', verdict: 'Unknown code' },
  inactive: { tone: 'red', verdict: 'Participant inactive' },
  'not saved': { tone: 'red', verdict: 'Not saved' },
};

export type ScanWording = { tone: Tone; verdict: string; name: string | null; detail: string };

export const isRefusal = ({ outcome }: Scan): boolean => VERDICTS[outcome].tone === 'red';

export function wordScan(view: AccountView, scan: Scan): ScanWording {
  const { outcome, holder, change, reason } = scan;
  const room = holder && view.in(holder.roomId);
  const person = holder && room?.people.get(holder.id);
  const details = [
    person && room?.namesakeId(person),
    outcome === 'other room' && person && `Card for ${room?.room?.name}`,
    change?.from === 'absent' && 'Correction: was absent',
    reason,
  ];
  return {
    ...VERDICTS[outcome],
    name: person ? displayName(person) : null,
    detail: details.filter(Boolean).join(' · '),
  };
}

/** False once the presence that a green or amber scan told of has been undone or changed. */
export function stillHolds(view: AccountView, scan: Scan): boolean {
  const { holder, change, date } = scan;
  if (!holder || isRefusal(scan)) return true;
  const room = view.in(holder.roomId);
  const present = room.days.get(date)?.marks.get(holder.id)?.status === 'present';
  return present && (!change || room.canUndo(change));
}
