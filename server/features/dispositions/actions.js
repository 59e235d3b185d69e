import { checkDispositionAction, disposeSchema, taskSchema } from '@warkat/rules';
import { findAll } from '../../database/references.js';
import { sql, updateRow } from '../../database/sql.js';
import { changeLetter } from '../letters/change.js';
import { deliver } from '../letters/store.js';
import { bringBack, insertTasks, refreshProgress } from './store.js';

export const disposeLetter = changeLetter('dispose', disposeSchema, async (change) => {
  const { db, user, letter, input } = change;
  const colleagues = sql`
    select id, id as to_user, full_name as to_name from users where unit_id = ${user.unit_id} and active and role <> 'admin'`;
  const otherUnits = sql`select id, id as to_unit_id, name as to_name from units where id <> ${user.unit_id} and active`;
  const recipients = await Promise.all([
    findAll(db, 'to_user_ids', input.to_user_ids, colleagues),
    findAll(db, 'to_unit_ids', input.to_unit_ids, otherUnits),
  ]);
  await Promise.all([
    insertTasks(change, recipients.flat()),
    refreshProgress(db, letter.delivery_id),
  ]);

  if (input.to_unit_ids.length) {
    const holders = await bringBack(change, input.to_unit_ids);
    await deliver(
      change,
      input.to_unit_ids.filter((unit) => !holders.includes(unit)),
    );
  }
  return [
    { kind: 'disposed', note: input.instruction },
    ...input.to_unit_ids.map((unit_id) => ({ kind: 'received', unit_id })),
  ];
});

/** Closes one disposition. When it ran between two units, both learn of it. */
const closeTask = (action, kind, columns) =>
  changeLetter(action, taskSchema, async ({ db, user, letter, input, now }) => {
    const task = letter.dispositions.find(({ id }) => id === input.disposition_id);
    checkDispositionAction(action, user, letter, task);
    await Promise.all([
      db.all(updateRow('dispositions', task.id, { state: kind, ...columns?.(input, now) })),
      refreshProgress(db, task.delivery_id),
    ]);
    const otherUnit = task.from_unit_id === user.unit_id ? task.to_unit_id : task.from_unit_id;
    return { kind, note: input.note, shared_with: otherUnit, concerns: task.to_user };
  });

export const finishTask = closeTask('done', 'done', ({ note = null }, now) => ({
  done_at: now,
  report: note,
}));
export const withdrawTask = closeTask('withdraw', 'withdrawn');
