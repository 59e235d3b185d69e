// Readers of one filled cell. Each gives the field's value, undefined for none, or a Fault.
import { cleanLine, foldText } from '@warkat/rules';
import { DateCell } from '../files/rows.js';
import { firstPartOf, readDay } from './dates.js';
import { names } from './headers.js';

export class Fault {
  constructor(code) {
    this.code = code;
  }
}

const WHOLE_NUMBER =
  /^([1-9]\d{0,2}(?:[., ]\d{3})+|\d+)(?:[.,]0{0,2})? ?(?:tahun|thn?\.?|years?)?$/;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL)!)$/;

/** Reads a cell with `reader`, unless it is empty or was spoilt on its way into the file. */
export function readCell(cell, reader, context) {
  if (!cell) return undefined;
  if (SPREADSHEET_ERROR.test(cell)) return new Fault('cell_error');
  return String(cell).includes('\uFFFD') ? new Fault('bad_encoding') : reader(cell, context);
}

/** Offices write a dash for "none". */
export const isDash = (cell) => /^[-–—]+$/.test(cell);
export const orDash = (reader) => (cell, context) =>
  isDash(cell) ? undefined : reader(cell, context);

export const text = String;

/** Text that a spreadsheet may have taken for a number or a date. */
export function code(cell) {
  if (cell instanceof DateCell) return new Fault('became_date');
  return /^\d([.,]\d+)?e\+\d\d$/i.test(cell)
    ? new Fault('digits_lost')
    : cell.replace(/^'(?=[\d.]+$)/, '');
}

export const whole = orDash((cell) => {
  const digits = WHOLE_NUMBER.exec(foldText(String(cell)))?.[1];
  return digits ? Number(digits.replace(/\D/g, '')) : new Fault('malformed');
});

export const day = orDash((cell, { monthFirst }) => {
  if (monthFirst && firstPartOf(cell)) return new Fault('month_first');
  return readDay(String(cell)) ?? new Fault('unreadable_date');
});

/** One of a few values, each given with the words that mean it. */
export function word(meanings) {
  const values = new Map(
    meanings.flatMap(([value, words]) => words.split(/,\s+/).map((each) => [each, value])),
  );
  return orDash((cell) => values.get(foldText(String(cell))) ?? new Fault('unknown_word'));
}

const yesOrNo = word([
  [true, '1, ya, y, aktif, benar, true, yes, active'],
  [false, '0, tidak, n, tidak aktif, nonaktif, non aktif, non-aktif, salah, false, no, inactive'],
]);

/** The id of a record, from a Map in the context that has it under its lower-case code or name. */
export const lookUp = (directory) =>
  orDash((cell, context) => {
    const name = code(cell);
    if (name instanceof Fault) return name;
    return context[directory].get(cleanLine(name).toLowerCase()) ?? new Fault('unknown');
  });

/** Whether most of a column's values pass a test. */
export const mostly = (holds) => (values) => values.filter(holds).length > values.length / 2;

export const ACTIVE_COLUMN = {
  names: names('enabled, active, status aktif'),
  vague: names('aktif, status'),
  fits: mostly((value) => !(yesOrNo(value) instanceof Fault)),
  read: yesOrNo,
};
