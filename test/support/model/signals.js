import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { signalLetter } from '../../../server/features/live/signals.js';
import { listen, liveSocket } from '../network.js';

/** Everyone's open app. */
export async function openApps({ server, people, admin }) {
  const { address } = await listen(server.app);
  const everyUnit = (await admin.onServer.all('/units')).map(({ id }) => id);
  const sockets = new Map();

  /** Connects those who have a session, in place of their earlier connection. */
  async function reconnect() {
    for (const person of people) {
      sockets.get(person)?.close();
      if (person.session.access_token)
        sockets.set(person, await liveSocket(address, person.onServer));
    }
  }

  /** A signal of the test's own, behind which no earlier one can still be on its way. */
  async function catchUp() {
    const marker = randomUUID();
    const members = people.filter(
      ({ active, unit_id, role }) => active && unit_id && role !== 'admin',
    );
    const isBehind = (person) =>
      !sockets.get(person).heard.some(([, about]) => about?.id === marker);
    await signalLetter(server.database, { id: marker, units: everyUnit, wasOpen: true, users: [] });
    await vi.waitUntil(() => !members.some(isBehind), { interval: 1, timeout: 30_000 });
    return marker;
  }

  /** `{ person, id }` for each signal of a letter since this was last asked. */
  async function heard() {
    const marker = await catchUp();
    return [...sockets].flatMap(([person, socket]) =>
      socket.heard
        .splice(0)
        .flatMap(([kind, { id } = {}]) =>
          kind === 'letter' && id !== marker ? { person, id } : [],
        ),
    );
  }

  return { reconnect, heard };
}
