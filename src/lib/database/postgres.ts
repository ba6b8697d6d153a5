import { PrismaPg } from '@prisma/adapter-pg';
import { Pool } from 'pg';

import type { Driver } from './driver';

export async function openPostgres(connectionString: string): Promise<Driver> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // An idle connection that breaks is replaced; unheard, its error would end the process.
  pool.on('error', (error) => {
    if (!pool.ending) console.error(`Lost a database connection: ${error.message}`);
  });
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`);
  }
  return {
    adapter: new PrismaPg(pool),
    runSql: async (sql, values) => (await pool.query(sql, values)).rows,
    close: () => pool.end(),
  };
}
