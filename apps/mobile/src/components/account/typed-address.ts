import { emailField } from '@qr-attendance/rules';
import { create } from 'zustand';

import { useSentCode } from '@/lib/account/hooks';
import { resetNote, type SentCode } from '@/lib/account/sent-codes';

/** Carries the address between Sign in and its neighbours, without putting it in a URL. */
export const useTypedAddress = create<string>(() => '');

/** The reset code that waits to be entered, unless another address has been typed since. */
export function useResetCode(): SentCode | null | undefined {
  const sent = useSentCode(resetNote);
  const typed = useTypedAddress().trim();
  return sent && typed && emailField.safeParse(typed).data !== sent.email ? null : sent;
}
