import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  cardText,
  participantForm,
  participantTombstone,
  qrTokenField,
  qrTokenFrom,
  readCard,
  searchPeople,
} from '..';

const roomId = '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d';

test('a token is the 22 base64url characters of its bytes, and survives a card', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (bytes) => {
      const qrToken = qrTokenField.parse(qrTokenFrom(bytes));
      expect(qrToken).toBe(Buffer.from(bytes).toString('base64url'));
      expect(readCard(cardText({ roomId, qrToken }))).toEqual({ roomId, qrToken });
    }),
    { seed: 1 },
  );
});

test('cards already printed keep their meaning', () => {
  expect(readCard(`ATT1:${roomId}:q-Zx_0123456789abcdefg`)).toEqual({
    roomId,
    qrToken: 'q-Zx_0123456789abcdefg',
  });
});

test.each(['', 'https://example.com', `ATT2:${roomId}:${'a'.repeat(22)}`, `ATT1:${roomId}:short`])(
  '%j is no card',
  (text) => {
    expect(readCard(text)).toBeNull();
  },
);

test('a name is measured in characters, whatever the script', () => {
  const accepts = (name: string) => participantForm.safeParse({ name }).success;
  expect(['𠮷'.repeat(120), '𠮷'.repeat(121), ' ', 'a\0'].map(accepts)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test.each([
  ['JOAO', 'João Açaí'],
  ['acai jo', 'João Açaí'],
  ['lukasz', 'Łukasz Sørby'],
  ['s-17', 'Łukasz Sørby'],
  ['하늘', '김하늘'],
])('searching for %j finds %s', (query, name) => {
  const people = ['João Açaí', 'Łukasz Sørby', '김하늘'].map((each, index) => ({
    ...participantTombstone(each, roomId, ''),
    deletedAt: null,
    name: each,
    externalId: `S-${16 + index}`,
  }));
  expect(searchPeople(people, query).map((person) => person.name)).toEqual([name]);
});
