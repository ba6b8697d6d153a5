import { leftOutNotice, percentText } from '@qr-attendance/rules';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';

import { PdfButton } from '@/components/print/pdf-button';
import { NoReportPanel } from '@/components/report/no-report-panel';
import { ReportControls } from '@/components/report/report-controls';
import { ReportHeadings, ReportLine } from '@/components/report/report-line';
import { usePeriod } from '@/components/report/use-period';
import { useReport } from '@/components/report/use-report';
import { useRoom } from '@/components/rooms/hooks';
import { RoomTabPage } from '@/components/rooms/room-tab-page';
import { WhenComplete } from '@/components/shell/when-complete';
import { Notice } from '@/components/ui/notice';
import { NumberTiles } from '@/components/ui/number-tiles';
import { useWide } from '@/components/ui/use-wide';
import { sharePdf } from '@/lib/print/printer';
import { buildReportSheet } from '@/lib/print/report-sheet';

export default function ReportTab(): ReactElement {
  const room = useRoom();
  const [period, setPeriod] = usePeriod();
  const [textScale, setTextScale] = useState(1);
  const { report, openDates, error } = useReport(room.id, period);
  const wide = useWide();
  const filled = report && report.dates.length > 0 ? report : null;
  return (
    <RoomTabPage
      section="Report"
      items={filled ? [null, ...filled.rows] : []}
      keyOf={(row) => row?.person.id ?? 'headings'}
      renderRow={(row) =>
        row ? (
          <ReportLine row={row} textScale={textScale} />
        ) : (
          <ReportHeadings textScale={textScale} onTextScale={setTextScale} />
        )
      }
      empty={
        <WhenComplete>
          <NoReportPanel period={period} loading={!report} error={error} />
        </WhenComplete>
      }
    >
      <ReportControls period={period} onChange={setPeriod}>
        <PdfButton
          label="Export PDF"
          small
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
      </ReportControls>
      {openDates.length > 0 && (
        <Notice
          tone="amber"
          title={leftOutNotice(openDates)}
          detail={wide ? 'A session counts once it is finished.' : undefined}
          onPress={() => router.push(`/room/${room.id}/session/${openDates[0]}`)}
        />
      )}
      {filled && (
        <NumberTiles
          slim={!wide}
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
