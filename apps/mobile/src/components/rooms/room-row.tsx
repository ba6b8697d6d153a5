import { shortDay, type Room } from '@qr-attendance/rules';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { color } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { useInRoom } from '@/lib/store/hooks';

export function RoomRow({ room }: { room: Room }): ReactElement {
  const count = useInRoom(room.id, (contents) => contents.participantCount);
  const lastDate = useInRoom(room.id, (contents) => contents.sessionList().at(0)?.date);
  return (
    <Row
      title={room.name}
      caption={`${plural(count, 'participant')} · ${lastDate ? `Last session ${shortDay(lastDate)} ${lastDate.slice(0, 4)}` : 'No sessions yet'}`}
      onPress={() => router.push(`/room/${room.id}`)}
    >
      <ChevronRight aria-hidden color={color.quietText} size={18} />
    </Row>
  );
}
