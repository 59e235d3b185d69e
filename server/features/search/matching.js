// Whether a letter answers a search. Fragments name its row of letter_texts `t`, its copy `c`, and
// the search text as parse_search takes it apart `asked`.
import { sql } from '../../database/sql.js';

/** `asked`, for a WITH clause. */
export const asking = (search) =>
  sql`asked as materialized (select * from parse_search(${search}))`;

// The agenda number is the copy's own: `t` holds those of other units too.
export const hasEveryWord = sql`not exists (
  select from (select unnest(pieces) as piece, unnest(words) as words from asked) word
  where (strpos(t.heading, word.piece) > 0 or t.words @@ word.words
    or strpos(c.agenda_number::text, word.piece) > 0) is not true)`;

export const copyMatches = sql`(select ${hasEveryWord} from letter_texts t where t.letter_id = c.letter_id)`;

/** The same as a condition that stands alone, for a query that goes through all of a list anyway. */
export const matchesSearch = (search) => sql`(with ${asking(search)} select ${copyMatches})`;
