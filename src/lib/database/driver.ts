import type { Prisma } from '@/generated/prisma/client';

/** Runs one statement. A value is text, a number, a boolean, or a flat array of those and nulls. */
export type RunSql = <Row>(sql: string, values: unknown[]) => Promise<Row[]>;

export type Adapter = NonNullable<Prisma.PrismaClientOptions['adapter']>;

/** A way to reach PostgreSQL, embedded or not. Nothing above this knows which it has. */
export type Driver = {
  adapter: Adapter;
  runSql: RunSql;
  /** False if the disk is known to be too full to start a write. */
  hasRoom: () => boolean;
  /** Gives `fill` the database that is to succeed this one, which may be this one. */
  replace: <Result>(fill: (adapter: Adapter) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
};
