import type {
  Attempt,
  Credential,
  DeletedAccount,
  Installation,
  Login,
  User,
} from '@/generated/prisma/client';
import type { Transaction } from '@/lib/database';

/** What a database knows of who may sign in, which outlives its replacement by a backup. */
export type AccountFacts = {
  users: User[];
  credentials: Credential[];
  logins: Login[];
  attempts: Attempt[];
  deleted: DeletedAccount[];
  installation: Installation[];
};

export async function readAccountFacts(tx: Transaction): Promise<AccountFacts> {
  return {
    users: await tx.user.findMany(),
    credentials: await tx.credential.findMany(),
    logins: await tx.login.findMany(),
    attempts: await tx.attempt.findMany(),
    deleted: await tx.deletedAccount.findMany(),
    installation: await tx.installation.findMany(),
  };
}

/** Leaves out each change to an address that an account outside the changes still holds. */
function withoutClashes(changes: User[], restored: User[]): User[] {
  const changing = new Set(changes.map(({ id }) => id));
  const held = new Set(restored.filter(({ id }) => !changing.has(id)).map(({ email }) => email));
  const possible = changes.filter(({ email }) => !held.has(email));
  return possible.length === changes.length ? changes : withoutClashes(possible, restored);
}

/** Names, addresses and plans. */
async function keepNewerUsers(tx: Transaction, known: User[], restored: User[]): Promise<void> {
  const backedUpAt = new Map(restored.map(({ id, updatedAt }) => [id, updatedAt]));
  const newer = known.filter(({ id, updatedAt }) => updatedAt > (backedUpAt.get(id) ?? updatedAt));
  const changes = withoutClashes(newer, restored);
  // Two accounts may have swapped addresses, so all let go of theirs first.
  for (const { id } of changes) await tx.user.update({ where: { id }, data: { email: id } });
  for (const user of changes) await tx.user.update({ where: { id: user.id }, data: user });
}

/** Gives the accounts whose password is newer in the backup. */
async function keepNewerPasswords(tx: Transaction, known: Credential[]): Promise<Set<string>> {
  const knownByUser = new Map(known.map((credential) => [credential.userId, credential]));
  const newerInBackup = new Set<string>();
  for (const restored of await tx.credential.findMany()) {
    const { password, updatedAt } = knownByUser.get(restored.userId) ?? restored;
    if (password === restored.password) continue;
    if (updatedAt < restored.updatedAt) newerInBackup.add(restored.userId);
    else await tx.credential.update({ where: { id: restored.id }, data: { password, updatedAt } });
  }
  return newerInBackup;
}

/** Brings a database that was just restored up to date with what the one it replaces knew. */
export async function keepAccountFacts(tx: Transaction, known: AccountFacts): Promise<void> {
  await tx.installation.createMany({ data: known.installation });
  await tx.attempt.createMany({ data: known.attempts });
  await tx.deletedAccount.createMany({ data: known.deleted, skipDuplicates: true });
  await tx.$executeRaw`DELETE FROM "User" WHERE id IN (SELECT id FROM "DeletedAccount")`;

  const restored = await tx.user.findMany();
  await keepNewerUsers(tx, known.users, restored);
  // A new password ends every sign-in, also those that an older database still holds.
  const signedOut = await keepNewerPasswords(tx, known.credentials);
  const staying = new Set(restored.map(({ id }) => id).filter((id) => !signedOut.has(id)));
  await tx.login.createMany({ data: known.logins.filter(({ userId }) => staying.has(userId)) });
}
