import { useEffect, useState } from 'react';

import {
  askForCode,
  noteSentCode,
  recallSentCode,
  type CodeFlow,
  type SentCode,
} from '@/lib/account/code-flows';

type SentCodeState = {
  /** Undefined until the device's note has been read. */
  sent: SentCode | null | undefined;
  /** True if the server sent a new code. */
  send(email: string): Promise<boolean>;
  forget(): void;
};

/** The code that is waiting to be entered, which outlasts a reload or the app being killed. */
export function useSentCode(flow: CodeFlow): SentCodeState {
  const [sent, setSent] = useState<SentCode | null>();
  useEffect(() => void recallSentCode(flow).then(setSent), [flow]);

  async function send(email: string): Promise<boolean> {
    const answer = await askForCode(flow, email);
    await noteSentCode(flow, answer.sent);
    setSent(answer.sent);
    return answer.fresh;
  }

  function forget(): void {
    setSent(null);
    void noteSentCode(flow, null);
  }
  return { sent, send, forget };
}
