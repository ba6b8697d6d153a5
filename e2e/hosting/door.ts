import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { cardText, type Card } from '@qr-attendance/rules';

import { participantOp, roomOp } from '../../src/lib/testing/sample-ops';
import { installCamera, showCodes } from '../support/camera';

/** An account with a room of Ana and Bo, and what its organizer does at the door. */
export async function setUpDoor(page: Page, url: string) {
  const account = { name: 'Eva', email: `${randomUUID()}@example.com`, password: 'correct horse' };
  const { token } = await (
    await page.request.post(`${url}/auth/register`, { data: account })
  ).json();
  const headers = { authorization: `Bearer ${token}` };
  const room = roomOp();
  const people = { Ana: participantOp(room), Bo: participantOp(room, { name: 'Bo Chen' }) };
  const ops = [room, ...Object.values(people)];
  await page.request.post(`${url}/sync`, { headers, data: { ops, cursor: null } });
  await installCamera(page.context());

  return {
    async signIn(origin = url) {
      await page.goto(origin);
      await page.getByLabel('E-mail').fill(account.email);
      await page.getByLabel('Password', { exact: true }).fill(account.password);
      await page.getByRole('button', { name: 'Sign in' }).click();
      await expect(page.getByText('Choir').first()).toBeVisible();
    },
    async openScanner() {
      await page.getByText('Choir').first().click();
      await page.getByRole('button', { name: 'Take attendance' }).click();
    },
    async scan(name: keyof typeof people, waiting?: number) {
      await showCodes(page, cardText(people[name].payload as Card));
      if (waiting) await expect(page.getByText(`${waiting} waiting to sync`).last()).toBeVisible();
    },
    async marksOnServer(): Promise<number> {
      const { rooms } = await (await page.request.get(`${url}/rooms`, { headers })).json();
      return rooms[0].marks.length;
    },
  };
}
