import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ParticipantEditor } from '@/components/participants/participant-editor';
import { useRoom } from '@/components/rooms/hooks';
import { MissingRowPage } from '@/components/shell/missing-page';
import { useInRoom } from '@/lib/store/hooks';

export default function EditParticipantScreen(): ReactElement {
  const { participantId } = useLocalSearchParams<{ participantId: string }>();
  const person = useInRoom(useRoom().id, ({ people }) => people.get(participantId));
  if (!person || person.deletedAt) return <MissingRowPage what="participant" />;
  return <ParticipantEditor key={person.id} person={person} />;
}
