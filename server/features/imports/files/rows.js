// A file is read as sheets, `{ name, rows }`, of rows, `{ number, cells }`. A cell is its text,
// except that a spreadsheet's date is a DateCell.
import { LIMITS } from '@warkat/rules';

/** Leaves room for titles, headings and repeated headers, which do not count against the limit. */
export const MOST_FILLED_ROWS = LIMITS.importRows * 1.1;

export class DateCell {
  constructor(day) {
    this.day = day;
  }

  toString() {
    return this.day;
  }
}

/** The row in a list, or an empty list if it is blank. */
export function toRow(number, stored, readCell) {
  const cells = Array.from(stored.slice(0, LIMITS.importColumns), readCell);
  return cells.some(Boolean) ? [{ number, cells }] : [];
}
