// Thousands of invitations cannot be mailed while an admin waits. Those that are left stay in a
// queue, which holds no code: each gets a new one when its turn comes.
import pMap from 'p-map';
import { later, MINUTE, SECOND } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { codeDigest, issueActivationCode } from '../accounts/activation-codes.js';
import { deliverInvitation } from '../admin/mailer.js';

const MAILING_TIME = 3 * SECOND;
const FIRST_WAIT = MINUTE;
const RETRY_WAIT = 10 * MINUTE;

const dequeue = (db, userId) =>
  db.all(sql`delete from unsent_invitations where user_id = ${userId}`);

export const queueInvitations = ({ db, now }, invited) =>
  db.all(sql`
    insert into unsent_invitations (user_id, code_hash, due_at, expires_at)
    select id, activation_hash, ${later(now, FIRST_WAIT)}, activation_expires_at
    from users where id = any(${invited.map(({ user }) => user.id)})`);

/** Gives `send`, and `goesOn`, which turns false once a mail has failed or the time is up. */
function startRound(app) {
  const deadline = performance.now() + MAILING_TIME;
  let failed = false;
  return {
    goesOn: () => !failed && performance.now() < deadline,
    async send(invited) {
      const answer = await deliverInvitation(app, invited);
      if (answer.invitation === 'mailed') await dequeue(app.database, answer.id);
      failed ||= answer.invitation === 'mail_failed';
      return answer;
    },
  };
}

/** What the admin is told of each imported user's invitation. */
export function deliverInvitations(app, invited) {
  const { goesOn, send } = startRound(app);
  async function deliver(each) {
    const { username, full_name, email, invitation, activation_code, mail_fault } =
      !app.mailer || goesOn() ? await send(each) : { ...each.user, invitation: 'mail_queued' };
    return { username, full_name, email, invitation, activation_code, mail_fault };
  }
  return pMap(invited, deliver, { concurrency: 5 });
}

/** The next queued user, with a new `code` unless their invitation was meanwhile used, replaced or ended. */
const takeNext = (database, now) =>
  database.transaction(async (db) => {
    const user = await db.one(sql`
      select u.id, u.username, u.full_name, u.email, u.language,
        u.active and u.activation_hash = q.code_hash and q.expires_at > ${now} as waiting
      from unsent_invitations q join users u on u.id = q.user_id
      where q.due_at <= ${now} order by q.due_at limit 1 for no key update skip locked`);
    if (!user?.waiting) return user && { user };
    const code = await issueActivationCode(db, user, now);
    await db.all(sql`
      update unsent_invitations set code_hash = ${codeDigest(code)}, due_at = ${later(now, RETRY_WAIT)}
      where user_id = ${user.id}`);
    return { user, code };
  });

export async function mailQueuedInvitations(app) {
  const { goesOn, send } = startRound(app);
  while (goesOn()) {
    const next = await takeNext(app.database, app.time().now);
    if (!next) return;
    await (next.code ? send(next) : dequeue(app.database, next.user.id));
  }
}
