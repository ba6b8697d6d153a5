import type { Prisma, PrismaClient } from '@/generated/prisma/client';

import type { Driver } from './driver';

/** Inside a transaction use this alone: on the embedded database `database()` would wait for it. */
export type Transaction = Prisma.TransactionClient;

type OpenDatabase = { client: PrismaClient; driver: Driver; secret: string };

// Next.js loads a module more than once, and all its copies must share one database.
export const shared = globalThis as { qrAttendanceDatabase?: OpenDatabase };

function current(): OpenDatabase {
  if (!shared.qrAttendanceDatabase) throw new Error('The database is not open.');
  return shared.qrAttendanceDatabase;
}

export function database(): PrismaClient {
  return current().client;
}

export function signingSecret(): string {
  return current().secret;
}
