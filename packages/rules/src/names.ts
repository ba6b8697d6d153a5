import type { Participant } from './rows';

export const REMOVED_LABEL = '(removed)';

const collator = new Intl.Collator(undefined, { numeric: true });

/** A mark can reach a device before its participant does, hence `undefined`. */
export function displayName(person: Participant | undefined): string {
  if (!person) return '…';
  return person.deletedAt ? REMOVED_LABEL : person.name;
}

/** By name, with namesakes in a steady order and removed people last. */
export function compareByName(a: Participant, b: Participant): number {
  return (
    Number(a.deletedAt !== null) - Number(b.deletedAt !== null) ||
    collator.compare(a.name, b.name) ||
    collator.compare(a.externalId ?? '', b.externalId ?? '') ||
    (a.id < b.id ? -1 : 1)
  );
}

// Letters that people type without their stroke, and that Unicode does not decompose.
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

/** Text without its case and accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæœς’]/g, (letter) => PLAIN[letter]);
}

/** The people whose name or external ID holds every word of the query. */
export function searchPeople(people: Participant[], query: string): Participant[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return people;
  return people.filter((person) => {
    const text = foldText(`${displayName(person)} ${person.externalId ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
