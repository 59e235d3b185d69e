// What every change of a letter shares.
import {
  ACTIONS,
  checkAction,
  isConfidential,
  parse,
  Refusal,
  showsInThread,
  yearOf,
} from '@warkat/rules';
import { member } from './access.js';
import { newId } from './store.js';
import { outcomeOf, viewOf } from './view.js';
import { sees } from './visibility.js';

/** Every unit sees a change of the letter's fields or files; of the rest, what its timeline shows. */
function markRevisions(store, before, after) {
  const letter = after ?? before;
  const [was, is] = [before, after].map((each) => JSON.stringify([each?.version, each?.files]));
  const events = letter.events.slice(before?.events.length);
  const told = events.flatMap(({ knownIn }) => knownIn);
  const units = Object.keys(letter.holdings).filter((unit) => was !== is || told.includes(unit));

  const isOpen = [before, after].some((each) => each && !isConfidential(each));
  const revised =
    isOpen && (!after || events.some(showsInThread))
      ? store.letters.all((other) => other.thread_id === letter.thread_id)
      : [letter];
  for (const { holdings } of revised)
    for (const unit of units) if (holdings[unit]) holdings[unit].revision++;
}

/**
 * Runs `work`, which changes the letter `id` and gives the id of what it made. A refusal leaves the
 * letter and the counters as they were, and a repeated Idempotency-Key gives the same id again.
 */
export function atomically({ store, user, headers, name }, id, work) {
  const key = headers.get('idempotency-key');
  const earlier = key && store.retryKeys.get(user.id + key);
  if (earlier && earlier.name !== name) throw new Refusal('key_reused');
  if (earlier) return earlier.made;

  const [letter, counters] = structuredClone([store.letters.get(id), store.counters]);
  try {
    const made = work(store.letters.get(id));
    markRevisions(store, letter, store.letters.get(id));
    if (key) store.retryKeys.set(user.id + key, { name, made });
    return made;
  } catch (refusal) {
    if (letter) store.letters.set(id, letter);
    store.counters = counters;
    throw refusal;
  }
}

/**
 * The handler of one action. `act` gets the stored `letter`, the user's `view` of it and the `input`.
 * `action` is a name from ACTIONS, or picks one for the view; with none there is nothing to do.
 */
export const onLetter = (action, schema, act) =>
  member((call) => {
    const { user, body, today, params } = call;
    atomically(call, params.id, (letter) => {
      if (!sees(user, letter)) throw new Refusal('no_access');
      const view = viewOf(call, letter);
      const chosen = typeof action === 'string' ? action : action(view);
      if (!chosen) return;
      checkAction(chosen, user, view);
      const input = schema && parse(schema, body, { today });
      if ((input?.version ?? view.version) !== view.version)
        throw new Refusal('stale_version', { details: { version: view.version } });
      act({ ...call, letter, view, input, nextState: ACTIONS[chosen].to });
    });
    return outcomeOf(call, params.id);
  });

/** Adds an event to the timeline of a unit, by default the user's, and of one more that is `told`. */
export function record(
  { store, user, letter, now },
  kind,
  { unit_id = user.unit_id, told, ...more } = {},
) {
  letter.events.push({
    ...more,
    id: newId(),
    letter_id: letter.id,
    kind,
    at: now,
    actor_id: user.id,
    actor_name: user.full_name,
    unit_id,
    unit_name: store.units.get(unit_id).name,
    knownIn: [unit_id, told],
  });
}

export const revise = ({ letter, now }, fields) =>
  Object.assign(letter, fields, { version: letter.version + 1, updated_at: now });

export const topOfList = ({ store, today }) => ({
  listed_on: today,
  position: store.nextPosition(),
});

/** Takes an outgoing letter to its action's next state. */
export function move(change, fields) {
  const { letter, nextState } = change;
  revise(change, { ...fields, state: nextState });
  letter.holdings[letter.unit_id].outgoing = topOfList(change);
}

export function nextNumber({ store, today }, kind, unitId) {
  const counter = [kind, unitId, yearOf(today)].join();
  return (store.counters[counter] = (store.counters[counter] ?? 0) + 1);
}

/** Puts the letter, unread, at the top of a unit's Inbox. A unit receives a letter only once. */
export function deliver(change, unitId, received_date = change.today) {
  const holding = (change.letter.holdings[unitId] ??= { revision: 1 });
  holding.delivery ??= {
    id: newId(),
    received_at: change.now,
    received_date,
    agenda_number: nextNumber(change, 'agenda', unitId),
  };
  Object.assign(holding.delivery, topOfList(change), { read_at: null });
  Object.assign(holding, { archived_at: null, category_id: null });
}
