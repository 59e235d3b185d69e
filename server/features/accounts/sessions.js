import { createHash, randomBytes } from 'node:crypto';
import { DAY, later, LIMITS, MINUTE, Refusal } from '@warkat/rules';
import { insertRow, sql } from '../../database/sql.js';

const ACCESS_LIFE = 15 * MINUTE;

export const digest = (secret) => createHash('sha256').update(secret).digest();
const newToken = () => randomBytes(32).toString('base64url');

/** Whether the naming `a` of an acting head covers a day. */
export const inForceOn = (day) =>
  sql`a.ended_at is null and ${day}::date between a.from_date and a.to_date`;

const actsOn = (day) =>
  sql`exists (select from acting_heads a where a.user_id = u.id and ${inForceOn(day)})`;

/** The user who holds an access token. It is read at each request, so changes hold at once. */
export const holderOf = (token, { now, today }) => sql`
  select u.id, u.role, u.unit_id, u.full_name, u.rank, u.post, u.language, t.session_id,
    ${actsOn(today)} as acting, u.paused_until > ${now} as paused
  from access_tokens t join sessions s on s.id = t.session_id join users u on u.id = s.user_id
  where t.hash = ${digest(token)} and t.expires_at > ${now} and u.active
  limit 1`;

export async function readProfile(db, userId, { today, timeZone, utcOffset }) {
  const user = await db.one(sql`
    select u.id, u.auth_subject, u.username, u.full_name, u.email, u.rank, u.post, u.role, u.active,
      u.language, u.unit_id, unit.name as unit_name, unit.code as unit_code, ${actsOn(today)} as acting
    from users u left join units unit on unit.id = u.unit_id where u.id = ${userId}`);
  return { ...user, time_zone: timeZone, utc_offset: utcOffset };
}

async function issueTokens(db, session, time, issuedFor = null) {
  const [access_token, refresh_token] = [newToken(), newToken()];
  const expires_at = new Date(Math.min(later(time.now, ACCESS_LIFE), session.expires_at));
  const [user] = await Promise.all([
    readProfile(db, session.user_id, time),
    db.all(
      insertRow('access_tokens', {
        hash: digest(access_token),
        session_id: session.id,
        expires_at,
      }),
    ),
    db.all(
      insertRow('refresh_tokens', {
        hash: digest(refresh_token),
        session_id: session.id,
        issued_for: issuedFor,
      }),
    ),
  ]);
  return { access_token, refresh_token, user };
}

export async function openSession(db, userId, deviceName, time) {
  const row = {
    user_id: userId,
    device_name: deviceName,
    created_at: time.now,
    refreshed_at: time.now,
    expires_at: later(time.now, LIMITS.sessionDays * DAY),
  };
  return issueTokens(db, await db.one(sql`${insertRow('sessions', row)} returning *`), time);
}

export async function refreshSession(database, token, time) {
  const hash = digest(token);
  const tokens = await database.transaction(async (db) => {
    const session = await db.one(sql`
      update sessions s set last_refresh_hash = r.hash, refreshed_at = ${time.now}
      from refresh_tokens r, users u
      where r.hash = ${hash} and s.id = r.session_id and u.id = s.user_id and u.active and s.expires_at > ${time.now}
        and (s.last_refresh_hash = r.hash or s.last_refresh_hash is not distinct from r.issued_for)
      returning s.*`);
    if (session) return issueTokens(db, session, time, hash);
    await db.all(
      sql`delete from sessions where id = (select session_id from refresh_tokens where hash = ${hash})`,
    );
  });
  if (!tokens) throw new Refusal('no_session');
  return tokens;
}

export const listSessions = (db, user, now) =>
  db.all(sql`
    select id, device_name, created_at, refreshed_at, id = ${user.session_id} as current
    from sessions where user_id = ${user.id} and expires_at > ${now}
    order by current desc, refreshed_at desc`);

export const endSession = (db, user, id) =>
  db.all(sql`delete from sessions where id = ${id} and user_id = ${user.id}`);

export const endSessions = (db, userId, { except = null } = {}) =>
  db.all(sql`delete from sessions where user_id = ${userId} and id is distinct from ${except}`);

export async function dropExpired(db, now) {
  await db.all(sql`delete from sessions where expires_at <= ${now}`);
  await db.all(sql`delete from access_tokens where expires_at <= ${now}`);
  await db.all(sql`delete from tallies where expires_at <= ${now}`);
}
