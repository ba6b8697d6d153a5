import { ROOM_LIMIT_MESSAGE } from '@qr-attendance/rules';

export type Refusal = { status: number; code: string; message: string };

// Another account's id gets the same words as one that was never stored.
export const UNKNOWN_ROOM: Refusal = {
  status: 404,
  code: 'unknown_room',
  message: 'The server does not have this room',
};

export const UNKNOWN_PARTICIPANT: Refusal = {
  status: 404,
  code: 'unknown_participant',
  message: 'The server does not have this participant in this room',
};

export const ROOM_DELETED: Refusal = {
  status: 410,
  code: 'room_deleted',
  message: 'This room has been deleted',
};

export const ROOM_LIMIT: Refusal = { status: 403, code: 'room_limit', message: ROOM_LIMIT_MESSAGE };

export function invalid(message: string): Refusal {
  return { status: 400, code: 'invalid', message };
}
