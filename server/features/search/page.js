import { pageLimit } from '../../database/paging.js';
import { raw, sql } from '../../database/sql.js';
import { isTaskFilter, tasksPage } from '../dispositions/lists.js';
import { boxPage } from '../letters/lists.js';
import { asking, copyMatches } from './matching.js';
import { reason } from './reason.js';

const TRIED_FIRST = raw('100');

// Going back from a day: to the start of the month before, then of the year before, then of time.
// They answer to the three shelves of shelves_of().
const stretchesBefore = (day) => sql`
  select stretch.*
  from (select date_trunc('month', ${day} - interval '1 month')::date as month,
          date_trunc('year', ${day} - interval '1 year')::date as year) starts,
    lateral (values (1, month, ${day}), (2, year, month - 1), (3, '0001-01-01', year - 1)) stretch (shelf, first, last)`;

/** The letters of a stretch that the index cannot rule out, a day to a row, newest first. */
const indexedDays = sql`
  select day, array_agg(letter_id) as ids
  from (select letter_id, unnest(days) as day from letter_texts
        where (shelves || runs_of(heading || ' ' || agenda_numbers) || words) @@ (
          (select search_keys(pieces, words) from asked) && (
            select string_agg(distinct (shelves_of(me.unit_id, edge))[stretch.shelf], '|')::tsquery
            from (values (stretch.first), (stretch.last)) edges (edge)))) indexed
  where day between stretch.first and stretch.last group by day order by day desc`;

/**
 * A page of the list's copies that match. The newest are simply tried, which is enough for a common
 * word or a short list. The rest come from the index, in ever longer stretches, so that a word is
 * looked up no further back than the page needs. PostgreSQL runs these steps in the order written;
 * `offset 0` keeps it from rearranging them, and one plan serves every word.
 */
const matchingCopies = ({ newest, listed, day }) => sql`
  with newest as (${newest(sql`limit ${TRIED_FIRST}`)})
  select * from (
    select * from newest
    union all
    select c.*
    from (select ${day} as day, c.position from newest c offset ${TRIED_FIRST} - 1) tried,
      lateral (${stretchesBefore(sql`tried.day`)}) stretch, lateral (${indexedDays}) found, lateral (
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
    : boxPage(query, today, { pick: matchingCopies, columns });
  return sql`(with ${asking(query.q)} select ${page})`;
}
