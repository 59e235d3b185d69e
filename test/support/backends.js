// The two things that answer the app's calls, each as a staffed organization.
import { describe } from 'vitest';
import { createMemoryServer } from '../../dev/memory/index.js';
import { Person } from '../../dev/person.js';
import { A_WORKDAY, office } from './office.js';
import { PASSWORD, staffOffice } from './staff.js';

/** A clock that moves only when it is told to. */
export function stillClock(start) {
  let now = new Date(start);
  const clock = () => now;
  clock.set = (instant) => (now = new Date(instant));
  clock.advance = (milliseconds) => clock.set(now.getTime() + milliseconds);
  return clock;
}

/** The same organization as `office()` gives, on the in-memory stand-in. */
export function memoryOffice({ at = A_WORKDAY, clock = stillClock(at) } = {}) {
  const memory = createMemoryServer({ clock });
  const visitor = new Person(memory.send);
  const admit = ({ username, activation_code }) =>
    visitor.activate(username, activation_code, PASSWORD);
  const admin = { username: 'admin', full_name: 'Yusuf Hakim', email: 'admin@polda.example' };
  const accounts = {
    admit,
    firstAdmin: () => admit({ ...admin, activation_code: memory.createAdmin(admin) }),
    // A deactivated user gets a refusal, and so no token.
    renew: async ({ username }) =>
      (await visitor.attempt('POST', '/auth/sign-in', { username, password: PASSWORD })).body,
  };
  return staffOffice({ memory, clock, visitor }, { accounts });
}

/** Declares the same tests for the server and for the stand-in. `declare` gets that one's `office`. */
export const onBoth = (declare) =>
  describe.each([
    ['the server', office],
    ['the stand-in', memoryOffice],
  ])('%s', (_name, open) => declare(open));
