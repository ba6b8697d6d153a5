import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Shortcuts, type Shortcut } from '@/components/ui/shortcuts';
import { useWide } from '@/components/ui/use-wide';
import { space } from '@/constants/theme';

import { useRoom } from './hooks';

const ACTIONS = {
  scan: { label: 'Take attendance', icon: ScanLine, tone: 'blue' },
  'participant/new': { label: 'Add participant', icon: UserPlus, tone: 'blue' },
  import: { label: 'Import', icon: FileUp, tone: 'green' },
  print: { label: 'Print QR sheet', icon: Printer, tone: 'amber' },
  edit: { label: 'Edit room', icon: Pencil, tone: 'grey' },
} as const;

function actionIn(roomId: string, screen: keyof typeof ACTIONS): Shortcut {
  return { ...ACTIONS[screen], onPress: () => router.push(`/room/${roomId}/${screen}`) };
}

export function TakeAttendanceButton(look: Pick<ButtonProps, 'small' | 'style'>): ReactElement {
  const { label, icon, onPress } = actionIn(useRoom().id, 'scan');
  return <Button label={label} icon={icon} onPress={onPress} {...look} />;
}

/** All that can be done with a room. An empty one leads with adding people. */
export function RoomActions({ roomIsEmpty }: { roomIsEmpty: boolean }): ReactElement {
  const { id } = useRoom();
  const wide = useWide();
  const setUp = ['participant/new', 'import', 'print', 'edit'] as const;
  const order = roomIsEmpty ? ([...setUp, 'scan'] as const) : (['scan', ...setUp] as const);
  const actions = order.map((screen) => actionIn(id, screen));
  return (
    <View style={wide ? styles.inLine : styles.stacked}>
      {(wide ? actions : actions.slice(0, 1)).map(({ label, icon, onPress }, place) => (
        <Button
          key={label}
          small={wide}
          look={place === 0 ? 'solid' : 'soft'}
          label={label}
          icon={icon}
          onPress={onPress}
        />
      ))}
      {!wide && <Shortcuts shortcuts={actions.slice(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.md },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
