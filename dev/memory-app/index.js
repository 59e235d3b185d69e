// The entry for a browser with no server: the in-memory stand-in answers, and forgets at a reload.
import { registerRootComponent } from 'expo';
import App from '../../App';
import { browserDevice } from '../browser';
import { createMemoryServer } from '../memory';
import { Person } from '../person';
import { fillSample, turnableClock } from '../sample/fill';

const clock = turnableClock();
const server = createMemoryServer({ clock });
// For the browser's console: standIn.slowDown(25000), standIn.failNext(500), standIn.endSessions().
globalThis.standIn = server;

const silentSocket = { connected: true, on() {}, disconnect() {} };
const device = { ...browserDevice, download: server.download };
const backend = {
  address: 'https://memory.invalid',
  adapter: server.adapter,
  openSocket: () => silentSocket,
};

fillSample({ visitor: new Person(server.send), clock, appointAdmin: server.createAdmin }).then(() =>
  registerRootComponent(() => <App device={device} backend={backend} />),
);
