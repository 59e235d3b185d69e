// A thread is a letter and all the replies that follow from it. Each of them lists the others.
import { isConfidential, Refusal } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { asUser, ownCopy } from './visibility.js';

/** The other letters in the thread of `l`. */
export const restOfThread = sql`
  select * from letters where id = l.thread_id
  union all select * from letters where thread_id = coalesce(l.thread_id, l.id) and id <> l.id`;

/** Changes in one thread write to each other's copies, and would deadlock unless they took turns. */
export const lockThread = (db, letterId) =>
  db.all(sql`
    select pg_advisory_xact_lock(hashtextextended(coalesce(thread_id, id)::text, 1))
    from letters where id = ${letterId}`);

/** The columns that make a new letter a reply. */
export async function linkToThread({ db, user }, replyToId) {
  if (!replyToId) return {};
  const [, link] = await Promise.all([
    lockThread(db, replyToId),
    db.one(sql`
      select l.id as reply_to_id, coalesce(l.thread_id, l.id) as thread_id
      from ${asUser(user)}, lateral (${ownCopy(replyToId)}) c join letters l on l.id = c.letter_id
      where l.state = 'sent'`),
  ]);
  if (!link) throw new Refusal('no_access');
  return link;
}

/**
 * Gives the ids of the thread's other letters that `units` hold, and raises their revisions there.
 * A whole unit shares a revision, so a letter that was and is confidential raises none.
 */
export async function reviseThread({ db, letter }, units) {
  const others = await db.all(sql`
    with held as (
      select c.id, c.letter_id, l.classification <> 'confidential' as is_open
      from letters l, lateral (${restOfThread}) t,
        lateral (select * from copies where letter_id = t.id and unit_id = any(${units}) offset 0) c
      where l.id = ${letter.id}),
    raised as (
      update copies set revision = revision + 1
      where id = any(array(select id from held where is_open or ${!isConfidential(letter)})))
    select distinct letter_id from held`);
  return others.map((other) => other.letter_id);
}
