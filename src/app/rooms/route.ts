import { requireUser } from '@/lib/accounts/tokens';
import { route } from '@/lib/http';
import { listRooms } from '@/lib/sync/list-rooms';

export const GET = route(async (request) => {
  const user = await requireUser(request);
  return { rooms: await listRooms(user.id) };
});
