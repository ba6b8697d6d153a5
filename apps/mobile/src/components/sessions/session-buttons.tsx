import { longDay, type SessionKey } from '@qr-attendance/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DayPicker } from '@/components/ui/day-picker';
import { Dialog } from '@/components/ui/dialog';
import { Labelled } from '@/components/ui/labelled';
import { toastOnSave } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { useInRoom } from '@/lib/store/hooks';
import { useToday } from '@/lib/use-today';
import { useWorkspace } from '@/lib/workspace/hooks';

type DialogProps = { day: SessionKey; marks: string; onClose: () => void };

function DeleteDialog({ day, marks, onClose }: DialogProps): ReactElement {
  const { actions } = useWorkspace();
  async function remove(): Promise<void> {
    onClose();
    if (await toastOnSave(actions.deleteSession(day), 'Session deleted'))
      router.dismissTo(`/room/${day.roomId}/sessions`);
  }
  return (
    <Dialog
      title={`Delete ${longDay(day.date)}?`}
      message={`The session and its ${marks} will leave the report, on all your devices. You can take this day again.`}
      onDismiss={onClose}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Delete', look: 'danger', onPress: remove },
      ]}
    />
  );
}

function ChangeDateDialog({ day, marks, onClose }: DialogProps): ReactElement {
  const { actions } = useWorkspace();
  const today = useToday();
  const [date, setDate] = useState(day.date);
  const taken = useInRoom(day.roomId, ({ sessions }) => sessions.has(date));
  const chosen = date !== day.date;
  async function move(): Promise<void> {
    onClose();
    if (await toastOnSave(actions.changeDate(day, date), `Moved to ${longDay(date)}`))
      router.setParams({ date });
  }
  return (
    <Dialog
      title={`Move ${longDay(day.date)}?`}
      onDismiss={onClose}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Change date', look: 'solid', disabled: taken || date > today, onPress: move },
      ]}
    >
      <Labelled label="New date">
        <DayPicker label="New date" value={date} max={today} onChange={setDate} />
      </Labelled>
      {chosen && taken ? (
        <AppText role="alert" ink="red">
          {longDay(date)} already has a session. Choose another day, or delete that one first.
        </AppText>
      ) : (
        <AppText ink="grey">
          Its {marks} will move to {chosen ? longDay(date) : 'the new date'}, with their times and
          corrections.
        </AppText>
      )}
    </Dialog>
  );
}

/** "Change date" and "Delete session". Their dialogs follow the day, so the count is what goes. */
export function SessionButtons({
  day,
  markCount,
}: {
  day: SessionKey;
  markCount: number | null;
}): ReactElement {
  const [asking, setAsking] = useState<'move' | 'delete' | null>(null);
  const dialog = { day, marks: plural(markCount ?? 0, 'mark'), onClose: () => setAsking(null) };
  const button = { small: true, disabled: markCount === null };
  return (
    <View style={styles.buttons}>
      <Button {...button} look="soft" label="Change date" onPress={() => setAsking('move')} />
      <Button
        {...button}
        look="danger"
        label="Delete session"
        onPress={() => setAsking('delete')}
      />
      {asking === 'move' && <ChangeDateDialog {...dialog} />}
      {asking === 'delete' && <DeleteDialog {...dialog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
