import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import type { Mapping } from '@/lib/roster/entries';
import { headingsAt, NO_HEADER } from '@/lib/roster/header-row';
import { guessColumns } from '@/lib/roster/mapping';
import { columnLetter, filledCellsOf, HEADER_SEARCH_ROWS, type Sheet } from '@/lib/roster/sheet';

import { Choosers, type Chooser } from './choosers';
import { draftOf, type RosterDraft } from './use-roster-draft';

const NONE = { value: null, label: 'None' };
const NAME_LABELS = ['Name', 'Rest of name', 'End of name', 'Second surname'];

function headerOptions({ rows }: Sheet): Chooser['options'] {
  return rows.slice(0, HEADER_SEARCH_ROWS).map(({ number, cells }, index) => ({
    value: index,
    label: `Row ${number}: ${cells.filter(Boolean).join(', ').slice(0, 32)}`,
  }));
}

/** A column without a heading is known by its first value. */
function columnOptions({ rows }: Sheet, header: number): Chooser['options'] {
  const body = rows.slice(header + 1);
  return headingsAt(rows, header).flatMap((heading, column) => {
    const text = heading || filledCellsOf(body, column)[0];
    return text ? { value: column, label: `${columnLetter(column)}: ${text.slice(0, 32)}` } : [];
  });
}

/** A column with the same heading as the names, as when two lists stand side by side. */
function twinOfNameColumn({ rows }: Sheet, { header, nameColumns }: Mapping): number | null {
  const headings = headingsAt(rows, header);
  const twin = headings.findIndex(
    (text, column) => text && text === headings[nameColumns[0]] && !nameColumns.includes(column),
  );
  return twin < 0 ? null : twin;
}

type Props = { draft: RosterDraft; onChange: (draft: RosterDraft) => void };

export function MappingPanel({ draft, onChange }: Props): ReactElement {
  const { file, sheet, mapping } = draft;
  const remap = (change: Partial<Mapping>): void =>
    onChange({ ...draft, mapping: { ...mapping, ...change } });
  const columns = columnOptions(sheet, mapping.header);

  const sheetChooser: Chooser = {
    label: 'Sheet',
    options: file.sheets.map(({ name }, index) => ({ value: index, label: name })),
    value: file.sheets.indexOf(sheet),
    onChange: (index) => onChange(draftOf(file, file.sheets[index ?? 0])),
  };
  const headerChooser: Chooser = {
    label: 'Header row',
    options: [{ value: NO_HEADER, label: 'None' }, ...headerOptions(sheet)],
    value: mapping.header,
    onChange: (header) => remap(guessColumns(sheet, header ?? NO_HEADER)),
  };
  const nameChoosers = NAME_LABELS.slice(0, Math.max(2, mapping.nameColumns.length)).map(
    (label, part): Chooser => ({
      label,
      options: part === 0 ? columns : [NONE, ...columns],
      value: mapping.nameColumns[part] ?? null,
      onChange(column) {
        const parts: (number | null)[] = [...mapping.nameColumns];
        parts[part] = column;
        remap({ nameColumns: [...new Set(parts.filter((value) => value !== null))] });
      },
    }),
  );
  const idChooser: Chooser = {
    label: 'External ID',
    options: [NONE, ...columns],
    value: mapping.idColumn,
    onChange: (idColumn) => remap({ idColumn }),
  };

  const choosers = [...nameChoosers, idChooser, headerChooser];
  const twin = twinOfNameColumn(sheet, mapping);
  return (
    <Panel>
      <Choosers choosers={file.sheets.length > 1 ? [sheetChooser, ...choosers] : choosers} />
      {twin !== null && (
        <Notice
          tone="amber"
          title={`Column ${columnLetter(twin)} also holds names`}
          detail="They are not in this import. If they are participants, import that column afterwards."
        />
      )}
    </Panel>
  );
}
