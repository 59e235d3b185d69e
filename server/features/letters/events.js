import { isConfidential } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { signalLetter } from '../live/signals.js';

/**
 * Writes what happened to a letter, and tells the units that may know of it.
 * An event has a `kind`, and may have `note`, `changes`, `unit_id` (else the user's) and `shared_with`.
 * It may also name `affects`, other units whose view it changes, and `concerns`, a user who loses
 * sight of the letter by it. One with no `kind` only tells, and stays off the timeline.
 */
export function recordEvents({ db, user, now, letter }, happened) {
  const events = [happened].flat().map((event) => ({ unit_id: user.unit_id, ...event }));
  if (!events.length) return undefined;
  const units = [
    ...new Set(
      events.flatMap((event) =>
        [event.unit_id, event.shared_with ?? [], event.affects ?? []].flat(),
      ),
    ),
  ];

  return Promise.all([
    db.all(sql`
      with touched as (
        update copies set revision = revision + 1 where letter_id = ${letter.id} and unit_id = any(${units}))
      insert into letter_events (letter_id, unit_id, shared_with, actor_id, actor_name, unit_name, kind, note, changes, at)
      select ${letter.id}, e.unit_id, e.shared_with, ${user.id}, ${user.full_name},
        (select name from units where id = e.unit_id), e.kind, e.note, e.changes, ${now}
      from json_to_recordset(${JSON.stringify(events.filter(({ kind }) => kind))})
        as e (unit_id uuid, shared_with uuid, kind text, note text, changes jsonb)`),
    announce(
      { db, user, letter },
      units,
      events.flatMap((event) => event.concerns ?? []),
    ),
  ]);
}

/** `letter` is the letter as it was before the change. */
export const announce = ({ db, user, letter }, units, concerned = []) =>
  signalLetter(db, {
    id: letter.id,
    units,
    wasOpen: !isConfidential(letter),
    users: letter.number ? concerned : [letter.created_by],
    usersUnit: user.unit_id,
  });
