import { pageLimit } from '../../database/paging.js';
import { raw, sql } from '../../database/sql.js';
import { isTaskFilter, tasksPage } from '../dispositions/lists.js';
import { boxPage } from '../letters/lists.js';
import { asking, copyMatches } from './matching.js';
import { reason } from './reason.js';

const TRIED_FIRST = raw('100');

// Going back from a day, by the three shelves of shelves_of(): two months, then two years at a time
// for twelve years, then all the rest. None lies wholly before the `oldest` day.
const stretchesBefore = (day, oldest) => sql`
  select * from (
    select shelf, first::date, lag(first::date - 1, 1, ${day}) over () as last
    from (select 1 as shelf, date_trunc('month', ${day} - interval '1 month') as first
          union all select 2, date_trunc('year', ${day}::timestamp) - generate_series(1, 11, 2) * interval '1 year'
          union all select 3, '0001-01-01') starts) stretch
  where last >= (${oldest})`;

const oldestDay = (holds, day) =>
  sql`select ${day} from copies c where c.unit_id = me.unit_id and ${holds} order by 1 limit 1`;

const indexKeys = sql`(shelves || runs_of(heading || ' ' || agenda_numbers) || words)`;

/** The shelves of a stretch. The other party to an archived letter has a copy of it on a shelf too. */
const listShelves = ({ box, category_id, unit_id }) => sql`(
  select concat_ws('&',
    '(' || string_agg(distinct (shelves_of(me.unit_id, ${box}, edge))[stretch.shelf], '|') || ')',
    key_of(me.unit_id) || key_of(${category_id}), key_of(${box === 'archive' ? unit_id : null}))::tsquery
  from (values (stretch.first), (stretch.last)) edges (edge))`;

/**
 * The letters of a stretch that the index cannot rule out, a day to a row, newest first. With the
 * shelves as a condition of their own, the scan skips to their first letter and ends at their last.
 */
const indexedDays = (query) => sql`
  select day, array_agg(letter_id) as ids
  from (select letter_id, unnest(days) as day from letter_texts
        where ${indexKeys} @@ ${listShelves(query)}
          and ${indexKeys} @@ (select search_keys(pieces, words) from asked)) indexed
  where day between stretch.first and stretch.last group by day order by day desc`;

/**
 * A page of the list's copies that match. The newest are simply tried, which is enough for a common
 * word or a short list. The rest come from the index, in ever longer stretches, so that a word is
 * looked up no further back than the page needs. PostgreSQL runs these steps in the order written;
 * `offset 0` keeps it from rearranging them, and one plan serves every word.
 */
const matchingCopies = (query, { newest, holds, listed, day }) => sql`
  with newest as (${newest(sql`limit ${TRIED_FIRST}`)})
  select * from (
    select * from newest
    union all
    select c.*
    from (select ${day} as day, c.position from newest c offset ${TRIED_FIRST} - 1) tried,
      lateral (${stretchesBefore(sql`tried.day`, oldestDay(holds, day))}) stretch,
      lateral (${indexedDays(query)}) found, lateral (
        select c.* from (select unnest(found.ids) as id) letter,
          lateral (select * from copies where letter_id = letter.id and unit_id = me.unit_id offset 0) c
        where ${day} = found.day and (${day}, c.position) < (tried.day, tried.position) and ${listed}
        order by c.position desc) c
    offset 0) c
  where ${copyMatches} ${pageLimit}`;

/** A page of any list, narrowed to what matches `query.q`, as JSON. Each hit says why it matched. */
export function searchPage(query, today) {
  const columns = sql`, ${reason} as match`;
  const page = isTaskFilter(query)
    ? tasksPage(query, today, { also: copyMatches, columns })
    : boxPage(query, today, { pick: (list) => matchingCopies(query, list), columns });
  return sql`(with ${asking(query.q)} select ${page})`;
}
