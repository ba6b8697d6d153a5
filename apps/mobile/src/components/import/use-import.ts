import type { ImportReply } from '@qr-attendance/rules';
import { useState } from 'react';

import { useWorkspace } from '@/lib/workspace/hooks';
import { CallError, CONNECT_TO_CONTINUE, isUnreachable } from '@/lib/api/call-error';
import {
  prepareImport,
  sendImport,
  type ImportAttempt,
  type ImportChoice,
} from '@/lib/roster/send-import';

export type ImportState =
  | { step: 'choosing'; error?: string }
  | { step: 'sending' }
  /** This try or an earlier one may have added the people, so only the same attempt may follow. */
  | { step: 'unconfirmed'; error: string; waitSeconds: number; retry: () => void }
  | { step: 'done'; result: ImportReply };

function describe(error: unknown): string {
  if (!(error instanceof CallError)) return 'The import failed. Try again.';
  if (isUnreachable(error)) return CONNECT_TO_CONTINUE;
  return error.code === 'unknown_room'
    ? 'This room is not on the server. Open its sync problem on the Rooms screen.'
    : error.message;
}

/** A 429 only puts the import off. */
function wasRefused(error: unknown): boolean {
  const status =
    (error instanceof CallError && !isUnreachable(error) && error.reply?.status) || 500;
  return status < 500 && status !== 429;
}

export function useImport(roomId: string): [ImportState, (choice: ImportChoice) => void] {
  const workspace = useWorkspace();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  const refuse = (error: unknown): void => setState({ step: 'choosing', error: describe(error) });

  function send(attempt: ImportAttempt): void {
    setState({ step: 'sending' });
    sendImport(workspace, attempt).then(
      (result) => setState({ step: 'done', result }),
      (error: unknown) => {
        if (wasRefused(error)) return refuse(error);
        const waitSeconds = (error instanceof CallError && error.reply?.retryAfterSeconds) || 0;
        const retry = (): void => send(attempt);
        setState({ step: 'unconfirmed', error: describe(error), waitSeconds, retry });
      },
    );
  }

  function confirm(choice: ImportChoice): void {
    setState({ step: 'sending' });
    prepareImport(workspace, roomId, choice).then(send, refuse);
  }

  return [state, confirm];
}
