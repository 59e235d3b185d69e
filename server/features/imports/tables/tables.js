import { LIMITS, Refusal } from '@warkat/rules';
import { readSheets } from '../files/sheets.js';
import { isDash } from './cells.js';
import { dividesHeader, headerCounter, labelColumns, names, placeFields } from './headers.js';
import { numbersColumns, withoutTrimmings } from './trimmings.js';

const RUNNING_NUMBER = names('no, id');
const widthOf = (row) => row.cells.filter(Boolean).length;

/** Gives a function that reads the header at a row of the sheet, or gives null if none is there. */
function headerReader(kind, { rows }) {
  const countHeaders = headerCounter(kind.columns);
  const verdicts = new Map();

  return (at) => {
    function fits(field, index) {
      const key = `${field} ${index}`;
      if (!verdicts.has(key)) {
        const values = rows
          .slice(at + 1)
          .flatMap((row) => (widthOf(row) > 1 && row.cells[index]) || []);
        verdicts.set(key, kind.columns[field].fits(values.map(String)));
      }
      return verdicts.get(key);
    }

    function layOut(...headerRows) {
      const labels = labelColumns(...headerRows.map(({ cells }) => cells));
      const placed = placeFields(kind.columns, labels, fits);
      return {
        labels,
        ...placed,
        height: headerRows.length,
        fields: Object.keys(placed.places).length,
      };
    }

    const [row, next] = [rows[at], rows[at + 1]];
    const wordsOnly = row.cells.filter((cell) => cell && !/\d/.test(cell));
    const divided =
      next?.number === row.number + 1 && widthOf(row) > 1 && dividesHeader(row.cells, next.cells);
    if (!divided && (wordsOnly.length < 2 || countHeaders({ cells: wordsOnly }) < 2)) return null;

    const single = layOut(row);
    const double = divided && layOut(row, next);
    const best = double && double.fields >= single.fields ? double : single;
    // A letter from "Pengirim" about "Perihal" still has a number and a date.
    return best.fields >= 2 && best.fields > widthOf(row) - wordsOnly.length ? best : null;
  };
}

/** A sheet cut at each header. A sheet without one is a single table in which no field is placed. */
function tablesOf(kind, sheet) {
  const headerAt = headerReader(kind, sheet);
  const tables = [];
  for (let at = 0; at < sheet.rows.length;) {
    const row = sheet.rows[at];
    const header = headerAt(at);
    if (header) tables.push({ ...header, sheet, number: row.number, rows: [] });
    else
      tables.at(-1)?.rows.push({ ...row, afterBlank: sheet.rows[at - 1].number < row.number - 1 });
    at += header?.height ?? 1;
  }
  const { rows } = sheet;
  return tables.length || !rows.length
    ? tables
    : [{ sheet, number: rows[0].number, places: {}, fields: 0, rows }];
}

/** The rows that are data, each with its `values` by field. */
function dataRows(kind, { rows, places, labels, sheet }) {
  const running = labels.findIndex(({ keys }) => RUNNING_NUMBER.includes(keys[0]));
  const placed = Object.entries(places);
  const read = rows
    .filter((row, index) => index > 0 || !numbersColumns(row))
    .map((row) => ({
      ...row,
      values: Object.fromEntries(placed.map(([field, index]) => [field, row.cells[index] ?? ''])),
      counted: /^\d+\.?$/.test(row.cells[running]),
      overlong: sheet.delimited && row.cells.slice(labels.length).some(Boolean),
    }));
  // Books are often numbered ahead, down to the foot of the page.
  return withoutTrimmings(read, kind.isRecord).filter(({ values }) =>
    placed.some(([field]) => values[field] && !isDash(values[field]) && field !== 'agenda_number'),
  );
}

function refuseColumns(tables) {
  if (!tables.length) throw new Refusal('import_empty');
  const { missing } = tables.reduce((best, table) => (table.fields > best.fields ? table : best));
  throw new Refusal('import_columns_missing', {
    message: `No header was found for: ${missing.join(', ')}.`,
    details: { missing },
  });
}

/**
 * The tables in a file: `usable` ones, with their data rows, and `unread` ones, which seem to hold
 * data but are `missing` a column.
 */
export async function readTables(kind, bytes, options) {
  const sheets = await readSheets(bytes, headerCounter(kind.columns));
  const tables = sheets
    .flatMap((sheet) => tablesOf(kind, sheet))
    .map((table) => ({
      ...table,
      missing: kind.required(table, options).filter((field) => !(field in table.places)),
    }));
  const usable = tables
    .filter(({ missing }) => !missing.length)
    .map((table) => ({ ...table, rows: dataRows(kind, table) }));
  if (!usable.length) refuseColumns(tables);

  const header = usable.find(({ twice }) => twice)?.twice;
  if (header) {
    throw new Refusal('import_column_twice', {
      message: `Two columns are headed "${header}". Rename one.`,
      details: { header },
    });
  }
  if (usable.reduce((sum, { rows }) => sum + rows.length, 0) > LIMITS.importRows)
    throw new Refusal('import_too_many_rows');
  const unread = tables.filter(
    (table) =>
      table.missing.length &&
      table.rows.some((row) => widthOf(row) >= kind.required(table, options).length),
  );
  return { usable, unread };
}
