import { isRoomDeletion, longDay, roomIdOf, shortDay } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toastMarkChange } from '@/components/sessions/toast-mark-change';
import { Button, type ButtonProps } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/notice';
import { toastOnSave } from '@/components/ui/toast';
import { corner, space, tint } from '@/constants/theme';
import { plural } from '@/lib/plural';
import type { AccountView } from '@/lib/store/account-view';
import type { Alert, AlertOf } from '@/lib/store/alerts';
import { useLocal } from '@/lib/store/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';
import type { Workspace } from '@/lib/workspace/workspace';

type Answer = Pick<ButtonProps, 'label' | 'onPress'>;

function titleOf(alert: Alert, view: AccountView): string {
  if (alert.kind === 'room_gone') return `${alert.roomName} was deleted on another device`;
  if (alert.kind === 'room_in_use') return `Still delete ${alert.roomName}?`;
  if (alert.kind === 'day_back')
    return `${longDay(alert.date)} is back in ${view.nameOf(alert.roomId)}`;
  const now = view.day(alert)?.marks.get(alert.participantId)?.status ?? 'not marked';
  return `${view.in(alert.roomId).distinctName(alert.participantId)} is now ${now}`;
}

function lostMarks({ marks, markCount }: AlertOf<'room_gone'>): string {
  if (markCount === 0) return 'The changes made to it here were not kept.';
  const groups = new Map<string, string[]>();
  for (const { name, date, status } of marks) {
    const heading = `${shortDay(date)}, ${status}`;
    groups.set(heading, [...(groups.get(heading) ?? []), name]);
  }
  const lines = [...groups].map(([heading, names]) => `${heading}: ${names.join(', ')}`);
  const unnamed = markCount > marks.length ? [`and ${markCount - marks.length} more`] : [];
  const were = markCount === 1 ? 'was' : 'were';
  return [`${plural(markCount, 'mark')} made here ${were} not kept.`, ...lines, ...unnamed].join(
    '\n',
  );
}

function detailOf(alert: Alert, view: AccountView): string {
  if (alert.kind === 'room_gone') return lostMarks(alert);
  if (alert.kind === 'room_in_use')
    return `Another device took attendance in it that this one had not seen (${shortDay(alert.lastDate)}). Nothing has been erased yet.`;
  if (alert.kind === 'day_back')
    return `It was deleted or moved, but has ${plural(view.day(alert)?.marks.size ?? 0, 'mark')} that the deleting device had not seen.`;
  return `Seen here, then changed on another device. ${view.nameOf(alert.roomId)}, ${shortDay(alert.date)}.`;
}

function answersTo(alert: Alert, workspace: Workspace): Answer[] {
  const { store, actions } = workspace;
  const dismiss = (): Promise<boolean> => toastOnSave(store.dismiss([alert]));
  const ok = { label: 'OK', onPress: dismiss };
  if (alert.kind === 'room_gone') return [ok];
  if (alert.kind === 'reversed') {
    const markPresent = (): Promise<void> =>
      toastMarkChange(workspace, actions.mark(alert, 'present', 'manual'));
    return [ok, { label: 'Mark present', onPress: markPresent }];
  }
  if (alert.kind === 'day_back') {
    const show = (): void => {
      router.push(`/room/${alert.roomId}/session/${alert.date}`);
      void dismiss();
    };
    return [ok, { label: 'Show the session', onPress: show }];
  }
  const keep = (): Promise<boolean> =>
    toastOnSave(
      store.discard(({ change }) => isRoomDeletion(change) && roomIdOf(change) === alert.roomId),
      'Room kept',
    );
  const deleteAnyway = async (): Promise<void> => {
    const message =
      'The attendance taken on the other device will be lost too. This cannot be undone.';
    const title = `Delete ${alert.roomName}?`;
    if (await askToConfirm({ title, message, yes: 'Delete', destructive: true })) await dismiss();
  };
  return [
    { label: 'Delete anyway', onPress: deleteAnyway },
    { label: 'Keep the room', onPress: keep },
  ];
}

export function AlertNotice({ alert }: { alert: Alert }): ReactElement {
  const workspace = useWorkspace();
  const title = useLocal(({ view }) => titleOf(alert, view));
  const detail = useLocal(({ view }) => detailOf(alert, view));
  return (
    <View role="alert" style={styles.alert}>
      <Notice tone="amber" title={title} detail={detail} />
      <View style={styles.answers}>
        {answersTo(alert, workspace).map((answer) => (
          <Button key={answer.label} small look="bare" {...answer} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { backgroundColor: tint.amber.wash, borderRadius: corner.control },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.sm,
    paddingHorizontal: space.xs,
  },
});
