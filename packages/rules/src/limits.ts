export const limits = {
  freeRooms: 2,
  roomName: 80,
  description: 500,
  personName: 120,
  externalId: 64,
  notes: 1000,
  passwordMin: 8,
  passwordMax: 128,
  opsPerCall: 1000,
  rowsPerPage: 2000,
  /** Of each of a mark's three kinds of decision, and of a person's (de)activations. */
  historyLength: 20,
  yearsAhead: 100,
  importRows: 5000,
  bodyBytes: 5_000_000,
} as const;

export type Plan = 'free' | 'paid';

export const ROOM_LIMIT_MESSAGE = `Free plan: ${limits.freeRooms} rooms`;

export function canAddRoom(plan: Plan, roomCount: number): boolean {
  return plan === 'paid' || roomCount < limits.freeRooms;
}
