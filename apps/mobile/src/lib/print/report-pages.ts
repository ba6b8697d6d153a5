import { displayName, type Report, type ReportRow } from '@qr-attendance/rules';

import { chunksOf, PAGE_MM, type Orientation } from './document';
import { lineCount } from './text-fit';

/** In millimetres, except for the type sizes. */
export const REPORT_LAYOUT = {
  margin: 10,
  totalWidth: 12.5,
  headingsHeight: 9,
  line: 3.6,
  cellPadding: 0.7,
  titleLine: 6,
  titlePoints: 13,
  textPoints: 8,
};

const MIN_NAME_WIDTH = 64;
const MAX_DATE_WIDTH = 9;

const MAX_DATES = { portrait: 14, landscape: 31 };

// The line under the title, the headings, the row of totals, the legend, and room for rounding.
const FIXED_HEIGHT = 7 + REPORT_LAYOUT.headingsHeight + 5.5 + 6 + 4;

/** The columns from `firstDate` for some of the rows. The last rows have the totals under them. */
export type ReportPage = { firstDate: number; dates: string[]; rows: ReportRow[]; isLast: boolean };

export function rowLabel({ person }: ReportRow): string[] {
  return person.externalId ? [displayName(person), person.externalId] : [displayName(person)];
}

function rowHeight(row: ReportRow, nameWidth: number): number {
  const { textPoints, line, cellPadding } = REPORT_LAYOUT;
  const lines = lineCount(rowLabel(row).join(' · '), textPoints, nameWidth - 2.5);
  return lines * line + 2 * cellPadding + 0.3;
}

function splitRows(rows: ReportRow[], nameWidth: number, height: number): ReportRow[][] {
  const groups: ReportRow[][] = [[]];
  let used = 0;
  for (const row of rows) {
    const needed = rowHeight(row, nameWidth);
    if (used > 0 && used + needed > height) {
      groups.push([]);
      used = 0;
    }
    groups[groups.length - 1].push(row);
    used += needed;
  }
  return groups;
}

/** Everyone for the first dates, then everyone for the next. `notice` goes on every page. */
export function paginateReport(
  { dates, rows }: Report,
  roomName: string,
  notice: string,
): { orientation: Orientation; dateWidth: number; pages: ReportPage[] } {
  const { margin, titlePoints, titleLine, textPoints, line, totalWidth } = REPORT_LAYOUT;
  const orientation = dates.length <= MAX_DATES.portrait ? 'portrait' : 'landscape';
  const width = PAGE_MM[orientation].width - 2 * margin;
  const height = PAGE_MM[orientation].height - margin;
  const titleHeight = lineCount(roomName, titlePoints, width) * titleLine;
  const noticeHeight = notice ? lineCount(notice, textPoints, width) * line : 0;
  const datesPerPage = Math.ceil(dates.length / Math.ceil(dates.length / MAX_DATES[orientation]));
  const gridWidth = width - 4 * totalWidth;
  const dateWidth = Math.min(MAX_DATE_WIDTH, (gridWidth - MIN_NAME_WIDTH) / datesPerPage);
  const rowsHeight = height - FIXED_HEIGHT - titleHeight - noticeHeight;
  const groups = splitRows(rows, gridWidth - datesPerPage * dateWidth, rowsHeight);
  const pages = chunksOf(dates, datesPerPage).flatMap((chunk, index) =>
    groups.map((group) => ({
      firstDate: index * datesPerPage,
      dates: chunk,
      rows: group,
      isLast: group === groups[groups.length - 1],
    })),
  );
  return { orientation, dateWidth, pages };
}
