import { DAY, invalid, isId, later, LIMITS, Refusal } from '@warkat/rules';
import { sql } from '../../database/sql.js';

const KEPT = 90 * DAY;

/**
 * Claims the request's Idempotency-Key for this transaction. If it has already taken effect, gives
 * the id of what it made. A twin that arrives at the same time waits here for the first to end.
 */
export async function claimRetryKey(db, request, { madeId, now }) {
  const key = request.headers['idempotency-key'];
  if (!key) return undefined;
  if (key.length > LIMITS.retryKey)
    throw invalid({ 'Idempotency-Key': `too_long:${LIMITS.retryKey}` });

  const call = [
    request.method,
    request.routeOptions.url,
    ...Object.values(request.params).filter(isId),
  ].join(' ');
  const claimed = await db.one(sql`
    insert into retry_keys (user_id, key, call, made_id, at)
    values (${request.user.id}, ${key}, ${call}, ${madeId}, ${now}) on conflict do nothing returning key`);
  if (claimed) return undefined;

  const earlier = await db.one(
    sql`select call, made_id from retry_keys where user_id = ${request.user.id} and key = ${key}`,
  );
  if (earlier.call !== call) throw new Refusal('key_reused');
  return earlier.made_id;
}

export const dropOldRetryKeys = (db, now) =>
  db.all(sql`delete from retry_keys where at < ${later(now, -KEPT)}`);
