import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoom } from '@/components/rooms/hooks';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { NumberTiles } from '@/components/ui/number-tiles';
import { ListPage } from '@/components/ui/page';
import type { HeadingProps } from '@/components/ui/page-heading';
import { Pills } from '@/components/ui/pills';
import { useWide } from '@/components/ui/use-wide';
import { space } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { entriesOf, problemWith } from '@/lib/roster/entries';
import { groupOf, previewOf, type Group } from '@/lib/roster/preview';
import type { ImportChoice } from '@/lib/roster/send-import';
import { useInRoom } from '@/lib/store/hooks';

import { HeldBackNotices } from './held-back-notices';
import { MappingPanel } from './mapping-panel';
import { PreviewLine } from './preview-line';
import { useImportBlocker } from './use-import-blocker';
import type { RosterDraft } from './use-roster-draft';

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
  const wide = useWide();
  const blocker = useImportBlocker();
  const [filter, setFilter] = useState<Group | null>(null);
  const entries = useMemo(() => entriesOf(sheet, mapping), [sheet, mapping]);
  const problem = problemWith(sheet, mapping, entries);
  const { rows, toAdd } = previewOf(problem ? [] : entries, members, ticks);
  const rowsIn = (group: Group): typeof rows => rows.filter((row) => groupOf(row) === group);
  const warning = blocker ?? error;

  return (
    <ListPage
      {...heading}
      subtitle={file.name}
      items={filter ? rowsIn(filter) : rows}
      keyOf={(row) => String(row.source.number)}
      renderRow={(row) => (
        <PreviewLine
          row={row}
          onTick={(ticked) =>
            onChange({ ...draft, ticks: new Map(ticks).set(row.source.number, ticked) })
          }
        />
      )}
      columns={['Name', 'Row and ID', 'Status']}
      // Above the rows, so that the keyboard reaches Add without passing through them.
      pinned={
        <>
          {warning ? <Notice role="alert" tone="amber" title={warning} /> : null}
          <View style={[styles.buttons, wide && styles.atLeft]}>
            <Button look="soft" label="Change file" onPress={onPickFile} />
            <Button
              label={`Add ${plural(toAdd.length, 'participant')}`}
              disabled={toAdd.length === 0 || blocker !== null}
              onPress={() => onConfirm({ entries, ticks })}
              style={styles.confirm}
            />
          </View>
        </>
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
          <HeldBackNotices
            rows={rows}
            onDropIds={() => onChange({ ...draft, mapping: { ...mapping, idColumn: null } })}
          />
          <Pills<Group | null>
            label="Show"
            options={[
              { value: null, label: 'All', count: rows.length },
              { value: 'valid', label: 'Valid' },
              { value: 'skipped', label: 'Skipped' },
              { value: 'duplicate', label: 'Duplicates' },
              { value: 'ignored', label: 'Not people', count: rowsIn('ignored').length },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  atLeft: { maxWidth: 420 },
  confirm: { flex: 1 },
});
