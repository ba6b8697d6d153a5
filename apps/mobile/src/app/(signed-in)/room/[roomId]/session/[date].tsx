import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoom } from '@/components/rooms/hooks';
import { SessionDetail } from '@/components/sessions/session-detail';
import { MissingRowPage } from '@/components/shell/missing-page';
import { useInRoom } from '@/lib/store/hooks';

export default function SessionScreen(): ReactElement {
  const { date, summary } = useLocalSearchParams<{ date: string; summary?: string }>();
  const session = useInRoom(useRoom().id, ({ sessions }) => sessions.get(date));
  return session ? (
    <SessionDetail key={date} session={session} summary={Boolean(summary)} />
  ) : (
    <MissingRowPage what="session" />
  );
}
