import { expect, test, vi } from 'vitest';

import { current } from '@/lib/database/current';
import { withFreshDatabase } from '@/lib/testing/fresh-database';

import { GET } from '../route';

withFreshDatabase();

async function health() {
  const response = await GET(new Request('http://server.test/health'));
  return [response.status, await response.json()];
}

test('answers only while the database does', async () => {
  expect(await health()).toEqual([200, {}]);
  const { driver } = current();
  await driver.close();
  vi.spyOn(driver, 'close').mockResolvedValue();
  expect(await health()).toMatchObject([503, { code: 'no_database' }]);
});
