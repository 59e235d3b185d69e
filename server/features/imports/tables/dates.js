import { addDays, foldText, isDay } from '@warkat/rules';
import { MONTHS } from '../../books/words.js';

const ENGLISH =
  'january february march april may june july august september october november december';
const MONTH_NUMBERS = new Map([
  ...[MONTHS.map(foldText), ENGLISH.split(' ')].flatMap((months) =>
    months.flatMap((name, index) => [name, name.slice(0, 3)].map((form) => [form, index + 1])),
  ),
  ...Object.entries({
    pebruari: 2,
    peb: 2,
    agt: 8,
    ags: 8,
    agst: 8,
    agust: 8,
    sept: 9,
    nopember: 11,
    nop: 11,
  }),
]);

const WEEKDAY = /^(senin|selasa|rabu|kamis|jum.?at|sabtu|minggu|ahad|[a-z]+day),? /;
const TIME =
  /(t|,? (pukul )?)\d{1,2}[:.]\d\d([:.]\d\d(\.\d+)?)? ?(wib|wita|wit|am|pm|z|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST =
  /^(?<year>(?:19|20)\d\d)(?:([-/.])(?=\d+\2)|(?=\d{4}$))(?<month>\d\d?)[-/.]?(?<day>\d\d?)$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/. ]+(?<month>\d\d?|[a-z]+)[-/., ']+(?<year>\d{4}|\d\d)$/;
const NAME_FIRST = /^(?<month>[a-z]+)\.? (?<day>\d\d?),? (?<year>\d{4})$/;
const IN_FIGURES = /^(\d\d?)[-/.](\d\d?)[-/.]\d\d/;
/** A date cell that has lost its format shows the days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';
const LAST_CENTURY_FROM = 69;

export const isMonthName = (word) => MONTH_NUMBERS.has(word.toLowerCase());

const partsOf = (text) =>
  (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text) ?? NAME_FIRST.exec(text))?.groups;

/** A date as an office writes it, day first, as YYYY-MM-DD. Null if it is none. */
export function readDay(written) {
  const text = foldText(written).replace(WEEKDAY, '');
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) return addDays(SPREADSHEET_EPOCH, parseInt(text));
  const parts = partsOf(text) ?? partsOf(text.replace(TIME, ''));
  if (!parts) return null;

  const year = parts.year.padStart(4, parts.year >= LAST_CENTURY_FROM ? '19' : '20');
  const month = String(MONTH_NUMBERS.get(parts.month) ?? parts.month);
  const day = `${year}-${month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

/** What a date in figures starts with: 'day', 'month' or 'either'. Null if the order changes nothing. */
export function firstPartOf(written) {
  const [, first, second] = IN_FIGURES.exec(written)?.map(Number) ?? [];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  if (first > 12) return 'day';
  return second > 12 ? 'month' : 'either';
}

/** Whether some of these dates can only be month first, and none can only be day first. */
export function looksMonthFirst(dates) {
  const starts = new Set(dates.map(firstPartOf));
  return starts.has('month') && !starts.has('day');
}
