import { randomUUID } from 'node:crypto';

import type { Plan, User } from '@qr-attendance/rules';

import { issueToken } from '@/lib/accounts/tokens';
import { toUser } from '@/lib/accounts/users';
import { database } from '@/lib/database';

export type TestAccount = { user: User; token: string };

/** A signed-in account in the open database. It has no password, which is slow to hash. */
export async function createAccount(plan: Plan = 'free'): Promise<TestAccount> {
  const id = randomUUID();
  const data = { id, name: 'Olive Organizer', email: `${id}@example.com`, plan };
  const user = toUser(await database().user.create({ data }));
  return { user, token: await issueToken(id) };
}
