import type { Prisma } from '@/generated/prisma/client';

/** A way to reach PostgreSQL, embedded or not. Nothing above this knows which it has. */
export type Driver = {
  adapter: NonNullable<Prisma.PrismaClientOptions['adapter']>;
  close: () => Promise<void>;
};
