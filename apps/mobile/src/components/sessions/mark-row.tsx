import {
  displayName,
  NOBODY_SEEN,
  timeSeenFrom,
  type Mark,
  type MarkKey,
} from '@qr-attendance/rules';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { toastOnSave } from '@/components/ui/toast';
import { useWorkspace } from '@/lib/workspace/hooks';
import { useInRoom } from '@/lib/store/hooks';

const STATUSES = {
  present: { tone: 'green', label: 'Present' },
  absent: { tone: 'red', label: 'Absent' },
  unmarked: { tone: 'grey', label: 'Not marked' },
} as const;

function howAndWhen({ date, method, markedAt, updatedAt }: Mark): string {
  const how =
    method === 'scan'
      ? 'Scanned'
      : updatedAt === NOBODY_SEEN
        ? 'Not seen at Finish'
        : 'Marked by hand';
  return `${how}, ${timeSeenFrom(date, markedAt)}`;
}

type Props = MarkKey & {
  /** Among the recent scans only a button toggles: a stray touch while aiming must not. */
  guarded?: boolean;
  onToggle?: (participantId: string) => void;
};

/** One person on one day. It follows its own mark, so a scan redraws no other row. */
export function MarkRow({ roomId, date, participantId, guarded, onToggle }: Props): ReactElement {
  const { actions } = useWorkspace();
  const person = useInRoom(roomId, ({ people }) => people.get(participantId));
  const mark = useInRoom(roomId, ({ days }) => days.get(date)?.marks.get(participantId));
  const name = displayName(person);
  const caption = [person?.externalId, mark && howAndWhen(mark)].filter(Boolean).join(' · ');
  const status = STATUSES[mark?.status ?? 'unmarked'];
  const next = mark?.status === 'present' ? 'absent' : 'present';

  function toggle(): void {
    onToggle?.(participantId);
    void toastOnSave(
      actions.mark({ roomId, date, participantId }, next, 'manual'),
      `${name} marked ${next}`,
    );
  }

  return guarded ? (
    <Row title={name} caption={next === 'present' ? `${status.label} · ${caption}` : caption}>
      <Button
        small
        look="bare"
        label={`Mark ${next}`}
        aria-label={`Mark ${next}: ${name}`}
        onPress={toggle}
      />
    </Row>
  ) : (
    <Row
      title={name}
      caption={caption}
      role="checkbox"
      aria-checked={next === 'absent'}
      onPress={toggle}
    >
      <StatusLabel {...status} />
    </Row>
  );
}
