// A judged row has a `standing` ('new' or 'already') or `faults`, and a good one its `record`.
import { parse } from '@warkat/rules';
import { Fault, readCell } from './tables/cells.js';

function readFields(kind, values, context) {
  const [fields, faults] = [{}, {}];
  for (const [field, cell] of Object.entries(values)) {
    const value = readCell(cell, kind.columns[field].read, context);
    if (value instanceof Fault) faults[field] = value.code;
    fields[field] = faults[field] ? undefined : value;
  }
  return { fields, faults };
}

function judgeRow(kind, row, context) {
  const { values } = row;
  if (row.overlong) return { faults: { row: 'extra_cells' } };
  const { fields, faults } = readFields(kind, values, context);
  const record = kind.complete(fields, context, row);
  const verdict = kind.prejudge?.(record, values, context);
  if (verdict) return verdict;

  // What an option will fill is asked for once, not held against every row.
  const lacks = Object.keys(kind.needed).filter((field) => record[field] == null);
  for (const field of lacks) record[field] = kind.needed[field];
  try {
    Object.assign(record, parse(kind.schemaOf(record), record, { today: context.today }));
  } catch (error) {
    if (!error.fields) throw error;
    for (const [field, fault] of Object.entries(error.fields)) faults[field] ??= fault;
  }
  const found = Object.entries(faults);
  if (!found.length) return { record, lacks };
  // A field that has no column was filled from one that has, and only echoes its fault.
  const inColumns = found.filter(([field]) => field in values);
  return { faults: inColumns.length ? Object.fromEntries(inColumns) : faults };
}

/** Checks each row by itself, and against the rows above it. */
export function judgeRows(kind, rows, context) {
  const firstRows = new Map();
  return rows.map((row) => {
    const verdict = judgeRow(kind, row, context);
    if (!verdict.record) return { row, ...verdict };
    const identity = kind.identity.of(verdict.record);
    if (firstRows.has(identity)) {
      return { row, faults: { [kind.identity.field]: `repeats_row:${firstRows.get(identity)}` } };
    }
    firstRows.set(identity, row.number);
    return { row, ...verdict };
  });
}

/** Checks the good rows against what is stored. */
export async function compareRows(kind, change, judged) {
  const good = judged.filter(({ record }) => record);
  const standings = await kind.compare(
    change,
    good.map(({ record }) => record),
  );
  good.forEach((each, index) => {
    if (standings[index] === 'taken') each.faults = { [kind.identity.field]: 'taken' };
    else each.standing = standings[index];
  });
}
