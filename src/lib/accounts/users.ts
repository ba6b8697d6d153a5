import { emailField, type Plan, type User } from '@qr-attendance/rules';

import { database, type Transaction } from '@/lib/database';

type StoredUser = Omit<User, 'createdAt'> & { createdAt: Date };

export function toUser({ id, name, email, emailVerified, plan, createdAt }: StoredUser): User {
  return { id, name, email, emailVerified, plan, createdAt: createdAt.toISOString() };
}

export async function userByEmail(tx: Transaction, email: string): Promise<User | null> {
  const stored = await tx.user.findUnique({ where: { email } });
  return stored && toUser(stored);
}

/** For the server's operator. Throws one line when no account has the address. */
export async function setPlan(address: string, plan: Plan): Promise<User> {
  const email = emailField.safeParse(address).data;
  const [stored] = email
    ? await database().user.updateManyAndReturn({ where: { email }, data: { plan } })
    : [];
  if (!stored) throw new Error(`No account has the address ${address}`);
  return toUser(stored);
}
