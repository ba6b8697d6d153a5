import fc from 'fast-check';

export const HOUR = 3_600_000;

const weights = {
  scan: 10,
  toggle: 6,
  undo: 5,
  clear: 2,
  finish: 4,
  deleteSession: 2,
  changeDate: 2,
  add: 1,
  edit: 2,
  switchActive: 2,
  remove: 1,
  editRoom: 1,
  deleteRoom: 1,
  answer: 1,
  sync: 5,
  exchange: 8,
  loseRequest: 1,
  loseReply: 3,
  arriveLate: 2,
  repeat: 2,
  restart: 1,
  clockJumps: 2,
  copyDatabase: 1,
  putCopyBack: 1,
};

export type StepKind = keyof typeof weights;

// Mostly the first room and date, so that the phones keep colliding.
const mostlyZero = (...others: number[]) => fc.constantFrom(0, 0, 0, 0, ...others);

const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(weights).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as StepKind),
    })),
  ),
  phone: fc.nat(2),
  room: mostlyZero(1),
  date: mostlyZero(1, 2),
  pick: fc.nat(59),
  killAfterWrites: fc.oneof(
    { weight: 4, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 6 }) },
  ),
});

export const scenarios = fc.array(step, { minLength: 1, maxLength: 80, size: 'max' });

export type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;
