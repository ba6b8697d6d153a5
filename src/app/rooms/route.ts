import { requireUser } from '@/lib/accounts/tokens';
import { route } from '@/lib/http';
import { roomsAsJson } from '@/lib/sync/list-rooms';

export const GET = route(async (request) => {
  const user = await requireUser(request);
  return roomsAsJson(user.id);
});
