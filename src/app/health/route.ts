import { database } from '@/lib/database';
import { route } from '@/lib/http';

export const GET = route(async () => {
  await database().$queryRaw`SELECT 1`;
  return {};
});
