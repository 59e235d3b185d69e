import { invalid, Refusal, userSchema, parse } from '@warkat/rules';
import {
  jsonPage,
  pageLimit,
  readCursor,
  textFromCursor,
  textToCursor,
} from '../../database/paging.js';
import { allOf, sql, updateRow } from '../../database/sql.js';
import { issueActivationCode } from '../accounts/activation-codes.js';
import { endSessions } from '../accounts/sessions.js';
import { hasWords } from './browse.js';
import { administer } from './change.js';
import { writeLog } from './log.js';
import { createRecord, findRecord, updateRecord } from './records.js';

const isActive = (user, role) => Boolean(user?.active) && user.role === role;

async function keepAnAdmin({ db, user }, before, after) {
  if (isActive(before, 'admin') && !isActive(after, 'admin')) {
    const another = await db.one(
      sql`select from users where role = 'admin' and active and id <> ${before.id}`,
    );
    if (!another) throw new Refusal('last_admin');
  }
  if (before.id === user?.id && (after?.role !== before.role || after.unit_id !== before.unit_id)) {
    throw new Refusal('own_account');
  }
}

async function endWhatNoLongerHolds({ db, request }, before, after) {
  if (!after.active) await endSessions(db, before.id);
  // A code that went to a wrong address must not outlive the correction.
  if (request?.server.mailer && after.email !== before.email) {
    await db.all(
      updateRow('users', before.id, { activation_hash: null, activation_expires_at: null }),
    );
  }
}

function flagFor(before, after) {
  const ledHere = isActive(before, 'head') && before.unit_id === after.unit_id;
  if (isActive(after, 'head') && !ledHere) return 'new_head';
  if (!before) return 'invitation';
  return before.email === after.email ? null : 'email_changed';
}

export const USER = {
  kind: 'user',
  table: 'users',
  schema: userSchema,
  select: sql`
    select r.id, r.auth_subject, r.username, r.full_name, r.email, r.rank, r.post, r.role, r.active, r.language,
      r.unit_id, unit.name as unit_name, unit.code as unit_code,
      r.password_hash is not null as activated, r.activation_expires_at
    from users r left join units unit on unit.id = r.unit_id`,
  logged: [
    'username',
    'full_name',
    'email',
    'rank',
    'post',
    'role',
    'unit_code',
    'language',
    'active',
  ],
  unitOf: (user) => user.unit_id,
  flagFor,
  check: keepAnAdmin,
  settle: endWhatNoLongerHolds,
};

export function usersPage({ q, cursor }) {
  const [name, id] = cursor ? readCursor(cursor, /^([0-9a-f]+)\.([0-9a-f]{32})$/) : [];
  const wanted = allOf(
    hasWords(sql`concat_ws(' ', full_name, username, email, post, unit_name, unit_code)`, q),
    cursor && sql`(lower(full_name), id) > (${textFromCursor(name)}, ${id})`,
  );
  return jsonPage(
    sql`
      select *, ${textToCursor(sql`lower(full_name)`)} || '.' || replace(id::text, '-', '') as cursor
      from (${USER.select}) u where ${wanted} order by lower(full_name), id ${pageLimit}`,
  );
}

const logAbout = (change, user, action, flag) =>
  writeLog(change, { action, kind: 'user', target: user, units: [user.unit_id], flag });

async function withCode(change, user) {
  const code = await issueActivationCode(change.db, user, change.now);
  return { user: await findRecord(change.db, USER, user.id), code };
}

/** Makes a user. Gives `{ user, code }`, as inviteAgain does, for deliverInvitation. */
export const inviteUser = async (change, fields) =>
  withCode(change, await createRecord(change, USER, fields));

export async function inviteAgain(change, user) {
  if (user.id === change.user?.id) throw new Refusal('own_account');
  await logAbout(change, user, 'invited', 'invitation');
  return withCode(change, user);
}

export async function endUserSessions(change, user) {
  await Promise.all([endSessions(change.db, user.id), logAbout(change, user, 'sessions_ended')]);
  return user;
}

/** From the command line: makes an admin, or lets a locked-out one back in. Gives the code. */
export const appointAdmin = (database, fields, now) =>
  administer(database, { now }, async (change) => {
    const admin = parse(userSchema, { ...fields, role: 'admin' });
    const known = await change.db.one(
      sql`${USER.select} where lower(r.username) = lower(${admin.username})`,
    );
    if (!known) return (await inviteUser(change, admin)).code;
    if (known.role !== 'admin') throw invalid({ username: 'taken' });
    return (await inviteAgain(change, await updateRecord(change, USER, known, { active: true })))
      .code;
  });
