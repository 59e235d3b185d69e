// A unit's letters as the lines of a book: what the agenda book, the exports and the import share.
import { allOf, sql } from '../../database/sql.js';
import { asUser, visible } from '../letters/visibility.js';

const ID_LENGTH = 36;
const BATCH = 250;

/** The date under which a copy stands in its book: received, or else written. */
export const bookDay = sql`coalesce(c.received_date, c.letter_date)`;
/** A letter from an old outgoing book keeps its running number on its copy. */
export const bookNumber = sql`case when c.incoming then c.agenda_number else coalesce(l.number_seq, c.agenda_number) end`;
export const inBooks = sql`c.unit_id = me.unit_id and c.state = 'sent'`;

// Just after an import the planner still takes the unit for a small one, and would pair each of its
// copies with each of its letters. `offset 0` holds it to one look-up a copy.
export const copiesWithLetters = sql`copies c cross join lateral (select * from letters where id = c.letter_id offset 0) l`;

const addressed = (column, separator) => sql`(
  select string_agg(${column}, ${separator} order by r.position) from letter_recipients r
  where r.letter_id = l.id and r.kind = 'to')`;

/** The other side: who sent an incoming letter, or to whom an outgoing one went. */
export const party = sql`case when c.incoming then coalesce(l.sender_external, l.sender_unit_name)
  else coalesce(l.external_addressee, ${addressed(sql`r.unit_name`, '; ')}) end`;

/** The agenda book that rules' agendaSchema asks for. In each year the old paper book comes first. */
export const agendaBook = ({ box, from, to }) => ({
  holds: allOf(
    sql`c.incoming = ${box === 'inbox'}`,
    from && sql`${bookDay} >= ${from}`,
    to && sql`${bookDay} <= ${to}`,
  ),
  order: sql`coalesce(c.agenda_year, date_part('year', ${bookDay})), c.agenda_year is not null or l.import_key is null,
    ${bookNumber}, ${bookDay}, c.position`,
  gapless: true,
});

const entriesWith = (user, ids, gapless) => sql`
  select coalesce(json_agg(entry order by place), '[]')::text as entries
  from ${asUser(user)}, unnest(${ids}::uuid[]) with ordinality as asked (id, place), lateral (
    select c.incoming, ${bookNumber} as agenda_number, ${bookDay} as day, content.*
    from ${copiesWithLetters} left join lateral (
      select l.number, l.letter_date, l.subject, l.classification, l.priority, ${party} as party, l.recipient_count,
        case when not c.incoming then ${addressed(sql`r.unit_code`, ', ')} end as recipient_codes,
        case when not c.confidential then l.summary end as summary,
        (select code from archive_categories where id = c.category_id) as category_code
      where ${visible} offset 0) content on true
    where c.id = asked.id and (${gapless} or content.number is not null) offset 0) entry`;

/**
 * A book's entries in batches of JSON. Of a letter that the user may not see, a gapless
 * book gives the number and the day alone. Which letters it holds is settled at once; each batch is
 * then a query of its own, so that a slow reader holds no connection.
 */
export async function readBook(database, user, { holds, order, gapless = false }) {
  const [{ ids }] = await database.once(sql`
    select coalesce(string_agg(c.id::text, ',' order by ${order}), '') as ids
    from ${asUser(user)}, ${copiesWithLetters} where ${inBooks} and ${holds}`);
  const step = BATCH * (ID_LENGTH + 1);

  return (async function* batches() {
    for (let start = 0; start < ids.length; start += step) {
      const batch = ids.slice(start, start + step - 1).split(',');
      yield (await database.one(entriesWith(user, batch, gapless))).entries;
    }
  })();
}
