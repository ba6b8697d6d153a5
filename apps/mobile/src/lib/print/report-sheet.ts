import {
  leftOutNotice,
  percentText,
  periodText,
  shortDay,
  type Period,
  type Report,
  type ReportRow,
  type Attendance,
} from '@qr-attendance/rules';

import { documentOf, drawPages, userText, type PrintDocument, type Progress } from './document';
import { paginateReport, REPORT_LAYOUT as L, rowLabel, type ReportPage } from './report-pages';

const CSS = `
section { padding: ${L.margin}mm ${L.margin}mm 0; font-size: ${L.textPoints}pt; line-height: ${L.line}mm }
h1 { font-size: ${L.titlePoints}pt; line-height: ${L.titleLine}mm }
header p { line-height: 5mm; margin-bottom: 2mm }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
tr { page-break-inside: avoid }
th, td { border: 1px solid #bbb; padding: ${L.cellPadding}mm 0; text-align: center; font-weight: normal }
td { white-space: nowrap }
th:first-child { padding: ${L.cellPadding}mm 1mm; text-align: left }
thead th { height: ${L.headingsHeight}mm; font-size: 6.5pt; line-height: 2.5mm; padding: 0; white-space: nowrap }
thead th, .total * { background: #f1f1f3; font-weight: bold }
.total td:nth-last-child(n + 5) { font-size: 6pt }
.absent { background: #feecec; font-weight: bold }
footer { display: flex; justify-content: space-between; padding-top: 2mm; color: #444 }`;

const CELLS = { present: '<td>P</td>', absent: '<td class="absent">A</td>', none: '<td>–</td>' };
const TOTAL_HEADINGS = ['Sessions', 'Present', 'Absent', '%'];

export type ReportSheet = { roomName: string; period: Period; report: Report; openDates: string[] };

function cells(values: (string | number)[]): string {
  return values.map((value) => `<td>${value}</td>`).join('');
}

function totalCells(tally: Attendance): string {
  return cells([tally.sessions, tally.present, tally.absent, percentText(tally)]);
}

function headingsHtml(dates: string[], dateWidth: number, withYear: boolean): string {
  const days = dates.map((date) => {
    const lines = [...shortDay(date).split(' '), ...(withYear ? [`’${date.slice(2, 4)}`] : [])];
    return `<th style="width:${dateWidth.toFixed(2)}mm">${lines.join('<br>')}</th>`;
  });
  const totals = TOTAL_HEADINGS.map((text) => `<th style="width:${L.totalWidth}mm">${text}</th>`);
  return `<thead><tr><th>Name</th>${days.join('')}${totals.join('')}</tr></thead>`;
}

function rowHtml(row: ReportRow, { firstDate, dates }: ReportPage): string {
  const statuses = row.statuses.slice(firstDate, firstDate + dates.length);
  const marks = statuses.map((status) => CELLS[status ?? 'none']).join('');
  return `<tr><th>${rowLabel(row).map(userText).join(' · ')}</th>${marks}${totalCells(row)}</tr>`;
}

function totalRowHtml({ rows, total }: Report, { firstDate, dates }: ReportPage): string {
  const presentOn = (_: string, index: number): number =>
    rows.filter((row) => row.statuses[firstDate + index] === 'present').length;
  return `<tr class="total"><th>Total</th>${cells(dates.map(presentOn))}${totalCells(total)}</tr>`;
}

export async function buildReportSheet(
  { roomName, period, report, openDates }: ReportSheet,
  progress: Progress = {},
): Promise<PrintDocument> {
  const notice = openDates.length > 0 ? leftOutNotice(openDates) : '';
  const { orientation, dateWidth, pages } = paginateReport(report, roomName, notice);
  const spansYears = period.from.slice(0, 4) !== period.to.slice(0, 4);
  const count = report.dates.length;

  function pageHtml(page: ReportPage, index: number): string {
    const { firstDate, dates } = page;
    const shown =
      dates.length < count
        ? `Sessions ${firstDate + 1}–${firstDate + dates.length} of ${count}; totals are for the whole period`
        : `${count} ${count === 1 ? 'session' : 'sessions'}`;
    const rows = page.rows.map((row) => rowHtml(row, page)).join('');
    return `<header><h1>${userText(roomName)}</h1><p>Attendance report · ${periodText(period)} · ${shown}</p></header>
<table>${headingsHtml(dates, dateWidth, spansYears)}<tbody>${rows}${page.isLast ? totalRowHtml(report, page) : ''}</tbody></table>
<footer><span>P present · A absent · – no mark</span><span>Page ${index + 1} of ${pages.length}</span></footer><p>${notice}</p>`;
  }

  const title = `Attendance, ${roomName}, ${period.from} to ${period.to}`;
  return documentOf(title, orientation, CSS, await drawPages(pages, pageHtml, progress));
}
