import { requireUser } from '@/lib/accounts/tokens';
import { inTurns } from '@/lib/fair-use/turns';
import { route } from '@/lib/http';
import { roomsAsJson } from '@/lib/sync/list-rooms';

export const GET = route(async (request) => {
  const user = await requireUser(request);
  return inTurns(user.id, roomsAsJson(user.id));
});
