import {
  activateSchema,
  invalid,
  parse,
  passwordChangeSchema,
  Refusal,
  signInSchema,
  unlockSchema,
} from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { codeDigest } from './activation-codes.js';
import { limitGuessing } from './guessing.js';
import { checkNewPassword, hashPassword, passwordMatches } from './passwords.js';
import { endSessions, openSession } from './sessions.js';

// Hashing is slow, so it happens outside the transaction. Each write then names the secret that
// was checked, and finds no row if an admin has ended that secret in the meantime.

const named = (username) => sql`select * from users where lower(username) = lower(${username})`;

export async function signIn(request) {
  const { database, time } = request.server;
  const { username, password, device_name } = parse(signInSchema, request.body);
  const user = await database.one(named(username));
  const right = await limitGuessing(request, username, () =>
    passwordMatches(password, user?.password_hash),
  );
  if (!right) throw new Refusal('wrong_credentials');

  return database.transaction(async (db) => {
    const current = await db.one(
      sql`select active from users where id = ${user.id} and password_hash = ${user.password_hash} for share`,
    );
    if (!current?.active) throw new Refusal(current ? 'account_disabled' : 'wrong_credentials');
    return openSession(db, user.id, device_name, time());
  });
}

export async function activate(request) {
  const { database, time } = request.server;
  const { username, code, password, device_name } = parse(activateSchema, request.body);
  const holdsCode = sql`activation_hash = ${codeDigest(code)} and activation_expires_at > ${time().now}`;
  const user = await limitGuessing(request, username, () =>
    database.one(sql`${named(username)} and ${holdsCode}`),
  );
  if (!user) throw new Refusal('wrong_activation');
  if (!user.active) throw new Refusal('account_disabled');
  await checkNewPassword(password, user);
  const passwordHash = await hashPassword(password);

  return database.transaction(async (db) => {
    const used = await db.one(sql`
      update users set password_hash = ${passwordHash}, activation_hash = null, activation_expires_at = null
      where id = ${user.id} and ${holdsCode} returning id`);
    if (!used) throw new Refusal('wrong_activation');
    return openSession(db, user.id, device_name, time());
  });
}

async function proveIdentity(request, field, password) {
  const user = await request.server.database.one(
    sql`select * from users where id = ${request.user.id}`,
  );
  const right = await limitGuessing(request, user.username, () =>
    passwordMatches(password, user.password_hash),
  );
  if (!right) throw invalid({ [field]: 'wrong_password' });
  return user;
}

/** For the app's lock. */
export async function confirmPassword(request) {
  await proveIdentity(request, 'password', parse(unlockSchema, request.body).password);
  return {};
}

export async function changePassword(request) {
  const { current_password, password } = parse(passwordChangeSchema, request.body);
  const user = await proveIdentity(request, 'current_password', current_password);
  await checkNewPassword(password, user);
  const passwordHash = await hashPassword(password);

  await request.server.database.transaction(async (db) => {
    const changed = await db.one(sql`
      update users set password_hash = ${passwordHash}
      where id = ${user.id} and password_hash = ${user.password_hash} returning id`);
    if (!changed) throw invalid({ current_password: 'wrong_password' });
    await endSessions(db, user.id, { except: request.user.session_id });
  });
  return {};
}
