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
  /** The server may have added the people, so only the very same attempt may follow. */
  | { step: 'unanswered'; error: string; retry: () => void }
  | { step: 'done'; result: ImportReply };

function describe(error: unknown): string {
  if (isUnreachable(error)) return CONNECT_TO_CONTINUE;
  if (!(error instanceof CallError)) return 'The import failed. Try again.';
  return error.code === 'unknown_room'
    ? 'This room is not on the server. Open its sync problem on the Rooms screen.'
    : error.message;
}

function wasRefused(error: unknown): boolean {
  return error instanceof CallError && !isUnreachable(error) && (error.reply?.status ?? 500) < 500;
}

export function useImport(roomId: string): [ImportState, (choice: ImportChoice) => void] {
  const workspace = useWorkspace();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  const refuse = (error: unknown): void => setState({ step: 'choosing', error: describe(error) });

  function send(attempt: ImportAttempt): void {
    setState({ step: 'sending' });
    sendImport(workspace, attempt).then(
      (result) => setState({ step: 'done', result }),
      (error: unknown) =>
        wasRefused(error)
          ? refuse(error)
          : setState({ step: 'unanswered', error: describe(error), retry: () => send(attempt) }),
    );
  }

  function confirm(choice: ImportChoice): void {
    setState({ step: 'sending' });
    prepareImport(workspace, roomId, choice).then(send, refuse);
  }

  return [state, confirm];
}
