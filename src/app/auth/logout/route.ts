import { revokeToken } from '@/lib/accounts';
import { route } from '@/lib/http';

export const POST = route(async (request) => {
  await revokeToken(request);
  return {};
});
