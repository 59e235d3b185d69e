import { pageLimit } from '../../database/paging.js';
import { raw, sql } from '../../database/sql.js';
import { isTaskFilter, tasksPage } from '../dispositions/lists.js';
import { boxPage } from '../letters/lists.js';
import { asking, copyMatches, hasEveryWord } from './matching.js';
import { reason } from './reason.js';

const TRIED_FIRST = raw('200');

/**
 * A page of the list's copies that match. The newest are simply tried, which is enough for a common
 * word or a short list; the rest come from the index, a shelf at a time. PostgreSQL runs these
 * steps in the order written and only until the page is full. `offset 0` keeps it from rearranging
 * them, so that one plan serves every word.
 */
const matchingCopies = ({ listed, day, order }) => sql`
  with recursive
    newest as (select * from copies c where ${listed} ${order} limit ${TRIED_FIRST}),
    shelf (day, position) as (
      (select ${day}, c.position from newest c offset ${TRIED_FIRST} - 1)
      union all
      select older.* from shelf, lateral (
        select ${day}, c.position + 1 from copies c
        where ${listed} and ${day} < shelf_start(shelf.day) ${order} limit 1) older)
  select * from newest c where ${copyMatches}
  union all
  select found.* from shelf, lateral (
    select c.*
    from (select * from letter_texts
          where (shelves || piece_keys(heading || ' ' || agenda_numbers) || words)
            @@ (select keys && shelf_of(me.unit_id, shelf.day)::tsquery from asked) offset 0) t,
      lateral (select * from copies where letter_id = t.letter_id and unit_id = me.unit_id offset 0) c
    where ${day} >= shelf_start(shelf.day) and (${day}, c.position) < (shelf.day, shelf.position)
      and ${listed} and (select ${hasEveryWord})
    ${order} ${pageLimit}) found
  ${pageLimit}`;

/** A page of any list, narrowed to what matches `query.q`, as JSON. Each hit says why it matched. */
export function searchPage(query, today) {
  const columns = sql`, ${reason} as match`;
  const page = isTaskFilter(query)
    ? tasksPage(query, today, { also: copyMatches, columns })
    : boxPage(query, today, { pick: matchingCopies, columns });
  return sql`(with ${asking(query.q)} select ${page})`;
}
