import {
  longDay,
  planFinish,
  today,
  type Participant,
  type SessionKey,
} from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/app-text';
import { askToConfirm } from '@/components/ui/confirm';
import { showToast, toastOnSave } from '@/components/ui/toast';
import type { LocalState } from '@/lib/store/local-state';
import type { RoomView } from '@/lib/store/room-view';
import { isComplete } from '@/lib/store/sync-record';
import type { Workspace } from '@/lib/workspace/workspace';

const NAMED = 60;

type Outlook = Record<'absent' | 'absentNames' | 'leftOut' | 'leftOutNames' | 'warning', string>;

function namesOf(room: RoomView, people: Participant[]): string {
  const names = people.slice(0, NAMED).map(({ id }) => room.distinctName(id));
  return names.join(', ') + (people.length > NAMED ? ` and ${people.length - NAMED} more` : '');
}

function warningFor({ view, record }: LocalState, { roomId, date }: SessionKey): string {
  const room = view.in(roomId);
  if (!isComplete(record)) return 'This device has not loaded everyone and every mark yet.';
  if (room.days.get(date)?.presentCount) return '';
  return room.participantCount === 0
    ? 'This room has no participants yet.'
    : 'Nobody has been marked present.';
}

function outlookOf(state: LocalState, day: SessionKey): Outlook | null {
  const room = state.view.in(day.roomId);
  // Another device may delete the room under the dialog.
  if (!room.days.has(day.date)) return null;
  const { absent, leftOut } = planFinish(room.rollCall(day.date), today());
  return {
    warning: warningFor(state, day),
    absent: `${absent.length || 'Nobody'} will be marked absent`,
    absentNames: namesOf(room, absent),
    leftOut: `${leftOut.length} left out: this day will not count for them`,
    leftOutNames: namesOf(room, leftOut),
  };
}

function Group({ title, names }: { title: string; names: string }): ReactElement {
  return (
    <View>
      <AppText kind="strong">{title}</AppText>
      {names ? <AppText ink="grey">{names}</AppText> : null}
    </View>
  );
}

/** It follows the store, since another door's scans arrive while it is being read. */
function FinishOutlook({
  store,
  day,
}: Pick<Workspace, 'store'> & { day: SessionKey }): ReactElement | null {
  const outlook = useStore(
    store.state,
    useShallow((state) => outlookOf(state, day)),
  );
  if (!outlook) return null;
  const { warning, absent, absentNames, leftOut, leftOutNames } = outlook;
  return (
    <>
      {warning ? (
        <AppText kind="strong" ink="amber">
          {warning}
        </AppText>
      ) : (
        <AppText ink="grey">
          Scans at another door will still count, and any mark can be corrected afterwards.
        </AppText>
      )}
      <Group title={absent} names={absentNames} />
      {leftOutNames ? <Group title={leftOut} names={leftOutNames} /> : null}
    </>
  );
}

/** Says who will be marked absent, and finishes if the organizer agrees. The day must be loaded. */
export async function confirmFinish(
  { store, actions }: Workspace,
  day: SessionKey,
): Promise<boolean> {
  const doubtful = warningFor(store.state.getState(), day) !== '';
  const agreed = await askToConfirm({
    title: `Finish ${longDay(day.date)}?`,
    content: <FinishOutlook store={store} day={day} />,
    yes: doubtful ? 'Finish anyway' : 'Finish',
    lead: doubtful ? 'no' : 'yes',
  });
  if (!agreed || !(await toastOnSave(actions.finish(day)))) return false;
  showToast('Session finished');
  return true;
}
