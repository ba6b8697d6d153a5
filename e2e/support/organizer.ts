import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { cardText, limits, type Card } from '@qr-attendance/rules';

import { ApiCaller } from '../../src/lib/testing/api-caller';
import { participantOp, roomOp, type Op } from '../../src/lib/testing/sample-ops';

export const PASSWORD = 'correct horse';

const LONG_AGO = { createdAt: '2020-01-01T09:00:00.000Z', updatedAt: '2020-01-01T09:00:00.000Z' };

export const THIRTEEN = [
  'Ana Lima',
  'Ben Okoro',
  'Chloé Dubois',
  'Dev Patel',
  'Emi Sato',
  'Farah Noor',
  'Gus Lindqvist',
  'Hana Novák',
  'Ivo Petrov',
  'Jo Mbeki',
  'Kai Moana',
  'Lena Fischer',
  'Mateo Ruiz',
];

export type SeededPerson = { id: string; name: string; card: string; op: Op };
export type SeededRoom = { id: string; op: Op; people: SeededPerson[] };

export function numberedNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Person ${index + 1}`);
}

/** An account on a running server, set up through its API. */
export class Organizer {
  private constructor(
    readonly url: string,
    readonly email: string,
    readonly api: ApiCaller,
  ) {}

  static async register(url: string) {
    const email = `${randomUUID()}@example.com`;
    const form = { name: 'Olive Marsh', email, password: PASSWORD };
    const { status, body } = await new ApiCaller(url, '').call<{ token: string }>(
      'POST',
      '/auth/register',
      form,
    );
    expect(status).toBe(200);
    return new Organizer(url, email, new ApiCaller(url, body.token));
  }

  /** Sends any number of ops, all of which must be accepted. */
  async push(ops: Op[]) {
    for (let start = 0; start < ops.length; start += limits.opsPerCall) {
      const results = await this.api.push(...ops.slice(start, start + limits.opsPerCall));
      expect(results.filter((result) => result !== 200)).toEqual([]);
    }
  }

  /** A person is a name, or the fields of a participant. */
  async addPeople(room: Op, people: (string | object)[]): Promise<SeededPerson[]> {
    const ops = people.map((person) =>
      participantOp(room, {
        ...LONG_AGO,
        ...(typeof person === 'string' ? { name: person } : person),
      }),
    );
    await this.push(ops);
    return ops.map((op) => {
      const payload = op.payload as Card & { name: string };
      return { id: op.entityId, name: payload.name, card: cardText(payload), op };
    });
  }

  async addRoom(
    name = 'Choir',
    people: (string | object)[] = THIRTEEN,
    entityId = randomUUID(),
  ): Promise<SeededRoom> {
    const op = { ...roomOp({ name, ...LONG_AGO }), entityId };
    await this.push([op]);
    return { id: op.entityId, op, people: await this.addPeople(op, people) };
  }

  /** The room as the server has it. */
  async stored(room: { id: string }) {
    return (await this.api.rooms()).find(({ id }) => id === room.id)!;
  }

  /** Fills in the Sign in screen, which must be on the page. */
  async enterPassword(page: Page) {
    await page.getByRole('textbox', { name: 'E-mail' }).fill(this.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Rooms' })).toBeVisible({ timeout: 30_000 });
    await expect(page.getByText(/Loading your rooms/)).toHaveCount(0, {
      timeout: 60_000,
    });
  }

  /** Ends on Rooms, with the first pull done. */
  async signIn(page: Page) {
    await page.goto(`${this.url}/sign-in`);
    await this.enterPassword(page);
  }
}
