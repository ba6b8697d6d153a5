import { readableAddress, ROOM_LIMIT_MESSAGE, canAddRoom } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText, Heading } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { showToast } from '@/components/ui/toast';
import { useAccountLost, useClosedCopies } from '@/lib/account/hooks';
import type { KeptCopy } from '@/lib/account/leftovers';
import { sendCopy } from '@/lib/account/upkeep';
import { useLocal } from '@/lib/store/hooks';
import { useSignedIn } from '@/lib/workspace/hooks';

import { confirmCopyErasure, roomNames } from './kept-copies';
import { ProblemNotice } from './problem-notice';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

function Offer({ copy }: { copy: KeptCopy }): ReactElement {
  const { user, workspace } = useSignedIn();
  const { busy, problem, run } = useServerAction();
  // Another device may have sent the same rooms already.
  const roomsAfter = useLocal(
    ({ view }) =>
      copy.rooms.length + view.rooms().filter(({ name }) => !copy.rooms.includes(name)).length,
  );

  async function send(): Promise<void> {
    await sendCopy(copy, workspace);
    showToast('Rooms added to this account');
  }

  return (
    <Panel>
      <Heading>Send your earlier rooms to this account?</Heading>
      <AppText>
        {`This device holds ${roomNames(copy)}, from an account with this address that the server has lost. The attendance comes along, and the printed cards keep working.`}
      </AppText>
      {!canAddRoom(user.plan, roomsAfter - 1) && (
        <Notice
          tone="amber"
          title={ROOM_LIMIT_MESSAGE}
          detail="The rooms that do not fit stay on this device until there is a place."
        />
      )}
      <ProblemNotice problem={problem} />
      <Button label="Send to this account" busy={busy} onPress={() => run(send)} />
      <Button
        small
        look="bare"
        label="Erase"
        disabled={busy}
        onPress={() => confirmCopyErasure(copy)}
      />
    </Panel>
  );
}

/** For a server that has lost the account: first says so, and then offers its rooms to the new one. */
export function LastCopyNotice(): ReactElement {
  const { user, expired } = useSignedIn();
  const lost = useAccountLost();
  const copies = useClosedCopies().filter(
    ({ email, status }) => email === user.email && status === 'unknown' && !expired,
  );

  function createAgain(): void {
    useTypedAddress.setState(readableAddress(user.email), true);
    router.push('/create-account');
  }

  return (
    <>
      {lost && (
        <Notice
          tone="red"
          title="The server has lost this account"
          detail="This device may hold the only copy. Create the account again with the same address, or sign in if you already have, and send your rooms to it."
          onPress={createAgain}
        />
      )}
      {copies.map((copy) => (
        <Offer key={copy.userId} copy={copy} />
      ))}
    </>
  );
}
