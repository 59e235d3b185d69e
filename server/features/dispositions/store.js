import { sql } from '../../database/sql.js';

/** Notes on the tasks held in these units whether the letter lies in their archive. */
export const shelveTasks = (db, letter, unitIds, archived) =>
  db.all(sql`
    update dispositions set archived = ${archived}
    where letter_id = ${letter.id} and coalesce(to_unit_id, from_unit_id) = any(${unitIds})`);

/** `recipients` are `{ to_user, to_unit_id, to_name }`. */
export const insertTasks = ({ db, user, letter, input, now }, recipients) =>
  db.all(sql`
    insert into dispositions (delivery_id, letter_id, from_unit_id, from_user, from_name,
      to_user, to_unit_id, to_name, instruction, due_date, created_at)
    select ${letter.delivery_id}, ${letter.id}, ${user.unit_id}, ${user.id},
      ${user.role === 'head' ? user.full_name : `${user.full_name} (Plh.)`},
      r.*, ${input.instruction}, ${input.due_date}, ${now}
    from json_to_recordset(${JSON.stringify(recipients)}) as r (to_user uuid, to_unit_id uuid, to_name text)`);

export const refreshProgress = (db, deliveryId) =>
  db.all(sql`
    update copies c set progress = (
      select case when bool_or(state = 'open') then 'open' when bool_or(state = 'done') then 'done' end
      from dispositions where delivery_id = c.id)
    where id = ${deliveryId}`);

/** Brings the letter back, unread, to the top of the Inbox of those of these units that have it. */
export async function bringBack({ db, letter, today }, unitIds) {
  const [copies] = await Promise.all([
    db.all(sql`
      update copies set read_at = null, position = default, listed_on = ${today}
      where letter_id = ${letter.id} and incoming and unit_id = any(${unitIds}) returning unit_id`),
    // A sender's own copy comes out too: no letter is in a unit's Inbox and Archive at once.
    db.all(sql`
      update copies set archived_at = null, category_id = null
      where letter_id = ${letter.id} and unit_id = any(${unitIds}) and archived_at is not null`),
    shelveTasks(db, letter, unitIds, false),
  ]);
  return copies.map((copy) => copy.unit_id);
}
