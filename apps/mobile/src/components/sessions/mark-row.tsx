import {
  displayName,
  isFilledIn,
  timeSeenFrom,
  type Mark,
  type MarkKey,
} from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { Tap } from '@/components/ui/tap';
import { useWide } from '@/components/ui/use-wide';
import { size, space } from '@/constants/theme';
import { useInRoom } from '@/lib/store/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';

import { toastMarkChange } from './toast-mark-change';

const STATUSES = {
  present: { tone: 'green', label: 'Present' },
  absent: { tone: 'red', label: 'Absent' },
  unmarked: { tone: 'grey', label: 'Not marked' },
} as const;

function howAndWhen(mark: Mark): string {
  const byHand = isFilledIn(mark) ? 'Not seen at Finish' : 'Marked by hand';
  return `${mark.method === 'scan' ? 'Scanned' : byHand}, ${timeSeenFrom(mark.date, mark.markedAt)}`;
}

type Props = MarkKey & {
  /** Adds the "Clear mark" button. */
  clearable?: boolean;
  /** Called before the row changes its mark. */
  onToggle?: (participantId: string) => void;
};

/** One person on one day. It follows its own mark, so a scan redraws no other row. */
export function MarkRow({ roomId, date, participantId, clearable, onToggle }: Props): ReactElement {
  const workspace = useWorkspace();
  const person = useInRoom(roomId, ({ people }) => people.get(participantId));
  const mark = useInRoom(roomId, ({ days }) => days.get(date)?.marks.get(participantId));
  const belongs = useInRoom(roomId, (room) => room.expectedOn(date).has(participantId));
  const wide = useWide();
  const name = displayName(person);
  const unmarked = belongs ? 'No mark yet' : 'Not in the room that day';

  function change(action: 'toggle' | 'clearMark'): void {
    onToggle?.(participantId);
    void toastMarkChange(workspace, workspace.actions[action]({ roomId, date, participantId }));
  }

  const row = (
    <Row
      title={name}
      caption={[person?.externalId, mark ? howAndWhen(mark) : unmarked].filter(Boolean).join(' · ')}
      captionLines={clearable ? 2 : 1}
      role="checkbox"
      aria-checked={mark?.status === 'present'}
      onPress={() => change('toggle')}
    >
      <StatusLabel {...STATUSES[mark?.status ?? 'unmarked']} />
    </Row>
  );
  if (!clearable) return row;
  // Over the row, not in it, since one button cannot hold another.
  return (
    <View style={!wide && styles.besideButton}>
      {row}
      {mark && (
        <Tap
          aria-label={`Clear mark: ${name}`}
          onPress={() => change('clearMark')}
          style={[styles.clear, wide && styles.beforeStatus]}
        >
          <AppText kind="label" ink="blue" style={styles.clearWords}>
            Clear mark
          </AppText>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  besideButton: { paddingRight: size.touch + space.xs },
  clear: {
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: space.sm,
    top: 0,
    width: 52,
  },
  beforeStatus: { right: 92, width: 88 },
  clearWords: { textAlign: 'center' },
});
