import { database } from '@/lib/database';

import { DAY, fromNow } from './durations';

/** Removes spent limits, dead tokens and codes that expired over a day ago. */
export async function purgeExpired(): Promise<void> {
  const now = new Date();
  // Skipping locked rows keeps this from deadlocking with a request that is deleting them too.
  await database().$executeRaw`
    WITH attempts AS (
      DELETE FROM "Attempt" WHERE "id" IN
        (SELECT "id" FROM "Attempt" WHERE "expiresAt" <= ${now} FOR UPDATE SKIP LOCKED)
    ), logins AS (
      DELETE FROM "Login" WHERE "id" IN
        (SELECT "id" FROM "Login" WHERE "expiresAt" <= ${now} FOR UPDATE SKIP LOCKED)
    )
    DELETE FROM "MailCode" WHERE "id" IN
      (SELECT "id" FROM "MailCode" WHERE "expiresAt" <= ${fromNow(-DAY)} FOR UPDATE SKIP LOCKED)`;
}
