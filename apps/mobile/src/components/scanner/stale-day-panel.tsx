import { dayOf, longDay, startOfLocalDay, type SessionKey } from '@qr-attendance/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { dayInWords } from '@/components/ui/day-face';
import { MessagePanel } from '@/components/ui/panel';
import { space } from '@/constants/theme';
import { useDays, useInRoom } from '@/lib/store/hooks';
import { useToday } from '@/lib/use-today';

type Props = {
  day: SessionKey;
  /** True if the day was finished. */
  onFinish: () => Promise<boolean>;
  onDate: (date: string) => void;
  onGoOn: () => void;
};

/** Stands in place of the camera and the list until the organizer has said which day is meant. */
export function StaleDayPanel({ day, onFinish, onDate, onGoOn }: Props): ReactElement {
  const { roomId, date } = day;
  const today = useToday();
  const { loaded } = useDays(roomId, [date]);
  const open = useInRoom(roomId, ({ sessions }) => sessions.get(date)?.status === 'open');
  const yesterday = dayOf(startOfLocalDay(today).getTime() - 1);
  const thatDay = date === yesterday ? 'yesterday' : dayInWords(date, today);

  async function startToday(): Promise<void> {
    if (!open || (await onFinish())) onDate(today);
  }

  return (
    <MessagePanel
      icon={CalendarClock}
      ink="amber"
      title="Which day are you marking?"
      hint={`This roll call is for ${longDay(date)}, and today is ${longDay(today)}. No card is read until you choose.`}
    >
      <View style={styles.choices}>
        <Button
          label={open ? `Finish ${thatDay} and start today` : 'Start today'}
          disabled={open && !loaded}
          onPress={startToday}
        />
        <Button look="soft" label={`Go on with ${thatDay}`} onPress={onGoOn} />
      </View>
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  choices: { flexShrink: 1, gap: space.sm },
});
