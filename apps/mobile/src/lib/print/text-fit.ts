// The fonts are the device's and nothing can be measured before printing, so widths are estimated.
// They err on the wide side, for bold text.

export const MM_PER_POINT = 25.4 / 72;

const EMS_BY_KIND: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ijlI.,' ]/, 0.32],
  [/[mwMW@%æœÆŒжшщюфмыЖШЩЮФМЫ—]/, 1.05],
  [/\p{Lu}/u, 0.8],
  [/[!-~\p{Ll}\u0590-\u06ff\u0e00-\u0eff]/u, 0.64],
  [/[\u0900-\u0aff\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/u, 1.02],
];
const EMS_OF_OTHERS = 1.3;

const knownEms = new Map<string, number>();

function emsOf(character: string): number {
  let ems = knownEms.get(character);
  if (ems === undefined) {
    ems = EMS_BY_KIND.find(([kind]) => kind.test(character))?.[1] ?? EMS_OF_OTHERS;
    knownEms.set(character, ems);
  }
  return ems;
}

/** How many lines the text takes at most, wrapped at spaces and inside words that are too long. */
export function lineCount(text: string, points: number, widthMm: number): number {
  const lineEms = widthMm / (points * MM_PER_POINT);
  let lines = 1;
  let used = 0;
  const place = (ems: number): void => {
    if (used > 0 && used + ems > lineEms) [lines, used] = [lines + 1, 0];
    used += ems;
  };
  for (const word of text.split(' ')) {
    const widths = Array.from(word, emsOf);
    const wordEms = widths.reduce((sum, ems) => sum + ems, 0);
    if (used > 0 && used + wordEms > lineEms) [lines, used] = [lines + 1, 0];
    widths.forEach(place);
    used += emsOf(' ');
  }
  return lines;
}
