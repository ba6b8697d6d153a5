import { longDay, type Session } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRoom } from '@/components/rooms/room-context';
import { SyncBanners } from '@/components/sync/sync-banners';
import { Button } from '@/components/ui/button';
import { NumberTiles } from '@/components/ui/number-tiles';
import { ListPage } from '@/components/ui/page';
import { useWorkspace } from '@/lib/workspace/hooks';
import { useDayCounts } from '@/lib/sessions/use-day-counts';
import { useDayList } from '@/lib/sessions/use-day-list';
import { useCloseSync } from '@/lib/sync/hooks';

import { confirmFinish } from './confirm-finish';
import { CorrectionLog } from './correction-log';
import { DayListControls } from './day-list-controls';
import { DayPlaceholder } from './day-placeholder';
import { MarkRow } from './mark-row';

/** One date's marks. It is also the summary that Finish leads to. */
export function SessionDetail({ session }: { session: Session }): ReactElement {
  const { roomId, date, status } = session;
  const workspace = useWorkspace();
  const room = useRoom();
  const counts = useDayCounts(session);
  const list = useDayList(session);
  const { present, absent, total } = counts;
  useCloseSync();
  return (
    <ListPage
      overline={room.name}
      title={longDay(date)}
      subtitle={
        status === 'open'
          ? 'Left open: reports count it once it is finished'
          : `Finished: ${present} present, ${absent} absent`
      }
      closeTo={`/room/${roomId}/sessions`}
      onRefresh={() => workspace.sync.now()}
      items={list.ids}
      keyOf={(id) => id}
      renderRow={(id) => (
        <MarkRow roomId={roomId} date={date} participantId={id} onToggle={list.keepListed} />
      )}
      empty={<DayPlaceholder loading={counts} roomIsEmpty={list.roomIsEmpty} />}
      after={<CorrectionLog roomId={roomId} date={date} />}
      footer={
        <>
          <Button
            look="soft"
            label="Continue scanning"
            onPress={() => router.replace(`/room/${roomId}/scan?date=${date}`)}
            style={styles.button}
          />
          {status === 'open' && (
            <Button
              label="Finish"
              disabled={!counts.loaded}
              onPress={() => confirmFinish(workspace, { roomId, date })}
              style={styles.button}
            />
          )}
        </>
      }
    >
      <NumberTiles
        tiles={[
          { label: 'Present', value: present, tone: 'green' },
          { label: 'Absent', value: absent, tone: 'red' },
          { label: 'Not marked', value: Math.max(0, total - present - absent), tone: 'grey' },
        ]}
      />
      <SyncBanners steady />
      <DayListControls list={list} filters={['all', 'present', 'absent', 'unmarked']} />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
