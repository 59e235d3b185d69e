import { randomInt } from 'node:crypto';
import { DAY, later, LIMITS } from '@warkat/rules';
import { updateRow } from '../../database/sql.js';
import { forgetFailures } from './guessing.js';
import { digest, endSessions } from './sessions.js';

// No 0, 1, I, L or O: a code is often read aloud or copied from paper.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const group = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const codeDigest = (code) => digest(code.toUpperCase().replace(/[^A-Z0-9]/g, ''));

/** Gives a user a new one-use code, and ends their password and sessions. */
export async function issueActivationCode(db, user, now) {
  const code = [group(), group(), group()].join('-');
  const invited = {
    password_hash: null,
    activation_hash: codeDigest(code),
    activation_expires_at: later(now, LIMITS.activationDays * DAY),
  };
  await Promise.all([
    db.all(updateRow('users', user.id, invited)),
    endSessions(db, user.id),
    forgetFailures(db, user.username),
  ]);
  return code;
}
