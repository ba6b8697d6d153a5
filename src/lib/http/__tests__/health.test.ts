import { expect, test } from 'vitest';

import { GET } from '@/app/health/route';
import { withFreshDatabase } from '@/lib/testing/fresh-database';

withFreshDatabase();

test('answers once the database does', async () => {
  const response = await GET(new Request('http://server.test/health'));
  expect([response.status, await response.json()]).toEqual([200, {}]);
});
