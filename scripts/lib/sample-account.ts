import { randomBytes } from 'node:crypto';
import { limits } from '@qr-attendance/rules';
import { register } from '../../src/lib/accounts';
import { userByEmail } from '../../src/lib/accounts/users';
import { database } from '../../src/lib/database';
import { closeDatabase, openDatabase } from '../../src/lib/database/open';
import { readSettings } from '../../src/lib/settings';
import { ApiCaller } from '../../src/lib/testing/api-caller';
import { callRoute } from '../../src/lib/testing/call-route';
import {
  markOp,
  participantOp,
  roomOp,
  sessionOp,
  type Op,
} from '../../src/lib/testing/sample-ops';

const GIVEN_NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Emi', 'Farah', 'Gus', 'Hana'];
const FAMILY_NAMES = ['Lima', 'Okoro', 'Dubois', 'Patel', 'Sato', 'Noor', 'Novák'];
const PEOPLE = 24;
const WEEKS = 13;

function nineOClock(daysAgo: number): Date {
  const time = new Date();
  time.setDate(time.getDate() - daysAgo);
  time.setHours(9, 0, 0, 0);
  return time;
}

const lifetime = (time: Date): object => ({
  createdAt: time.toISOString(),
  updatedAt: time.toISOString(),
});

/** A class that met twice a week until yesterday, so that today's roll call is still to take. */
function termOps(): Op[] {
  const start = lifetime(nineOClock(WEEKS * 7));
  const room = roomOp({ name: 'Biology 101', description: 'Sample data', ...start });
  const people = Array.from({ length: PEOPLE }, (_, index) =>
    participantOp(room, {
      name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
      externalId: `S${1001 + index}`,
      ...start,
    }),
  );
  const days = Array.from({ length: WEEKS * 2 }, (_, day) => {
    const time = nineOClock(1 + Math.floor(day * 3.5));
    // Swedish writes a local day as YYYY-MM-DD.
    const date = time.toLocaleDateString('sv');
    const stamps = { markedAt: time.toISOString(), updatedAt: time.toISOString() };
    const marks = people.map((person, index) => {
      // Each person misses every so-manyth day, from one in three to none.
      const absent = (day + index) % (3 + 2 * index) === 0;
      return markOp(person, {
        date,
        ...stamps,
        ...(absent && { status: 'absent', method: 'manual' }),
      });
    });
    return [sessionOp(room, { date, status: 'finished', ...lifetime(time) }), ...marks];
  });
  return [room, ...people, ...days.flat()];
}

async function unusedAddress(): Promise<string> {
  for (let count = 1; ; count++) {
    const email = `sample${count > 1 ? count : ''}@example.com`;
    if (!(await userByEmail(database(), email))) return email;
  }
}

/** Gives the line that tells how to sign in. It changes nothing that the database already holds. */
export async function addSampleAccount(template: string): Promise<string> {
  await openDatabase(readSettings(), { migrations: 'prisma/migrations', template });
  try {
    // Not a fixed password, since this database may one day be on a network.
    const form = { email: await unusedAddress(), password: randomBytes(6).toString('hex') };
    const { token } = await register({ name: 'Sample Organizer', ...form });
    const device = new ApiCaller(callRoute, token);
    for (const ops = termOps(); ops.length > 0;) {
      const results = await device.push(...ops.splice(0, limits.opsPerCall));
      const refused = results.find((result) => result !== 200);
      if (refused) throw new Error(`The server refused a sample row: ${refused}`);
    }
    return `Sign in as ${form.email} with the password ${form.password}`;
  } finally {
    await closeDatabase();
  }
}
