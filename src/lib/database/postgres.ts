import { PrismaPg } from '@prisma/adapter-pg';
import { Pool } from 'pg';

import type { Driver } from './driver';

// A process that is suspended or cut off keeps its locks only as long as the last of these.
const TIME_LIMITS = `SET lock_timeout = '3s'; SET statement_timeout = '30s';
  SET idle_in_transaction_session_timeout = '10s'`;

function openPool(connectionString: string, max: number): Pool {
  const pool = new Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    // Not as start-up parameters, which PgBouncer refuses.
    onConnect: (client) => client.query(TIME_LIMITS),
  });
  // An idle connection that breaks is replaced; unheard, its error would end the process.
  return pool.on('error', (error) => {
    if (!pool.ending) console.error(`Lost a database connection: ${error.message}`);
  });
}

export async function openPostgres(connectionString: string): Promise<Driver> {
  // Two pools, so that transactions which wait for a lock leave connections for everyone's scans.
  const statements = openPool(connectionString, 10);
  const transactions = openPool(connectionString, 5);
  try {
    await statements.query('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`);
  }
  const adapter = new PrismaPg(transactions);
  return {
    adapter,
    runSql: async (sql, values) => (await statements.query(sql, values)).rows,
    // Its disk cannot be seen from here. A write that does not fit fails cleanly.
    hasRoom: () => true,
    replace: (fill) => fill(adapter),
    close: async () => void (await Promise.all([statements.end(), transactions.end()])),
  };
}
