// What a change tells every server process. PostgreSQL delivers it only if the change commits.
import { sql } from '../../database/sql.js';

export const CHANNEL = 'warkat';
// A notification holds 8,000 bytes.
const UNITS_A_SIGNAL = 150;

const send = (db, signals) =>
  db.all(
    sql`select pg_notify(${CHANNEL}, signal) from unnest(${signals.map((signal) => JSON.stringify(signal))}::text[]) signal`,
  );

/**
 * Tells those in `units` who can see a letter that it has changed. People who have just lost sight
 * of it must hear too: `wasOpen` says that all members could see it, `users` names others who could
 * if they are still in `usersUnit`. With `listedIn`, a letter of the same thread, those of them who
 * see that letter hear of it instead.
 */
export function signalLetter(db, { units, ...about }) {
  const signals = [];
  for (let start = 0; start < units.length; start += UNITS_A_SIGNAL)
    signals.push({ kind: 'letter', ...about, units: units.slice(start, start + UNITS_A_SIGNAL) });
  return send(db, signals);
}

/** Tells `users`, and the heads of `units`, that their account or their unit's log has changed. */
export const signalAccounts = (db, { users, units }) =>
  send(db, [{ kind: 'account', users, units }]);
