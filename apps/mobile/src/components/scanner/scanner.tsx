import { router, useIsFocused } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRoom } from '@/components/rooms/hooks';
import { confirmFinish } from '@/components/sessions/confirm-finish';
import { DayFilters } from '@/components/sessions/day-filters';
import { DayPlaceholder } from '@/components/sessions/day-placeholder';
import { MarkRow } from '@/components/sessions/mark-row';
import { undoMarkChange } from '@/components/sessions/toast-mark-change';
import { SyncChip } from '@/components/sync/sync-chip';
import { SyncNotices } from '@/components/sync/sync-notices';
import { AppText, Heading } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { SearchBox } from '@/components/ui/search-box';
import { space } from '@/constants/theme';
import { useCamera } from '@/lib/scanner/camera/use-camera';
import type { DoorLog } from '@/lib/scanner/door-log';
import { prefer, useScannerPreferences } from '@/lib/scanner/preferences';
import type { Scan } from '@/lib/scanner/scan-card';
import { useDoor, useRecentScans } from '@/lib/scanner/use-door';
import { useDayList } from '@/lib/sessions/use-day-list';
import { useDays } from '@/lib/store/hooks';
import { useCloseSync } from '@/lib/sync/hooks';
import { useWorkspace } from '@/lib/workspace/hooks';

import { CameraPanel } from './camera-panel';
import { CameraTrouble } from './camera-trouble';
import { KeepAwake } from './keep-awake';
import { RecentRow } from './recent-row';
import { StaleDayPanel } from './stale-day-panel';
import { Tally } from './tally';
import { useKeyboardUp } from './use-keyboard-up';
import { WalkInPanel } from './walk-in-panel';

function MuteButton(): ReactElement {
  const muted = useScannerPreferences((preferences) => preferences.muted);
  return (
    <IconButton
      label={muted ? 'Turn sound on' : 'Turn sound off'}
      icon={muted ? VolumeOff : Volume}
      onPress={() => prefer({ muted: !muted })}
    />
  );
}

type Props = { date: string; log: DoorLog; onDate: (date: string) => void };

export function Scanner({ date, log, onDate }: Props): ReactElement {
  const workspace = useWorkspace();
  const room = useRoom();
  const [choosingDay, setChoosingDay] = useState(false);
  const door = useDoor({ roomId: room.id, date }, log, choosingDay);
  const { day } = door;
  const loading = useDays(room.id, [date]);
  const stale = useStore(door.state, (state) => state.stale);
  const recent = useRecentScans(door);
  const [listChosen, setListChosen] = useState(false);
  const camera = useCamera({
    active: useIsFocused() && !listChosen && !stale,
    onCode: (text) => door.see(text),
  });
  const byHand = listChosen || camera.problem !== null;
  const list = useDayList(day, byHand);
  const searching = byHand && list.query.trim() !== '';
  const crowded = useKeyboardUp() && searching;
  useCloseSync();

  function finish(): Promise<boolean> {
    const resume = door.pause();
    return confirmFinish(workspace, day).finally(resume);
  }

  async function finishAndSumUp(): Promise<void> {
    if (await finish()) router.replace(`/room/${room.id}/session/${date}?summary=1`);
  }

  function search(query: string): void {
    list.setQuery(query);
    // Or a filter would hide a match, and the organizer would add that person again.
    list.setFilter('all');
  }

  function undo(scanId: string): void {
    const change = recent.find(({ id }) => id === scanId)?.change;
    if (change) void undoMarkChange(workspace, change);
  }

  function markedByHand(participantId: string): void {
    list.keepListed(participantId);
    door.noteActivity();
  }

  function walkedIn(): void {
    search('');
    door.noteActivity();
  }

  function whenEmpty(): ReactElement {
    if (stale)
      return (
        <StaleDayPanel
          day={day}
          onFinish={finish}
          onDate={onDate}
          onGoOn={() => door.noteActivity()}
        />
      );
    if (!byHand) return <AppText ink="grey">Point the camera at a card.</AppText>;
    if (searching && loading.loaded)
      return <WalkInPanel day={day} query={list.query} onAdded={walkedIn} />;
    return <DayPlaceholder loading={loading} roomIsEmpty={list.roomIsEmpty} />;
  }

  return (
    <ListPage<string | Scan>
      narrow
      overline="Take attendance"
      title={room.name}
      aside={<MuteButton />}
      closeTo={`/room/${room.id}`}
      pinned={
        <>
          <Tally day={day} onChange={onDate} choosing={choosingDay} onChoosing={setChoosingDay} />
          {!stale && <KeepAwake />}
          {!stale && byHand && <SearchBox value={list.query} onChange={search} />}
          {!stale && !byHand && (
            <CameraPanel camera={camera} door={door} choosingDay={choosingDay} />
          )}
        </>
      }
      items={stale ? [] : byHand ? list.ids : recent}
      // Recent scans move by themselves, and their buttons follow what was in each place.
      keyOf={(item, place) => (typeof item === 'string' ? item : String(place))}
      renderRow={(item) =>
        typeof item === 'string' ? (
          <MarkRow {...day} participantId={item} onToggle={markedByHand} />
        ) : (
          <RecentRow scan={item} onUndo={undo} />
        )
      }
      empty={whenEmpty()}
      footer={
        !stale &&
        !crowded && (
          <>
            <Button
              look="soft"
              icon={listChosen ? ScanLine : ListChecks}
              label={listChosen ? 'Camera' : 'Manual list'}
              onPress={() => setListChosen(!listChosen)}
              style={styles.button}
            />
            <Button
              label="Finish"
              disabled={!loading.loaded}
              onPress={finishAndSumUp}
              style={styles.button}
            />
          </>
        )
      }
    >
      {!stale && !searching && (
        <>
          {!listChosen && <CameraTrouble camera={camera} />}
          <SyncNotices />
          <View style={styles.status}>
            <Heading>{byHand ? 'Participants' : 'Recent scans'}</Heading>
            <View style={styles.rest}>
              <SyncChip />
            </View>
          </View>
          {byHand && <DayFilters list={list} filters={['all', 'present', 'unseen']} />}
        </>
      )}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  status: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  rest: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
