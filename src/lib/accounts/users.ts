import { emailField, type AccountStatus, type Plan, type User } from '@qr-attendance/rules';

import { database, type Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

type StoredUser = Omit<User, 'createdAt'> & { createdAt: Date };

// Better Auth refuses an address that ends in an international label such as xn--p1ai, and has no
// option for it. It is given such an address, and stores it, with this ending.
const ENDING = '.idn.invalid';
const NEEDS_ENDING = /\.xn--[a-z\d-]+(\.idn\.invalid)*$/;

/** An address as Better Auth and the User table know it. */
export function authAddress(email: string): string {
  return NEEDS_ENDING.test(email) ? email + ENDING : email;
}

export function toUser({ id, name, email, emailVerified, plan, createdAt }: StoredUser): User {
  const address = NEEDS_ENDING.test(email) ? email.slice(0, -ENDING.length) : email;
  return { id, name, email: address, emailVerified, plan, createdAt: createdAt.toISOString() };
}

export async function userByEmail(tx: Transaction, email: string): Promise<User | null> {
  const stored = await tx.user.findUnique({ where: { email: authAddress(email) } });
  return stored && toUser(stored);
}

export async function userById(tx: Transaction, id: string): Promise<User | null> {
  const stored = await tx.user.findUnique({ where: { id } });
  return stored && toUser(stored);
}

export async function refuseIfTaken(tx: Transaction, email: string): Promise<void> {
  if (await userByEmail(tx, email)) {
    throw new ApiError(409, 'email_taken', 'This e-mail address already has an account');
  }
}

/** For a device whose token is refused. Only an account's own devices know its random id. */
export async function accountStatus(id: string): Promise<AccountStatus> {
  // In this order, a deletion between the two reads cannot pass for a loss.
  if (await userById(database(), id)) return 'exists';
  return (await database().deletedAccount.count({ where: { id } })) ? 'deleted' : 'unknown';
}

/** For the server's operator. Throws one line when no account has the address. */
export async function setPlan(address: string, plan: Plan): Promise<User> {
  const where = { email: authAddress(emailField.safeParse(address).data ?? '') };
  const [stored] = await database().user.updateManyAndReturn({ where, data: { plan } });
  if (!stored) throw new Error(`No account has the address ${address}`);
  return toUser(stored);
}
