import { router, useIsFocused } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRoom } from '@/components/rooms/room-context';
import { confirmFinish } from '@/components/sessions/confirm-finish';
import { DayListControls } from '@/components/sessions/day-list-controls';
import { DayPlaceholder } from '@/components/sessions/day-placeholder';
import { MarkRow } from '@/components/sessions/mark-row';
import { SyncBanners } from '@/components/sync/sync-banners';
import { AppText, Heading } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { useWorkspace } from '@/lib/workspace/hooks';
import { useCamera } from '@/lib/scanner/use-camera';
import { useDoor } from '@/lib/scanner/use-door';
import { useDayList } from '@/lib/sessions/use-day-list';
import { useDays } from '@/lib/store/hooks';
import { useCloseSync } from '@/lib/sync/hooks';

import { CameraPanel } from './camera-panel';
import { CameraTrouble } from './camera-trouble';
import { KeepAwake } from './keep-awake';
import { Tally } from './tally';

export function Scanner({
  date,
  onDate,
}: {
  date: string;
  onDate: (date: string) => void;
}): ReactElement {
  const workspace = useWorkspace();
  const room = useRoom();
  const day = { roomId: room.id, date };
  const [listChosen, setListChosen] = useState(false);
  const [torch, setTorch] = useState(false);
  const loading = useDays(room.id, [date]);
  const door = useDoor(day);
  const camera = useCamera({ active: useIsFocused() && !listChosen, torch, onCode: door.see });
  const byHand = listChosen || camera.problem !== null;
  const list = useDayList(day, byHand);
  useCloseSync();

  async function finish(): Promise<void> {
    if (await confirmFinish(workspace, day)) router.replace(`/room/${room.id}/session/${date}`);
  }

  return (
    <ListPage
      narrow
      overline={room.name}
      title="Take attendance"
      closeTo={`/room/${room.id}`}
      items={byHand ? list.ids : door.recent}
      keyOf={(id) => id}
      renderRow={(id) => (
        <MarkRow {...day} participantId={id} onToggle={byHand ? list.keepListed : undefined} />
      )}
      empty={
        byHand ? (
          <DayPlaceholder loading={loading} roomIsEmpty={list.roomIsEmpty} />
        ) : (
          <AppText ink="grey">Point the camera at a card.</AppText>
        )
      }
      footer={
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
            onPress={finish}
            style={styles.button}
          />
        </>
      }
    >
      <KeepAwake />
      <Tally {...day} onDate={onDate} />
      {!byHand && (
        <CameraPanel camera={camera} results={door.results} torch={torch} onTorch={setTorch} />
      )}
      {!listChosen && camera.problem && (
        <CameraTrouble problem={camera.problem} onRetry={camera.retry} />
      )}
      <SyncBanners />
      {byHand ? (
        <DayListControls list={list} filters={['all', 'present', 'unseen']} />
      ) : (
        <Heading>Recent scans</Heading>
      )}
    </ListPage>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
