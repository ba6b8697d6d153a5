import { foldText } from '@qr-attendance/rules';

// What a cell looks like, for the cases that a heading does not settle.

export function hasDigit(text: string): boolean {
  return /\p{Nd}/u.test(text);
}

/** "-", "N/A", a formula's error and the fence around a pasted list stand for nothing. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—.?_*]+|#?n\/a|#[a-z/0]+[!?]|```\w*)$/i.test(text) || text === 'NULL';
}

export function looksLikeName(text: string): boolean {
  return (
    /\p{L}/u.test(text) &&
    !/[@=<>{}]|\p{L}\S*\d\d|^\d+\p{L}/u.test(text) &&
    text.split(' ').length < 9
  );
}

export function looksLikeId(text: string): boolean {
  const isDate = /^\d{1,4}([-/.])\d\d?\1\d{1,4}$/.test(text);
  const isDecimal = /^\d+\.\d\d?$/.test(text);
  return /^[\p{L}\p{N}][\p{L}\p{N}_./-]*$/u.test(text) && hasDigit(text) && !isDate && !isDecimal;
}

/** 1, 2, 3…, which may start again for each class. */
export function countsRows(values: string[]): boolean {
  return values.every(
    (value, index) => /^1\.?$/.test(value) || +value === Number(values[index - 1]) + 1,
  );
}

export function looksLikeTitle(text: string): boolean {
  return /\d|:|^#|\b(list[ae]?|roster|register|attendance|class|course|report|export(ed)?|sheet|group|team)\b/i.test(
    text,
  );
}

const GRADEBOOK_LABEL =
  /^(points( possible)?|max(imum)?\.? (points|score|marks)|(due )?date|out of|weight|(class |overall |group )?average|student, test|test student|(group|class|section|grade|team) \w{1,3}:?|pontos( possiveis)?|puntos( posibles)?|points possibles|(mogliche )?punkte|fecha|data|datum)$/;
const SUMMARY =
  /^((grand |sub ?)?total[se]?(( of| de)? \p{L}+s)?|gesamt|summe|count|итого|всего|合计|合計|합계)[\s:=]*(\d.*)?$/u;
const FOOTNOTE =
  /^(# |(generated|exported|printed|created|updated|downloaded)( on| by| at| from|:| \d)|(source|notes?):|page \d|end of |\(?\d+ (people|students|participants|members|rows|records)\b)/u;

/** Text that gradebooks and reports put where a name would be. */
export function isRowLabel(text: string): boolean {
  const folded = foldText(text);
  return GRADEBOOK_LABEL.test(folded) || SUMMARY.test(folded) || FOOTNOTE.test(folded);
}
