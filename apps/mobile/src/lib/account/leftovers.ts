import { accountStatusField, type User } from '@qr-attendance/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import * as z from 'zod';

import { readStored } from '../store/storage';
import { readVault, writeVault } from './credential-vault';

// What a device still holds of accounts that it has left, or that the server no longer lets in.

const keptCopy = z.object({
  userId: z.string(),
  email: z.string(),
  rooms: z.array(z.string()),
  /** The server's last word on the account. With `unknown`, this may be the only copy. */
  status: accountStatusField.nullable(),
});
/** An account's store, which stays until the server is known to hold its rooms or to have deleted them. */
export type KeptCopy = z.output<typeof keptCopy>;

const signOut = z.object({ userId: z.string(), token: z.string() });
/** A token that the server has not yet been told to revoke. */
export type SignOut = z.output<typeof signOut>;

type Place = { read(): Promise<string | null>; write(value: string | null): Promise<void> };

export function plainPlace(key: string): Place {
  return {
    read: () => AsyncStorage.getItem(key),
    write: (value) => (value ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key)),
  };
}

class StoredList<Item> {
  private readonly turn = new Mutex();

  constructor(
    private readonly item: z.ZodType<Item>,
    private readonly place: Place,
  ) {}

  async read(): Promise<Item[]> {
    return readStored(z.array(this.item), await this.place.read()) ?? [];
  }

  revise(update: (items: Item[]) => Item[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      const items = update(await this.read());
      await this.place.write(items.length > 0 ? JSON.stringify(items) : null);
    });
  }
}

export const keptCopies = new StoredList(keptCopy, plainPlace('qr-attendance/kept-copies'));

export const signOuts = new StoredList(signOut, {
  read: () => readVault('sign-outs'),
  write: (value) => writeVault('sign-outs', value),
});

/** Set from the erasing of an account that was deleted elsewhere until the organizer has seen it. */
export const deletionNews = plainPlace('qr-attendance/deletion-news');

export function noteCopy({ id, email }: User, rooms: string[]): Promise<void> {
  return keptCopies.revise((copies) => {
    const status = copies.find(({ userId }) => userId === id)?.status ?? null;
    return [...copies.filter(({ userId }) => userId !== id), { userId: id, email, rooms, status }];
  });
}

export function noteStatus(id: string, status: KeptCopy['status']): Promise<void> {
  return keptCopies.revise((copies) =>
    copies.map((copy) => (copy.userId === id ? { ...copy, status } : copy)),
  );
}

export function forgetCopy(id: string): Promise<void> {
  return keptCopies.revise((copies) => copies.filter(({ userId }) => userId !== id));
}
