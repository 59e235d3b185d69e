import { sql } from '../../database/sql.js';

// A counter should have given out exactly the numbers that are on letters or in a recorded raise.
const mismatches = sql`
  with accounted as (
    select unit_id, kind, year, range_agg(int4range(first, last, '[]')) as numbers from (
      select unit_id, 'letter', number_year, number_seq, number_seq from letters where number_seq is not null
      union all
      select unit_id, 'agenda', agenda_year, agenda_number, agenda_number from copies where agenda_year is not null
      union all
      select unit_id, kind, year, first_seq, last_seq from counter_raises) taken (unit_id, kind, year, first, last)
    group by unit_id, kind, year)
  select fault, code, kind, year, lower(run) as first, upper(run) - 1 as last
  from number_counters full join accounted using (unit_id, kind, year) join units on id = unit_id,
    lateral (select multirange(int4range(1, coalesce(last_seq, 0) + 1)), coalesce(numbers, '{}')) sets (given, found),
    lateral (values ('Gap', given - found), ('Past the counter', found - given)) faults (fault, runs),
    unnest(runs) run
  order by code, year, kind, first`;

export const numberProblems = async (db) =>
  (await db.all(mismatches)).map(
    ({ fault, code, kind, year, first, last }) =>
      `${fault}: ${code} ${year}, ${kind} ${first === last ? `number ${first}` : `numbers ${first} to ${last}`}`,
  );

/** Each unit's counters, in the last year in which it gave a number. */
export const lastNumbers = (db) =>
  db.all(sql`
    select distinct on (code) code as unit, year,
      coalesce(max(last_seq) filter (where kind = 'letter'), 0) as letter,
      coalesce(max(last_seq) filter (where kind = 'agenda'), 0) as agenda
    from number_counters join units on id = unit_id group by code, year order by code, year desc`);
