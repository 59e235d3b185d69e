import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS, Refusal } from '@warkat/rules';
import { MOST_FILLED_ROWS, toRow } from './rows.js';

const DELIMITERS = [';', ',', '\t', '|'];
const OPENING_BYTES = 16_384;
/** As many as a spreadsheet has. */
const MOST_LINES = 2 ** 20;
const OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  ignore_last_delimiters: LIMITS.importColumns + 1,
};

// ="007" is how programs tell a spreadsheet to keep a value as text.
const unwrapped = (text) => text.trim().replace(/^="(.*)"$/, '$1');

function rowsOf(bytes, delimiter) {
  const rows = [];
  let unshown = 0;
  const numberAt = ({ records, empty_lines }) => records + empty_lines - unshown;

  function keep(record, progress) {
    // A spreadsheet does not show this line, so it has no row number.
    if (progress.records === 1 && record[0].startsWith('sep=')) unshown = 1;
    const number = numberAt(progress);
    rows.push(...toRow(number, record, unwrapped));
    if (rows.length > MOST_FILLED_ROWS || number > MOST_LINES)
      throw new Refusal('import_too_many_rows');
  }

  try {
    parse(bytes, { ...OPTIONS, delimiter, on_record: keep });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenRow: numberAt(error) + 1 };
  }
}

/** A CSV file as one sheet, split at the delimiter under which `rate` likes a row best. */
export function readCsv(bytes, rate) {
  const opening = bytes.subarray(0, OPENING_BYTES);
  const ratings = DELIMITERS.map((delimiter) =>
    Math.max(0, ...rowsOf(opening, delimiter).rows.map(rate)),
  );
  const best = Math.max(...ratings);
  if (!best && opening.includes(0)) throw new Refusal('import_file_type');

  // With no header in sight the file will be refused, so the rest of it need not be read.
  const { rows, brokenRow: row } = rowsOf(
    best ? bytes : opening,
    DELIMITERS[ratings.indexOf(best)],
  );
  if (best && row) {
    throw new Refusal('import_open_quote', {
      message: `A quotation mark in row ${row} is never closed.`,
      details: { row },
    });
  }
  return [{ name: null, rows, delimited: true }];
}
