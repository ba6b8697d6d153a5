import { checkHealth } from '@/lib/database';
import { route } from '@/lib/http';

export const GET = route(async () => {
  await checkHealth();
  return {};
});
