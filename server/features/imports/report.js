import { cleanLine, invalid, LIMITS } from '@warkat/rules';

const LONGEST_QUOTE = 80;

function quote(cell = '') {
  const text = String(cell);
  return cleanLine(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text) || null;
}

const rowProblem = ({ row, faults }) => ({
  sheet: row.sheet.name,
  row: row.number,
  message: invalid(faults).message,
  fields: faults,
  value: quote(row.values[Object.keys(faults)[0]]),
});

/** A table that could not be read is reported once, at its first row. */
const asFaultyRow = ({ sheet, number, missing }) => ({
  row: { sheet, number, values: {} },
  faults: Object.fromEntries(missing.map((field) => [field, 'no_column'])),
});

function columnsOf(tables) {
  const columns = new Map();
  for (const { labels, places, rows } of tables) {
    labels.forEach(({ header }, index) => {
      const field = Object.keys(places).find((name) => places[name] === index) ?? null;
      const key = `${field} ${header}`;
      const sample =
        columns.get(key)?.sample ?? quote(rows.find(({ cells }) => cells[index])?.cells[index]);
      if (header || sample) columns.set(key, { header: quote(header) ?? '', field, sample });
    });
  }
  return [...columns.values()].slice(0, LIMITS.importColumns);
}

/** What the user is told of a file, before anything is added. */
export function reportOn({ usable, unread }, judged) {
  const ready = judged.filter(({ standing }) => standing === 'new');
  const faulty = [...unread.map(asFaultyRow), ...judged.filter(({ faults }) => faults)];
  return {
    rows: judged.length,
    added: 0,
    ready: ready.length,
    already: judged.filter(({ standing }) => standing === 'already').length,
    problem_count: faulty.length,
    problems: faulty.slice(0, LIMITS.importProblems).map(rowProblem),
    columns: columnsOf(usable),
    needs: [...new Set(ready.flatMap(({ lacks }) => lacks))],
  };
}
