import { isConfidential, showsInThread } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { signalLetter } from '../live/signals.js';
import { reviseThread } from './threads.js';

/** `letter` is the letter as it was before the change. */
const signalOf = ({ user, letter }, units, concerned = []) => ({
  id: letter.id,
  units,
  wasOpen: !isConfidential(letter),
  users: letter.number ? concerned : [letter.created_by],
  usersUnit: user.unit_id,
});

const namedIn = (events, ...fields) => [
  ...new Set(fields.flatMap((field) => events.flatMap((event) => event[field] ?? []))),
];
const unitsIn = (events) => namedIn(events, 'unit_id', 'shared_with', 'affects');

async function tellThread(change, signal) {
  const others = await reviseThread(change, signal.units);
  await Promise.all(others.map((listedIn) => signalLetter(change.db, { ...signal, listedIn })));
}

/**
 * Writes what happened to a letter, and tells the units that may know of it.
 * An event has a `kind`, and may have `note`, `changes`, `unit_id` (else the user's) and `shared_with`.
 * It may also name `affects`, other units whose view it changes, and `concerns`, a user who loses
 * sight of the letter by it. One with no `kind` only tells, and stays off the timeline. One with
 * `newCopy` raises no revision, since no phone can hold an earlier one.
 */
export async function recordEvents(change, happened) {
  const { db, user, now, letter } = change;
  const events = [happened].flat().map((event) => ({ unit_id: user.unit_id, ...event }));
  if (!events.length) return;
  const signal = signalOf(change, unitsIn(events), namedIn(events, 'concerns'));
  const revised = unitsIn(events.filter(({ newCopy }) => !newCopy));

  await Promise.all([
    db.all(sql`
      with touched as (
        update copies set revision = revision + 1 where letter_id = ${letter.id} and unit_id = any(${revised}))
      insert into letter_events (letter_id, unit_id, shared_with, actor_id, actor_name, unit_name, kind, note, changes, at)
      select ${letter.id}, e.unit_id, e.shared_with, ${user.id}, ${user.full_name},
        (select name from units where id = e.unit_id), e.kind, e.note, e.changes, ${now}
      from json_to_recordset(${JSON.stringify(events.filter(({ kind }) => kind))})
        as e (unit_id uuid, shared_with uuid, kind text, note text, changes jsonb)`),
    signalLetter(db, signal),
    events.some(showsInThread) && tellThread(change, signal),
  ]);
}

/** Tells the user's unit of a letter, and writes no event. */
export function tellOwnUnit(change) {
  const signal = signalOf(change, [change.user.unit_id]);
  return Promise.all([signalLetter(change.db, signal), tellThread(change, signal)]);
}
