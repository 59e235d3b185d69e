import { CLASSIFICATIONS, oldLetterSchemas } from '@warkat/rules';
import { sql } from '../../../database/sql.js';
import { checkCategory } from '../../admin/categories.js';
import { looksMonthFirst } from '../tables/dates.js';
import { LETTER_COLUMNS } from './letter-columns.js';
import { compareLetters, contentOf, findNumbersOnly } from './letter-matching.js';
import { storeOldLetters } from './letter-store.js';

const PARTY = { inbox: 'sender_external', outbox: 'external_addressee' };
const OF_NUMBER_ONLY = ['agenda_number', 'letter_date', 'received_date'];

function isNumberOnly(values) {
  const filled = Object.keys(values).filter((field) => values[field]);
  return filled.length === 2 && filled.every((field) => OF_NUMBER_ONLY.includes(field));
}

/** One workbook often holds both books, each on a sheet of that name. */
function boxOf({ name }, options) {
  const [incoming, outgoing] = [/masuk/i, /keluar/i].map((pattern) => pattern.test(name));
  if (incoming === outgoing) return options.box;
  return incoming ? 'inbox' : 'outbox';
}

/** The most guarded that the row's markings give. "Rahasia" also counts under a header that is not known. */
function classificationOf({ classification, priority }, cells) {
  if (!classification && cells.some((cell) => /^(sangat )?rahasia$/i.test(cell)))
    return 'confidential';
  const marked = [classification?.classification, priority?.classification];
  return CLASSIFICATIONS.findLast((level) => marked.includes(level));
}

export const letters = {
  columns: LETTER_COLUMNS,
  required: ({ sheet, places }, options) => [
    ...('number_and_date' in places
      ? ['number_and_date']
      : ['number', 'received_date' in places ? 'received_date' : 'letter_date']),
    PARTY[boxOf(sheet, options)],
    'subject',
  ],
  isRecord: (values) =>
    Object.values(values).filter(Boolean).length > 2 ||
    /^\d+$/.test(values.agenda_number) ||
    /\d\/|\/\d/.test(values.number),
  needed: { category_id: null },

  // A unit's imports take turns, so that the same file twice at once is taken once.
  transact: (database, context, work) =>
    database.transaction(async (db) => {
      await db.all(
        sql`select pg_advisory_xact_lock(hashtext(${`import ${context.user.unit_id}`}))`,
      );
      return work({ db, ...context });
    }),

  async prepare({ db, user, options }, rows) {
    if (options.category_id) await checkCategory(db, options.category_id);
    // An old letter may lie under a category that has since been closed.
    const stored = await db.all(sql`select id, code from archive_categories`);
    return {
      categories: new Map(stored.map(({ id, code }) => [code.toLowerCase(), id])),
      monthFirst: looksMonthFirst(
        rows.flatMap(({ values }) => [values.letter_date, values.received_date]),
      ),
      inBook: rows.some(({ values }) => isNumberOnly(values)) && (await findNumbersOnly(db, user)),
    };
  },

  /** A book with one date column gives that date for both. */
  complete: ({ number_and_date, ...fields }, { options }, { sheet, cells }) => ({
    letter_date: fields.received_date,
    received_date: fields.letter_date ?? number_and_date?.letter_date,
    ...fields,
    ...number_and_date,
    classification: classificationOf(fields, cells),
    priority: fields.priority?.priority ?? fields.classification?.priority,
    box: fields.box ?? boxOf(sheet, options),
    category_id: fields.category_id ?? options.category_id,
  }),

  /** A clerk's own export shows a confidential letter as its agenda number and date alone. */
  prejudge(letter, values, { inBook }) {
    if (!letter.agenda_number || !isNumberOnly(values)) return null;
    return inBook(letter) ? { standing: 'already' } : { faults: { row: 'number_only' } };
  },

  schemaOf: ({ box }) => oldLetterSchemas[box],
  identity: {
    field: 'row',
    of: (letter) => [contentOf(letter), letter.agenda_number, letter.received_date].join(),
  },
  compare: compareLetters,
  add: storeOldLetters,
};
