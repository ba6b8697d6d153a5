import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoom } from '@/components/rooms/room-context';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { NumberTiles } from '@/components/ui/number-tiles';
import { ListPage } from '@/components/ui/page';
import type { HeadingProps } from '@/components/ui/page-heading';
import { Pills } from '@/components/ui/pills';
import { space } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { entriesOf, problemWith } from '@/lib/roster/entries';
import { groupOf, previewOf, type Group } from '@/lib/roster/preview';
import type { ImportChoice } from '@/lib/roster/send-import';
import { useInRoom } from '@/lib/store/hooks';

import { MappingPanel } from './mapping-panel';
import { PreviewLine } from './preview-line';
import { useImportBlocker } from './use-import-blocker';
import type { RosterDraft } from './use-roster-draft';

const FILTERS: { value: Group | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'valid', label: 'Valid' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'duplicate', label: 'Duplicates' },
];

type Props = {
  heading: HeadingProps;
  draft: RosterDraft;
  error?: string;
  onChange: (draft: RosterDraft) => void;
  onPickFile: () => void;
  onConfirm: (choice: ImportChoice) => void;
};

export function ImportPreview({
  heading,
  draft,
  error,
  onChange,
  onPickFile,
  onConfirm,
}: Props): ReactElement {
  const { file, sheet, mapping, ticks } = draft;
  const members = useInRoom(useRoom().id, (contents) => contents.participants());
  const blocker = useImportBlocker();
  const [filter, setFilter] = useState<Group | null>(null);
  const entries = useMemo(() => entriesOf(sheet, mapping), [sheet, mapping]);
  const problem = problemWith(sheet, mapping, entries);
  const { rows, toAdd } = previewOf(problem ? [] : entries, members, ticks);
  const rowsIn = (group: Group): typeof rows => rows.filter((row) => groupOf(row) === group);
  const namesakes = rows.filter((row) => row.reason === 'name_in_room').length;
  const warning = blocker ?? error;

  return (
    <ListPage
      {...heading}
      subtitle={file.name}
      items={filter ? rowsIn(filter) : rows}
      keyOf={(row) => String(row.rowNumber)}
      renderRow={(row) => (
        <PreviewLine
          row={row}
          onTick={(ticked) =>
            onChange({ ...draft, ticks: new Map(ticks).set(row.rowNumber, ticked) })
          }
        />
      )}
      footer={
        <View style={styles.foot}>
          {warning ? <Notice role="alert" tone="amber" title={warning} /> : null}
          <View style={styles.buttons}>
            <Button look="soft" label="Change file" onPress={onPickFile} />
            <Button
              label={`Add ${plural(toAdd.length, 'participant')}`}
              disabled={toAdd.length === 0 || blocker !== null}
              onPress={() => onConfirm({ entries, ticks })}
              style={styles.confirm}
            />
          </View>
        </View>
      }
    >
      <MappingPanel draft={draft} onChange={onChange} />
      {problem ? (
        <Notice role="alert" tone="red" title={problem} />
      ) : (
        <>
          <NumberTiles
            tiles={[
              { label: 'Valid', value: toAdd.length, tone: 'green' },
              { label: 'Skipped', value: rowsIn('skipped').length, tone: 'grey' },
              { label: 'Duplicates', value: rowsIn('duplicate').length, tone: 'amber' },
            ]}
          />
          {namesakes > 0 && (
            <Notice
              tone="amber"
              title={`${plural(namesakes, 'name')} already in this room`}
              detail="Left unticked. Tick anyone who is a different person."
            />
          )}
          <Pills label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      )}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  foot: { flex: 1, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  confirm: { flex: 1 },
});
