import type { ReactElement } from 'react';

import { CreateAccountPanel } from '@/components/account/create-account-panel';
import { EntryPage } from '@/components/account/entry-page';

export default function CreateAccountScreen(): ReactElement {
  return (
    <EntryPage
      title="Create account"
      subtitle="Participants need none, only a card."
      backTo="/sign-in"
    >
      <CreateAccountPanel />
    </EntryPage>
  );
}
