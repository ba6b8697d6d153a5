import type { Plan } from '@qr-attendance/rules';

import { ApiCaller } from './api-caller';
import { callRoute } from './call-route';
import { createAccount } from './create-account';
import { participantOp, roomOp, type Op } from './sample-ops';

export type OrganizerWithRoom = { id: string; phone: ApiCaller; room: Op; people: Op[] };

export async function newOrganizer(plan?: Plan): Promise<ApiCaller> {
  return new ApiCaller(callRoute, (await createAccount(plan)).token);
}

/** A new account in the open database, whose phone has synced one room. */
export async function organizerWithRoom(size = 2): Promise<OrganizerWithRoom> {
  const { user, token } = await createAccount();
  const phone = new ApiCaller(callRoute, token);
  const room = roomOp();
  const people = Array.from({ length: size }, () => participantOp(room));
  await phone.push(room, ...people);
  return { id: user.id, phone, room, people };
}
