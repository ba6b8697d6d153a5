import { defineConfig } from 'prisma/config';

// The CLI's settings alone: the server opens its database in src/lib/database.
export default defineConfig({
  schema: 'prisma',
  migrations: { path: 'prisma/migrations' },
  datasource: { url: process.env.DATABASE_URL },
});
