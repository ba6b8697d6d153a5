import type { Prisma } from '@/generated/prisma/client';

/** Runs one statement. No value may be null, though an array may hold nulls. */
export type RunSql = <Row>(sql: string, values: unknown[]) => Promise<Row[]>;

/** A way to reach PostgreSQL, embedded or not. Nothing above this knows which it has. */
export type Driver = {
  adapter: NonNullable<Prisma.PrismaClientOptions['adapter']>;
  runSql: RunSql;
  close: () => Promise<void>;
};
