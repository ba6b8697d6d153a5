import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { IncompletePanel } from '@/components/sync/incomplete';
import { SyncNotices } from '@/components/sync/sync-notices';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';
import { useComplete } from '@/lib/store/hooks';

export function MissingPage({
  what,
  children,
}: {
  what: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Page narrow title="Not found">
      {children}
      <MessagePanel
        icon={SearchX}
        title={`This ${what} is not here`}
        hint="It may have been deleted, or not have reached this device yet."
      >
        <Button small look="soft" label="Go to Rooms" onPress={() => router.dismissTo('/')} />
      </MessagePanel>
    </Page>
  );
}

/** For a room, session or person, which another device may have deleted or a sync may yet bring. */
export function MissingRowPage({ what }: { what: string }): ReactElement {
  if (useComplete())
    return (
      <MissingPage what={what}>
        <SyncNotices />
      </MissingPage>
    );
  return (
    <Page narrow title={`Opening the ${what}`} backTo="/">
      <SyncNotices />
      <IncompletePanel />
    </Page>
  );
}
