// Whether a letter answers a search. `asked` is the search text as parse_search takes it apart.
import { sql } from '../../database/sql.js';

/** `asked`, for a WITH clause. */
export const asking = (search) =>
  sql`asked as materialized (select * from parse_search(${search}))`;

/** Whether the copy `c` has every word. The agenda number is its own, never another unit's. */
export const copyMatches = sql`(
  select not exists (
    select from (select unnest(pieces) as piece, unnest(words) as words from asked) word
    where (strpos(t.heading, word.piece) > 0 or t.words @@ word.words
      or strpos(c.agenda_number::text, word.piece) > 0) is not true)
  from letter_texts t where t.letter_id = c.letter_id)`;

/** The same as a condition that stands alone, for a query that goes through all of a list anyway. */
export const matchesSearch = (search) => sql`(with ${asking(search)} select ${copyMatches})`;
