import { createHmac } from 'node:crypto';

import { signingSecret } from '@/lib/database';

/** For codes and addresses, which are too few to be hidden by a hash without a key. */
export function keyedHash(value: string): string {
  // The prefix keeps these apart from token signatures, which use the same key.
  return createHmac('sha256', signingSecret()).update(`stored:${value}`).digest('base64url');
}
