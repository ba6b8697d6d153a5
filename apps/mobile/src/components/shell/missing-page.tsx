import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { IncompletePanel } from '@/components/sync/incomplete';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';

import { useComplete } from './when-complete';

export function MissingPage({ what }: { what: string }): ReactElement {
  return (
    <Page narrow title="Not found">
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

/** For a room or a person, which a link can name before the first sync has brought it. */
export function MissingRowPage({ what }: { what: string }): ReactElement {
  if (useComplete()) return <MissingPage what={what} />;
  return (
    <Page narrow title={`Opening the ${what}`} backTo="/">
      <IncompletePanel />
    </Page>
  );
}
