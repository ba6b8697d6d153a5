import type { User } from '@qr-attendance/rules';
import { createContext, use } from 'react';

import type { Workspace } from './workspace';

export type SignedIn = { user: User; expired: boolean; workspace: Workspace };

/** Given to the signed-in screens, which so keep their account while they leave the screen. */
export const SignedInContext = createContext<SignedIn | null>(null);

export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in account');
  return signedIn;
}

export function useWorkspace(): Workspace {
  return useSignedIn().workspace;
}
