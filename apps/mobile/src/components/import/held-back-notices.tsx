import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { plural } from '@/lib/plural';
import type { PreviewRow, Reason } from '@/lib/roster/preview';

type Props = { rows: PreviewRow[]; onDropIds: () => void };

/** The rows that a guess may be costing, each kind with its way out. */
export function HeldBackNotices({ rows, onDropIds }: Props): ReactElement {
  const countOf = (...reasons: Reason[]): number =>
    rows.filter(({ reason }) => reason && reasons.includes(reason)).length;
  const byId = countOf('id_repeated', 'id_in_room', 'bad_id');
  const byName = countOf('name_in_room');
  return (
    <>
      {byId > 0 && (
        <>
          <Notice
            tone="amber"
            title={`${plural(byId, 'row')} left out for the ID`}
            detail="If that column does not tell people apart, import without it."
          />
          <Button
            small
            look="soft"
            label="Use External ID: None"
            onPress={onDropIds}
            style={styles.offer}
          />
        </>
      )}
      {byName > 0 && (
        <Notice
          tone="amber"
          title={`${plural(byName, 'name')} already in this room`}
          detail="Left unticked. Tick anyone who is a different person."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
