import { database } from '@/lib/database';

/** Removes every account and all that they hold, in far less time than a new database takes. */
export async function emptyDatabase(): Promise<void> {
  await database().$executeRaw`
    DO $$ DECLARE name text; BEGIN
      FOR name IN SELECT tablename FROM pg_tables
        WHERE schemaname = current_schema() AND tablename NOT IN ('_prisma_migrations', 'Installation')
      LOOP EXECUTE format('DELETE FROM %I', name); END LOOP;
    END $$`;
}
