import { foldText } from '@qr-attendance/rules';

import * as known from './vocabulary';

/** What a heading says its column holds. The "likely" ones need the cells to agree. */
export type Role = keyof typeof known.HEADINGS | 'likelyName' | 'other';

function wordsOf(text: string): string[] {
  const spaced = text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replaceAll('#', ' no ');
  return foldText(spaced).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

const keysOf = (list: string): string[] => list.split(',').map((item) => wordsOf(item).join(''));
const withPlurals = (list: string): string[] => keysOf(list).flatMap((word) => [word, `${word}s`]);

const roles = new Map(
  Object.entries(known.HEADINGS).flatMap(([role, list]) =>
    keysOf(list).map((key) => [key, role as Role]),
  ),
);
const fillers = keysOf(known.FILLER);
const things = withPlurals(known.OTHER_THING);
export const PARTICIPANTS = withPlurals(known.PARTICIPANT);
export const ANYONE = [...PARTICIPANTS, ...withPlurals(known.OTHER_PERSON)];

/** `people` are the words for those whose names are wanted. */
export function roleOf(heading: string, people = ANYONE): Role | undefined {
  if (heading.length > 100 || heading.includes('@')) return undefined;
  const exact = roles.get(wordsOf(heading).join(''));
  if (exact) return exact;
  // "3 élèves", "Nome do aluno" and "STUDENTID (required)" go by what is left of them.
  const bare = heading.replace(/^\d+ |[([（].*?[)\]）]/g, ' ');
  const words = wordsOf(bare).filter((word) => !fillers.includes(word));
  const rest = words.filter((word) => !people.includes(word)).join('');
  const runOn = people.find((word) => rest.startsWith(word) && roles.has(rest.slice(word.length)));
  const person = words.find((word) => people.includes(word)) ?? runOn;
  const role = roles.get(rest) ?? roles.get(rest.slice(runOn?.length));
  if (!rest) return person ? 'likelyName' : undefined;
  // "Number of guests" counts people.
  if (role === 'likelyId' && /s$|people|children/.test(person ?? '')) return 'other';
  if (role) return person && role.endsWith('Id') ? 'ownId' : role;

  // The word before "name" says whose it is: "Team member name", but "Member's team name".
  const name = words.findIndex(
    (word) => roles.get(word) === 'plainName' && !known.ALSO_A_NAME.test(word),
  );
  if (words.some((word) => ANYONE.includes(word) && !people.includes(word))) return 'other';
  const isOwn = people.includes(words[name - 1]);
  if (!isOwn && words.some((word) => things.includes(word))) return 'other';
  if (name < 0) return words.includes('id') ? 'likelyId' : undefined;
  if (words.includes('first') === words.includes('last')) return 'likelyName';
  return words.includes('first') ? 'givenName' : 'familyName';
}
