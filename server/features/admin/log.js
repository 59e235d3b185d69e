import { jsonPage, numberCursor, pageLimit } from '../../database/paging.js';
import { allOf, insertRow, sql } from '../../database/sql.js';
import { signalAccounts } from '../live/signals.js';

/** Writes one entry of the admin log. The heads of `units` read it, and are shown its `flag`. */
export function writeLog(
  { db, user, now },
  { action, kind, target, changes = {}, units = [], flag = null },
) {
  const unitIds = [...new Set(units.filter(Boolean))];
  const entry = insertRow('admin_log', {
    at: now,
    actor_id: user?.id ?? null,
    actor_name: user?.full_name ?? null,
    action,
    target_kind: kind,
    target_id: target?.id ?? null,
    target_name: target?.full_name ?? target?.name ?? null,
    changes,
    unit_ids: unitIds,
    flag,
  });
  return Promise.all([
    db.all(sql`
      with entry as (${entry} returning id, flag, unit_ids)
      insert into unseen_flags (user_id, unit_id, entry_id)
      select head.id, head.unit_id, entry.id from entry join users head on head.unit_id = any(entry.unit_ids)
      where entry.flag is not null and head.role = 'head'`),
    signalAccounts(db, { users: kind === 'user' && target ? [target.id] : [], units: unitIds }),
  ]);
}

/** A page of the whole log, or of the part about the unit of `me`, as JSON. */
export const logPage = ({ cursor }, { ownUnit } = {}) =>
  jsonPage(sql`
    select id, at, actor_name, action, target_kind, target_id, target_name, changes, flag, id::text as cursor,
      me.role = 'head' and exists (
        select from unseen_flags where user_id = me.id and unit_id = me.unit_id and entry_id = admin_log.id) as unseen
    from admin_log
    where ${allOf(ownUnit && sql`unit_ids @> array[me.unit_id]`, cursor && sql`id < ${numberCursor(cursor)}`)}
    order by id desc ${pageLimit}`);

export const markLogSeen = (db, head, upTo) =>
  db.all(
    sql`delete from unseen_flags where user_id = ${head.id} and unit_id = ${head.unit_id} and entry_id <= ${upTo}`,
  );
