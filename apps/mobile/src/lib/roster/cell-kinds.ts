// What a cell looks like, for the cases that a heading does not settle.

export const DIGIT = /\p{Nd}/u;

/** "-", "N/A", "TBD", a formula's error and the fence around a pasted list stand for nothing. */
export const PLACEHOLDER = /^([-–—.?_*]+|#?[Nn]\/[Aa]|TB[ACD]|tb[acd]|NULL|#[A-Z/0]+[!?]|```\w*)$/;

/** What a spreadsheet makes of a long number when it saves a CSV: 2.027E+11. */
export const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;

export const TITLE =
  /\b(19|20)\d\d\b|:|^#|\b(list[ae]?|roster|register|attendance|[ck]lasse?|turma|course|report|export(ed)?|sheet|group|team)\b/i;

/** What gradebooks, totals and footnotes put where a name would be. */
export const ROW_LABELS = [
  /^(points( possibles?)?|max(imum)?\.? (points|score|marks)|(due )?date|out of|(class |overall |group )?average|student, test|test student|pontos( possíveis)?|puntos( posibles)?|(mögliche )?punkte|fecha|datum)$/i,
  /^((grand |sub ?)?total[se]?(( of| de)? \p{L}+s)?|gesamt|summe|count|итого|всего|合计|合計|합계)[\s:=]*(\d.*)?$/iu,
  /^(# |[-_*]{2,}$|```|(generated|exported|printed|created|updated|downloaded)( on| by| at| from|:| \d)|(source|notes?):|page \d|end of |(group|class|section|grade|team) \w{1,3}:?$)/i,
];

export function looksLikeName(text: string): boolean {
  const isCode = /[@=<>{}]|\p{L}\S*\d\d|^\d+\p{L}/u.test(text) || PLACEHOLDER.test(text);
  return /\p{L}/u.test(text) && !isCode && text.split(' ').length < 9;
}

/** Three characters or more with a digit, and neither a date nor an amount. */
export function looksLikeId(text: string): boolean {
  const isDateOrAmount = /^(\d{1,4}([-/.])\d\d?\2\d{1,4}|\d+\.\d\d?)$/.test(text);
  return (
    /^[\p{L}\p{N}]([\p{L}\p{N}_./-]{2,}|\d*([ ,]\d{3}){2,})$/u.test(text) &&
    DIGIT.test(text) &&
    !isDateOrAmount
  );
}
