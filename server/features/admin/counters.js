import { countersSchema, invalid, parse, yearOf } from '@warkat/rules';
import { insertRow, sql } from '../../database/sql.js';
import { takeNumbers } from '../letters/counters.js';
import { writeLog } from './log.js';

// In the order in which an approval locks them.
const FIELDS = { letter: 'next_letter_number', agenda: 'next_agenda_number' };

export const readCounters = (db, unit, today) =>
  db.one(sql`
    select ${yearOf(today)}::int as year,
      coalesce(max(last_seq) filter (where kind = 'letter'), 0) + 1 as next_letter_number,
      coalesce(max(last_seq) filter (where kind = 'agenda'), 0) + 1 as next_agenda_number
    from number_counters where unit_id = ${unit.id} and year = ${yearOf(today)}`);

/** Lets a unit that starts in mid-year go on from its paper books. The skipped numbers are recorded. */
export async function raiseCounters(change, unit) {
  const { db, today } = change;
  const wanted = parse(countersSchema, change.body);
  const year = yearOf(today);
  const changes = {};

  for (const [kind, field] of Object.entries(FIELDS)) {
    if (!wanted[field]) continue;
    const from = (await db.one(takeNumbers(kind, [unit.id], year, 0))).last_seq + 1;
    const to = wanted[field];
    if (to < from) throw invalid({ [field]: `too_low:${from}` });
    if (to === from) continue;
    await db.all(takeNumbers(kind, [unit.id], year, to - from));
    await db.all(
      insertRow('counter_raises', {
        unit_id: unit.id,
        kind,
        year,
        first_seq: from,
        last_seq: to - 1,
      }),
    );
    changes[field] = { from, to };
  }
  if (Object.keys(changes).length) {
    await writeLog(change, {
      action: 'counters_raised',
      kind: 'unit',
      target: unit,
      changes,
      units: [unit.id],
    });
  }
  return readCounters(db, unit, today);
}
