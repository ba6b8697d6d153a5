import { leftOutNotice, monthOf, percentText, today } from '@qr-attendance/rules';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';

import { PdfButton } from '@/components/print/pdf-button';
import { NoReportPanel } from '@/components/report/no-report-panel';
import { PeriodFields } from '@/components/report/period-fields';
import { ReportHeadings, ReportLine } from '@/components/report/report-line';
import { useReport } from '@/components/report/use-report';
import { useRoom } from '@/components/rooms/room-context';
import { RoomTabPage } from '@/components/rooms/room-tab-page';
import { Notice } from '@/components/ui/notice';
import { NumberTiles } from '@/components/ui/number-tiles';
import { sharePdf } from '@/lib/print/printer';
import { buildReportSheet } from '@/lib/print/report-sheet';

export default function ReportTab(): ReactElement {
  const room = useRoom();
  const [period, setPeriod] = useState(() => monthOf(today()));
  const { report, openDates, error } = useReport(room.id, period);
  const filled = report && report.dates.length > 0 ? report : null;
  return (
    <RoomTabPage
      items={filled ? [null, ...filled.rows] : []}
      keyOf={(row) => row?.person.id ?? 'headings'}
      renderRow={(row) => (row ? <ReportLine row={row} /> : <ReportHeadings />)}
      empty={<NoReportPanel period={period} loading={!report} error={error} />}
    >
      <PeriodFields period={period} onChange={setPeriod}>
        <PdfButton
          label="Export PDF"
          look="soft"
          icon={FileDown}
          build={
            filled &&
            ((progress) =>
              buildReportSheet(
                { roomName: room.name, period, report: filled, openDates },
                progress,
              ))
          }
          deliver={sharePdf}
        />
      </PeriodFields>
      {openDates.length > 0 && (
        <Notice
          tone="amber"
          title={leftOutNotice(openDates)}
          detail="A session counts once it is finished."
        />
      )}
      {filled && (
        <NumberTiles
          tiles={[
            { label: 'Sessions', value: filled.dates.length, tone: 'blue' },
            { label: 'Participants', value: filled.rows.length, tone: 'grey' },
            { label: 'Attendance', value: percentText(filled.total), tone: 'green' },
          ]}
        />
      )}
    </RoomTabPage>
  );
}
