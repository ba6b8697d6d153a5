import { codeRules, readableAddress } from '@qr-attendance/rules';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import type { SentCode } from '@/lib/account/sent-codes';

type Props = {
  sent: SentCode;
  /** For a reset, where the server does not say whether the address has an account. */
  ifRegistered?: boolean;
};

export function CodeWhereabouts({ sent, ifRegistered }: Props): ReactElement {
  const lifetime = `It lasts ${codeRules.lifetimeMinutes} minutes.`;
  const address = readableAddress(sent.email) || 'your new address';
  if (sent.delivery === null) return <AppText>{`Enter the code for ${address}.`}</AppText>;
  if (sent.delivery === 'outbox') {
    const subject = ifRegistered
      ? `If ${address} has an account, its code`
      : `The code for ${address}`;
    return (
      <Notice
        tone="amber"
        title="This server does not send e-mail"
        detail={`${subject} is on the server’s console and in its outbox folder. Ask whoever runs the server. ${lifetime}`}
      />
    );
  }
  const news = ifRegistered
    ? `If ${address} has an account, we sent a code to it.`
    : `We sent a code to ${address}.`;
  return <AppText>{`${news} Check your inbox and spam folder. ${lifetime}`}</AppText>;
}
