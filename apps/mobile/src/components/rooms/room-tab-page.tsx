import type { ComponentProps, ReactElement } from 'react';

import { SyncBanners } from '@/components/sync/sync-banners';
import { ListPage } from '@/components/ui/page';
import { useWide } from '@/components/ui/use-wide';
import { useWorkspace } from '@/lib/workspace/hooks';

import { useRoom } from './hooks';
import { RoomTabBar } from './room-tab-bar';

type Props<Item> = Omit<ComponentProps<typeof ListPage<Item>>, 'title'> & {
  section: 'Participants' | 'Sessions' | 'Report';
};

/** One tab of Room detail: the room's heading, then the tab's own content. */
export function RoomTabPage<Item>({ children, ...list }: Props<Item>): ReactElement {
  const room = useRoom();
  const { sync } = useWorkspace();
  const wide = useWide();
  // On a phone, the rows of Sessions and Report need the room more than the heading does.
  const brief = !wide && list.section !== 'Participants';
  return (
    <ListPage
      overline="Room"
      title={room.name}
      oneLine={brief}
      subtitle={brief ? null : room.description}
      backTo="/"
      onRefresh={() => sync.now()}
      {...list}
    >
      {wide && <RoomTabBar />}
      <SyncBanners />
      {children}
    </ListPage>
  );
}
