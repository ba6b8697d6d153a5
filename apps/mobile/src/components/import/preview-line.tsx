import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { TickRow } from '@/components/ui/tick-row';
import { groupOf, type PreviewRow, type Reason } from '@/lib/roster/preview';

const REASONS: Record<Reason, string> = {
  empty_name: 'Empty name',
  bad_name: 'Name too long',
  bad_id: 'ID too long',
  id_in_room: 'ID already in room',
  id_repeated: 'ID repeated in file',
  name_in_room: 'Name already in room',
  header: 'Header or title',
  label: 'Not a person',
  unticked: 'Unticked',
};

type Props = { row: PreviewRow; onTick: (ticked: boolean) => void };

export function PreviewLine({ row, onTick }: Props): ReactElement {
  const { number, cells } = row.source;
  // A row that gives no person is known by its cells.
  const isPerson = row.kind === 'person' && row.name !== '';
  const detail = isPerson
    ? row.externalId && `ID ${row.externalId}`
    : cells.filter(Boolean).join(', ').slice(0, 60);
  const words = {
    title: row.name || '(no name)',
    caption: detail ? `Row ${number} · ${detail}` : `Row ${number}`,
  };
  const tone = groupOf(row) === 'duplicate' ? 'amber' : 'grey';
  const label = row.reason && <StatusLabel tone={tone} label={REASONS[row.reason]} />;
  return row.canTick ? (
    <TickRow {...words} ticked={row.reason === null} onChange={onTick}>
      {label}
    </TickRow>
  ) : (
    <Row {...words} icon={Ban}>
      {label}
    </Row>
  );
}
