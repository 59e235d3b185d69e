// Creating, changing and removing a unit, a user or a category. A `type` describes one of the three:
//   kind, table, schema   its name in the log, its table and its rules
//   select                the query that shows one, from its table as `r`
//   logged                the fields whose changes the log keeps
//   unitOf, flagFor       (optional) whose heads read the entry, and whether it is flagged
//   check, settle         (optional) what comes before and after a change; `after` is null on removal
import { parse, parseChanges, Refusal } from '@warkat/rules';
import { insertRow, raw, sql, updateRow } from '../../database/sql.js';
import { differences } from '../../differences.js';
import { idParam } from '../../http/params.js';
import { writeLog } from './log.js';

const STILL_REFERRED_TO = '23503';

export async function findRecord(db, type, id) {
  const record = await db.one(sql`${type.select} where r.id = ${id}`);
  if (!record) throw new Refusal('not_found');
  return record;
}

/** The record that the request's path names. */
export const namedRecord = ({ db, request }, type) => findRecord(db, type, idParam(request));

async function logChange(change, type, action, before, after) {
  const changes = differences(type.logged, before, after);
  if (!Object.keys(changes).length) return;
  await writeLog(change, {
    action,
    kind: type.kind,
    target: after ?? before,
    changes,
    units: [before, after].map((record) => record && type.unitOf?.(record)),
    flag: after && type.flagFor?.(before, after),
  });
}

export async function createRecord(change, type, fields) {
  const { id } = await change.db.one(
    sql`${insertRow(type.table, parse(type.schema, fields))} returning id`,
  );
  const record = await findRecord(change.db, type, id);
  await logChange(change, type, 'created', null, record);
  return record;
}

export async function updateRecord(change, type, before, fields) {
  const columns = parseChanges(type.schema, before, fields);
  await type.check?.(change, before, columns);
  await change.db.all(updateRow(type.table, before.id, columns));
  await type.settle?.(change, before, columns);
  const after = await findRecord(change.db, type, before.id);
  await logChange(change, type, 'updated', before, after);
  return after;
}

/** Deletes a record or, if anything refers to it, deactivates it. */
export async function removeRecord(change, type, record) {
  const { db } = change;
  await type.check?.(change, record, null);
  await db.all(sql`savepoint removal`);
  try {
    await db.all(sql`delete from ${raw(type.table)} where id = ${record.id}`);
    await logChange(change, type, 'deleted', record, null);
    return { ...record, deleted: true };
  } catch (error) {
    if (error.code !== STILL_REFERRED_TO) throw error;
    await db.all(sql`rollback to removal`);
    return { ...(await updateRecord(change, type, record, { active: false })), deleted: false };
  }
}
