import { actingHeadSchema, invalid, parse, Refusal } from '@warkat/rules';
import { insertRow, sql } from '../../database/sql.js';
import { differences } from '../../differences.js';
import { idParam } from '../../http/params.js';
import { writeLog } from '../admin/log.js';

const namings = (user) => sql`
  select a.id, a.user_id, u.full_name, head.full_name as head_name, a.from_date, a.to_date
  from acting_heads a join users u on u.id = a.user_id join users head on head.id = a.head_id
  where a.unit_id = ${user.unit_id} and a.ended_at is null`;

export const listActingHeads = (db, user, today) =>
  db.all(sql`${namings(user)} and a.to_date >= ${today} order by a.from_date`);

const logNaming = (change, action, naming) =>
  writeLog(change, {
    action,
    kind: 'user',
    target: { id: naming.user_id, full_name: naming.full_name },
    changes: differences(['from_date', 'to_date'], null, naming),
    units: [change.user.unit_id],
  });

export async function nameActingHead(change) {
  const { db, user, today } = change;
  const input = parse(actingHeadSchema, change.body, { today });
  const colleague = await db.one(sql`
    select from users where id = ${input.user_id} and unit_id = ${user.unit_id} and active and role in ('clerk', 'staff')`);
  if (!colleague) throw invalid({ user_id: 'unknown' });

  const { id } = await db.one(
    sql`${insertRow('acting_heads', { ...input, unit_id: user.unit_id, head_id: user.id })} returning id`,
  );
  const naming = await db.one(sql`${namings(user)} and a.id = ${id}`);
  await logNaming(change, 'acting_named', naming);
  return naming;
}

export async function endActingHead(change) {
  const { db, user, request, now } = change;
  const naming = await db.one(sql`${namings(user)} and a.id = ${idParam(request)}`);
  if (!naming) throw new Refusal('not_found');
  await db.all(sql`update acting_heads set ended_at = ${now} where id = ${naming.id}`);
  await logNaming(change, 'acting_ended', naming);
  return naming;
}
