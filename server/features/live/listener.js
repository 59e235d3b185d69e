import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@warkat/rules';
import { CHANNEL } from './signals.js';

/** Hears signals until the returned function is called. `onGap` follows each lost connection. */
export async function listen(database, { onSignal, onGap }) {
  let client;
  let stopped = false;

  async function connect() {
    client = await database.connect();
    if (stopped) return client.end();
    client.on('notification', ({ payload }) => onSignal(payload));
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnect);
  }

  async function reconnect() {
    await sleep(SECOND / 4, undefined, { ref: false });
    if (!stopped) connect().then(onGap, reconnect);
  }

  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}
