import path from 'node:path';

import { expect, test } from 'vitest';

import { readSettings } from '../settings';

test('needs no variable, and takes an empty one as unset', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: '' });
  expect(settings).toMatchObject({ PORT: 3000, HTTPS_PORT: 3443, DATA_DIR: path.resolve('data') });
  expect(settings.DATABASE_URL).toBeUndefined();
});

test.each([
  ['PORT', 'eighty'],
  ['HTTPS_PORT', '70000'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/app'],
  ['AUTH_SECRET', 'hunter2'],
])('names a bad %s in one line that does not repeat it', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name}: .+$`));
  expect(read).not.toThrow(value);
});
