// One real server for a file of tests on headless phones. Each test gets a unit of its own.
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { sql } from '../../server/database/sql.js';
import { HeadlessPhone, until } from './headless-phone.js';
import { listen } from './network.js';
import { startServer } from './server.js';
import { staffOffice } from './staff.js';

/** Moves the clock of phone and server alike. Timers are left alone. */
export function turnClock(milliseconds) {
  const now = Date.now() + milliseconds;
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['Date'], now });
}

export function phoneOffice() {
  let units = 0;
  const office = {
    async newUnit() {
      const unit = await office.addUnit(`U${++units}`);
      const add = (role) => office.addUser(`${role}${units}`, role, unit);
      return {
        unit,
        clerk: await add('clerk'),
        head: await add('head'),
        staff: await add('staff'),
      };
    },

    /** A phone on which `person` has signed in, which has saved their lists and has fallen quiet. */
    async phoneOf(person, backend) {
      const phone = await new HeadlessPhone({ address: office.address, ...backend }).start();
      await phone.signIn(person);
      await phone.stocked();
      // A socket that is slow to connect brings a second catching up.
      await until(() => phone.socket.connected && !phone.callsUnderWay);
      return phone;
    },

    expireTokens: () =>
      office.database.all(sql`
        delete from access_tokens where session_id in (select id from sessions where device_name = 'Node')`),
    endSessions: () => office.database.all(sql`delete from sessions where device_name = 'Node'`),
  };

  beforeAll(async () => {
    const server = await startServer();
    Object.assign(office, await staffOffice(server), await listen(server.app));
  });
  afterEach(() => vi.useRealTimers());
  afterAll(() => office.stop());
  return office;
}
