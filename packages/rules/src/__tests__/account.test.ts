import { describe, expect, it } from 'vitest';

import { asciiDigits, codeForm, emailField, readableAddress } from '../account';

describe('an address', () => {
  it.each([
    [' Ana@Example.COM ', 'ana@example.com'],
    ["o'neil+choir@mail.example.org", "o'neil+choir@mail.example.org"],
    ['ana@BÜCHER.example', 'ana@xn--bcher-kva.example'],
    ['ana@bu\u0308cher.example', 'ana@xn--bcher-kva.example'],
    ['ana@пример.xn--p1ai', 'ana@xn--e1afmkfd.xn--p1ai'],
    ['ａｎａ＠例え。テスト', 'ana@xn--r8jz45g.xn--zckzah'],
    ['ana@faß.example', 'ana@xn--fa-hia.example'],
  ])('%s is stored as %s', (typed, stored) => {
    expect(emailField.parse(typed)).toBe(stored);
    expect(emailField.parse(readableAddress(stored))).toBe(stored);
  });

  it.each([
    'ana@',
    'ana@example',
    'ana@example.com@example.org',
    'zoë@example.com',
    'ana@bü cher.example',
    'ana@bü\u200bcher.example',
    'ana@example.com\r\nBcc: eve@example.com',
    `ana@${'ü.'.repeat(100)}example`,
  ])('%j is refused', (typed) => {
    expect(emailField.safeParse(typed).error?.issues).toMatchObject([
      { message: 'Enter a valid e-mail address' },
    ]);
  });

  it('is shown in its own script, unless it only looks encoded', () => {
    expect(readableAddress('ana@xn--e1afmkfd.xn--p1ai')).toBe('ana@пример.рф');
    for (const odd of ['ana@xn--zz.example', 'ana@xn--a.example', 'ana@xn--choir-.example']) {
      expect(readableAddress(odd)).toBe(odd);
    }
  });
});

describe('a code', () => {
  it('is read in every script that has decimal digits', () => {
    const written = Intl.supportedValuesOf('numberingSystem')
      .map((numberingSystem) =>
        (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false }),
      )
      .filter((digits) => /^\p{Nd}+$/u.test(digits));
    expect(written.length).toBeGreaterThan(50);
    expect(new Set(written.map(asciiDigits))).toEqual(new Set(['1234567890']));
  });

  it('may hold spaces and marks of direction', () => {
    expect(codeForm.parse({ code: '\u200f٠١٢ ٣٤٥\u200e' })).toEqual({ code: '012345' });
  });
});
