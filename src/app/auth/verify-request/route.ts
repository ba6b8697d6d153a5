import { limitNetwork, requestConfirmation, requireUser } from '@/lib/accounts';
import { route } from '@/lib/http';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  await limitNetwork(request, 'codeRequest');
  return { delivery: await requestConfirmation(user) };
});
