import type { Op, Plan } from '@qr-attendance/rules';

import { ApiCaller } from '@/lib/testing/api-caller';
import { callRoute } from '@/lib/testing/call-route';
import { createAccount } from '@/lib/testing/create-account';
import { participantOp, roomOp } from '@/lib/testing/sample-ops';

export async function newOrganizer(plan?: Plan): Promise<ApiCaller> {
  return new ApiCaller(callRoute, (await createAccount(plan)).token);
}

/** An organizer's phone, up to date with one room of `size` people. */
export async function withRoom(size = 2): Promise<{ phone: ApiCaller; room: Op; people: Op[] }> {
  const phone = await newOrganizer();
  const room = roomOp();
  const people = Array.from({ length: size }, () => participantOp(room));
  await phone.push(room, ...people);
  return { phone, room, people };
}
