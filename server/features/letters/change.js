import { ACTIONS, checkAction, parse, Refusal } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { idParam } from '../../http/params.js';
import { recordEvents } from './events.js';
import { recordOpening } from './openings.js';
import { claimRetryKey } from './retry-keys.js';
import { lockThread } from './threads.js';
import { loadLetter, loadReceipt } from './view.js';

export const letterId = (request) => idParam(request, 'no_access');

export const lockLetter = (db, id) =>
  db.all(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);

/**
 * Runs `work` in a transaction that has the letter `id` to itself, whether or not it exists yet.
 * `work` gets the letter as the user sees it (or null), and `retryOf` if the call has been made before.
 */
export function withLetter(request, { id, madeId = id, seen }, work) {
  const { user, server } = request;
  return server.database.transaction(async (db) => {
    const [retryOf, , letter] = await Promise.all([
      claimRetryKey(db, request, { madeId, now: server.time().now }),
      Promise.all([lockLetter(db, id), lockThread(db, id)]),
      loadLetter(db, user, id, { brief: true, seen }),
    ]);
    return work({ db, user, letter, retryOf, request, ...server.time() });
  });
}

/** Writes a change's events, and gives the letter as it now stands. */
export async function concludeChange(change, id, events = []) {
  const { db, user } = change;
  const [, letter] = await Promise.all([recordEvents(change, events), loadLetter(db, user, id)]);
  if (!letter) return loadReceipt(db, user, id);
  await recordOpening(db, change, letter);
  return letter;
}

/**
 * The route handler for one action on a letter: retry key, lock, visibility, role, state, input and
 * version are checked here. `act` does the rest, and returns what happened as events.
 * `action` is a name from ACTIONS, or picks one for the letter; with none there is nothing to do.
 */
export const changeLetter = (action, schema, act) => async (request) => {
  const id = letterId(request);
  return withLetter(request, { id }, async (change) => {
    const { user, letter, retryOf, today } = change;
    if (retryOf) return concludeChange(change, id);
    if (!letter) throw new Refusal('no_access');

    const name = typeof action === 'function' ? action(letter) : action;
    if (!name) return concludeChange(change, id);
    checkAction(name, user, letter);
    const input = schema ? parse(schema, request.body, { today }) : {};
    if ('version' in input && input.version !== letter.version) {
      throw new Refusal('stale_version', { details: { version: letter.version } });
    }
    return concludeChange(change, id, await act({ ...change, input, nextState: ACTIONS[name].to }));
  });
};
