import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { TickRow } from '@/components/ui/tick-row';
import { useWide } from '@/components/ui/use-wide';
import { groupOf, type PreviewRow, type Reason } from '@/lib/roster/preview';

const REASONS: Record<Reason, string> = {
  empty_name: 'Empty name',
  bad_name: 'Name too long',
  bad_id: 'ID too long',
  id_in_room: 'ID already in room',
  id_repeated: 'ID repeated in file',
  name_in_room: 'Name already in room',
  not_a_person: 'Not a person',
  unticked: 'Unticked',
};

type Props = { row: PreviewRow; onTick: (ticked: boolean) => void };

export function PreviewLine({ row, onTick }: Props): ReactElement {
  const words = {
    title: row.name || '(no name)',
    caption: `Row ${row.rowNumber}${row.externalId && ` · ID ${row.externalId}`}`,
  };
  const tone = groupOf(row) === 'duplicate' ? 'amber' : 'grey';
  const wide = useWide();
  const label = (
    <View style={wide && styles.column}>
      {row.reason && <StatusLabel tone={tone} label={REASONS[row.reason]} />}
    </View>
  );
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

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', minWidth: 170 },
});
