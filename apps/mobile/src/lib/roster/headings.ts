import { foldText } from '@qr-attendance/rules';

import * as words from './vocabulary';

/** What a heading says its column holds. The "likely" ones only mention a name or an ID. */
export type Role =
  | 'fullName'
  | 'plainName'
  | 'person'
  | 'likelyName'
  | 'givenName'
  | 'familyName'
  | 'leadingFamilyName'
  | 'familyNamePrefix'
  | 'secondFamilyName'
  | 'ownId'
  | 'plainId'
  | 'likelyId'
  | 'number'
  | 'someoneElsesName'
  | 'other';

function wordsOf(text: string): string[] {
  return foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replaceAll('#', ' no '))
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

function setOf(list: string): Set<string> {
  return new Set(list.split(',').map((phrase) => wordsOf(phrase).join('')));
}

const people = setOf(words.PERSON);
const fillers = setOf(words.FILLER);
const someoneElse = setOf(words.SOMEONE_ELSE);

const phrases: [Role, Set<string>][] = [
  ['fullName', setOf(words.FULL_NAME)],
  ['plainName', setOf(words.PLAIN_NAME)],
  ['givenName', setOf(words.GIVEN_NAME)],
  ['familyName', setOf(words.FAMILY_NAME)],
  ['leadingFamilyName', setOf(words.LEADING_FAMILY_NAME)],
  ['familyNamePrefix', setOf(words.FAMILY_NAME_PREFIX)],
  ['secondFamilyName', setOf(words.SECOND_FAMILY_NAME)],
  ['ownId', setOf(words.OWN_ID)],
  ['plainId', setOf(words.PLAIN_ID)],
  ['number', setOf(words.NUMBER)],
  ['other', setOf(words.OTHER)],
  ['person', people],
];

function lookUp(phrase: string): Role | undefined {
  return phrases.find(([, known]) => known.has(phrase))?.[0];
}

/** "Student ID", "Nome do aluno" and "STUDENTNAME" without their word for a person. */
function roleBesidePerson(parts: string[]): Role | undefined {
  const joined = parts.join('');
  const prefix = parts.length === 1 && [...people].find((person) => joined.startsWith(person));
  const rest = prefix
    ? joined.slice(prefix.length)
    : parts.filter((part) => !people.has(part) && !fillers.has(part)).join('');
  const aboutPerson = Boolean(prefix) || parts.some((part) => people.has(part));
  if (!rest) return aboutPerson ? 'person' : undefined;
  const role = lookUp(rest);
  return aboutPerson && (role === 'plainId' || role === 'number') ? 'ownId' : role;
}

function roleMentioned(parts: string[]): Role | undefined {
  const roles = parts.map(lookUp);
  if (roles.includes('plainName')) {
    if (parts.includes('first') === parts.includes('last')) return 'likelyName';
    return parts.includes('first') ? 'givenName' : 'familyName';
  }
  return parts.includes('id') ? 'likelyId' : undefined;
}

export function roleOf(heading: string): Role | undefined {
  if (!heading || heading.length > 80 || heading.includes('@')) return undefined;
  const all = wordsOf(heading);
  const exact = lookUp(all.join(''));
  if (exact) return exact;
  if (all.some((part) => someoneElse.has(part))) {
    return all.map(lookUp).includes('plainName') ? 'someoneElsesName' : undefined;
  }
  const parts = wordsOf(heading.replace(/[([（].*?[)\]）]/g, ' '));
  return lookUp(parts.join('')) ?? roleBesidePerson(parts) ?? roleMentioned(parts);
}

export const NAME_ROLES: Role[] = [
  'fullName',
  'plainName',
  'person',
  'likelyName',
  'givenName',
  'familyName',
  'leadingFamilyName',
];

/** In order of preference. */
export const ID_ROLES: Role[] = ['ownId', 'plainId', 'likelyId', 'number'];
