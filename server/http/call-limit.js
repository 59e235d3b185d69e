import { later, MINUTE, SECOND } from '@warkat/rules';
import { sql } from '../database/sql.js';

/**
 * Holds each user to so many calls a minute over all server processes. A process adds its share to
 * the count in the database once a second, so that reading a list costs no write.
 */
export function limitCalls(app, callsPerMinute = 12_000) {
  let calls = new Map();
  app.decorate('countCall', (user) => calls.set(user.id, (calls.get(user.id) ?? 0) + 1));

  app.every(SECOND, async () => {
    if (!calls.size) return;
    const share = calls;
    calls = new Map();
    const { now } = app.time();
    const minuteEnds = later(now, MINUTE - (now % MINUTE));
    await app.database.all(sql`
      with counted as (
        insert into tallies (key, count, expires_at)
        select id || ${` calls ${minuteEnds.getTime()}`}, count, ${minuteEnds}
        from unnest(${[...share.keys()]}::text[], ${[...share.values()]}::int[]) as share (id, count)
        order by id
        on conflict (key) do update set count = tallies.count + excluded.count
        returning left(key, 36)::uuid as user_id, count)
      update users set paused_until = ${minuteEnds}
      from counted where id = user_id and count > ${callsPerMinute}`);
  });
}
