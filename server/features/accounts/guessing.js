import { later, MINUTE, Refusal } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { digest } from './sessions.js';

const ACCOUNT_FAILURES = 5;
const PAUSE = 10 * MINUTE;
// High, since a whole office may sit behind one address.
const ADDRESS_FAILURES_A_MINUTE = 600;

// Lower-cased as the users' index does it. Hashed, since people type passwords into that field.
const accountKey = (username) => sql`encode(sha256(convert_to(lower(${username}), 'UTF8')), 'hex')`;

const addFailure = (key, now, expiresAt, limit) => sql`
  insert into tallies as t (key, count, expires_at) values (${key}, 1, ${expiresAt})
  on conflict (key) do update
    set count = case when t.expires_at > ${now} then t.count + 1 else 1 end, expires_at = excluded.expires_at
    where t.count < ${limit} or t.expires_at <= ${now}
  returning count`;

export const forgetFailures = (db, username) =>
  db.all(sql`delete from tallies where key = ${accountKey(username)}`);

/**
 * Runs `guess`, which tries a password or code and is truthy when it is right, and counts a wrong
 * one. The pause is judged again afterwards, so that of many guesses at once only five are answered.
 */
export async function limitGuessing(request, username, guess) {
  const { database, time } = request.server;
  const { now } = time();
  const account = accountKey(username);
  // Hashed, since a careless proxy passes on whatever a client calls its address.
  const address = digest(`${request.ip} guesses ${Math.floor(now / MINUTE)}`).toString('base64');

  async function refuseIfPaused() {
    const pause = await database.one(sql`
      select key = ${address} as by_address from tallies
      where expires_at > ${now} and (key = ${account} and count >= ${ACCOUNT_FAILURES}
        or key = ${address} and count >= ${ADDRESS_FAILURES_A_MINUTE})`);
    if (pause) throw new Refusal(pause.by_address ? 'too_many_calls' : 'too_many_attempts');
  }

  await refuseIfPaused();
  const right = await guess();
  if (right) {
    await refuseIfPaused();
    await forgetFailures(database, username);
    return right;
  }
  const counted = await database.one(addFailure(account, now, later(now, PAUSE), ACCOUNT_FAILURES));
  if (!counted) throw new Refusal('too_many_attempts');
  await database.one(addFailure(address, now, later(now, MINUTE), ADDRESS_FAILURES_A_MINUTE));
  return right;
}
