import { database } from '@/lib/database';
import { eraseOldMail } from '@/lib/mail/outbox';

import { DAY, fromNow } from './durations';

/** Removes spent limits and dead tokens, and the codes and filed mail of over a day ago. */
export async function purgeExpired(): Promise<void> {
  const now = new Date();
  const dayAgo = fromNow(-DAY);
  // Skipping locked rows keeps this from deadlocking with a request that is deleting them too.
  await database().$executeRaw`
    WITH attempts AS (
      DELETE FROM "Attempt" WHERE "id" IN
        (SELECT "id" FROM "Attempt" WHERE "expiresAt" <= ${now} FOR UPDATE SKIP LOCKED)
    ), logins AS (
      DELETE FROM "Login" WHERE "id" IN
        (SELECT "id" FROM "Login" WHERE "expiresAt" <= ${now} FOR UPDATE SKIP LOCKED)
    ), changes AS (
      DELETE FROM "AddressChange" WHERE "userId" IN
        (SELECT "userId" FROM "AddressChange" WHERE "expiresAt" <= ${dayAgo} FOR UPDATE SKIP LOCKED)
    )
    DELETE FROM "MailCode" WHERE "id" IN
      (SELECT "id" FROM "MailCode" WHERE "expiresAt" <= ${dayAgo} FOR UPDATE SKIP LOCKED)`;
  await eraseOldMail(dayAgo);
}
