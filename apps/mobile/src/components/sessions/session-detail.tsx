import { longDay, type Correction, type Session } from '@qr-attendance/rules';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoom } from '@/components/rooms/hooks';
import { SyncChip } from '@/components/sync/sync-chip';
import { SyncNotices } from '@/components/sync/sync-notices';
import { Button } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';
import { SearchBox } from '@/components/ui/search-box';
import { space } from '@/constants/theme';
import { DoorLog } from '@/lib/scanner/door-log';
import { useDayCounts } from '@/lib/sessions/use-day-counts';
import { useDayList } from '@/lib/sessions/use-day-list';
import { useCloseSync } from '@/lib/sync/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';

import { confirmFinish } from './confirm-finish';
import { CorrectionRow } from './correction-row';
import { DayFilters } from './day-filters';
import { DayPlaceholder } from './day-placeholder';
import { MarkRow } from './mark-row';
import { SessionButtons } from './session-buttons';

type Props = {
  session: Session;
  /** As Finish leads to it: the absent first, and "Done". */
  summary: boolean;
};

/** One date's marks and corrections. */
export function SessionDetail({ session, summary }: Props): ReactElement {
  const { roomId, date, status } = session;
  const day = { roomId, date };
  const workspace = useWorkspace();
  const room = useRoom();
  const counts = useDayCounts(day);
  const list = useDayList(day, true, { absentFirst: summary });
  const { present, absent, loaded } = counts;
  const showsLog = list.filter === 'corrections';
  const sessions = `/room/${roomId}/sessions` as const;
  const buttons = <SessionButtons day={day} markCount={loaded ? present + absent : null} />;
  useCloseSync();

  async function continueScanning(): Promise<void> {
    await DoorLog.choose(workspace.store, day);
    router.replace(`/room/${roomId}/scan?date=${date}`);
  }

  return (
    <ListPage<string | Correction>
      overline={room.name}
      title={longDay(date)}
      subtitle={
        status === 'open'
          ? 'Left open: reports count it once it is finished'
          : `Finished: ${loaded ? `${present} present, ${absent} absent` : '…'}`
      }
      closeTo={sessions}
      onRefresh={() => workspace.sync.now()}
      columns={showsLog ? ['Name', 'Correction'] : ['Name', 'How and when', 'Status']}
      items={showsLog ? list.corrections : list.ids}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      renderRow={(item) =>
        typeof item === 'string' ? (
          <MarkRow {...day} participantId={item} clearable onToggle={list.keepListed} />
        ) : (
          <CorrectionRow correction={item} />
        )
      }
      empty={
        showsLog && loaded ? (
          <MessagePanel icon={History} title="No corrections" />
        ) : (
          <DayPlaceholder loading={counts} roomIsEmpty={list.roomIsEmpty} />
        )
      }
      after={summary && buttons}
      footer={
        <>
          <Button
            look="soft"
            label="Continue scanning"
            onPress={continueScanning}
            style={styles.button}
          />
          {status === 'open' ? (
            <Button
              label="Finish"
              disabled={!loaded}
              onPress={() => confirmFinish(workspace, day)}
              style={styles.button}
            />
          ) : (
            summary && (
              <Button
                label="Done"
                onPress={() => router.dismissTo(sessions)}
                style={styles.button}
              />
            )
          )}
        </>
      }
    >
      <SyncNotices />
      {!summary && buttons}
      <View style={styles.tools}>
        <View style={styles.search}>
          <SearchBox value={list.query} onChange={list.setQuery} />
        </View>
        <SyncChip />
      </View>
      <DayFilters list={list} filters={['all', 'present', 'absent', 'unmarked', 'corrections']} />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  tools: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  search: { flex: 1, minWidth: '45%' },
});
