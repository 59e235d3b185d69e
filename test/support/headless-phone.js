// The app without its screens, on a phone whose power and line a test controls.
import axios from 'axios';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { draftValues, registerValues } from '../../src/features/Writing/startingValues.js';
import { api } from '../../src/services/api.js';
import { createServices } from '../../src/services/index.js';
import { openVault } from '../../src/services/Saved/vault.js';
import { contentOf, isDue, isSpent, uploadsOf } from '../../src/services/Unsent/entry.js';
import { makeDisk, nodeDevice } from './node-device.js';
import { PASSWORD } from './staff.js';

export const never = () => new Promise(() => {});
export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });
export const until = (holds) => vi.waitUntil(holds, { timeout: 30_000, interval: 10 });

/** What a line can do to a call. `pass()` takes the call to the server. */
export const LOST_REQUEST = () => Promise.reject(new Error('The line is down.'));
export const LOST_REPLY = (pass) => pass().then(LOST_REQUEST);

const overHttp = axios.getAdapter('http');

const A_PAPER_LETTER = {
  subject: 'Permohonan bantuan pengamanan',
  sender_external: 'Dinas Perhubungan',
  number: '551/2210',
  letter_date: '2024-01-02',
  received_date: '2024-01-03',
};

/** A form, worked as Compose and Register work it. */
function openForm(desk, entry) {
  const { id } = entry;
  const close = desk.hold(entry);
  let { values } = contentOf(entry);
  const save = (changes) => desk.save(id, (values = { ...values, ...changes }));
  return {
    id,
    close,
    save,
    values: () => values,
    type: (changes) => desk.type(id, (values = { ...values, ...changes })),
    attach: (file) => desk.addFile(id, file),
    /** Attaches the files, saves and leaves. Gives the outcome once the files have had their try. */
    async finish(changes, files = []) {
      for (const file of files) await desk.addFile(id, file);
      const outcome = await save(changes).finally(close);
      await outcome.uploads;
      return outcome;
    },
  };
}

export class HeadlessPhone {
  disk = makeDisk();
  /** `METHOD /path` of each call that the app has made. */
  calls = [];
  callsUnderWay = 0;
  connected = true;
  #traps = [];
  #run;

  /** `backend` may bring an `adapter` and an `openSocket` of its own. */
  constructor(backend) {
    this.backend = { allowHttp: true, adapter: overHttp, openSocket: io, ...backend };
    onTestFinished(() => this.kill());
  }

  get account() {
    return this.services.account;
  }
  get state() {
    return this.services.store.getState();
  }
  get unsent() {
    return this.state.unsent.entries.filter((entry) => !isSpent(entry));
  }

  /** The next `times` calls that match `pattern` meet `fault(pass, config)`. */
  trap(pattern, fault, times = 1) {
    const trap = { pattern, fault, times };
    this.#traps.push(trap);
    return () => (trap.times = 0);
  }

  /** Lets the next such call reach the server. Gives the function that lets its reply arrive. */
  holdReply(pattern) {
    return new Promise((reached) =>
      this.trap(pattern, async (pass) => {
        const reply = await pass();
        await new Promise(reached);
        return reply;
      }),
    );
  }

  /** A line that goes down takes the replies under way with it. */
  async #pass(config) {
    this.callsUnderWay += 1;
    const reply = await this.backend.adapter(config).finally(() => (this.callsUnderWay -= 1));
    return this.connected ? reply : LOST_REQUEST();
  }

  async #carry(config, step) {
    await step();
    const call = `${config.method.toUpperCase()} ${config.url.replace(this.backend.address, '')}`;
    this.calls.push(call);
    if (!this.connected) return LOST_REQUEST();
    const trap = this.#traps.find(({ pattern, times }) => times > 0 && pattern.test(call));
    const pass = () => this.#pass(config);
    if (trap) trap.times -= 1;
    try {
      return await (trap ? trap.fault(pass, config) : pass());
    } finally {
      await step();
    }
  }

  /** Starts the app, after killing it if it runs. `died` settles when this run is killed. */
  async start() {
    this.kill();
    const run = (this.#run = { stepsLeft: Infinity });
    this.died = new Promise((resolve) => (run.onDeath = resolve));
    const step = () => {
      if (run.stepsLeft-- === 0) this.kill();
      return run.dead && never();
    };
    const adapter = (config) => this.#carry(config, step);
    this.device = {
      ...nodeDevice(this.disk, step),
      async download({ url, headers, signal }) {
        const options = {
          headers,
          signal,
          adapter,
          responseType: 'arraybuffer',
          validateStatus: null,
        };
        const { status, data } = await axios.get(url, options);
        return { status, bytes: new Uint8Array(Buffer.from(data)) };
      },
    };
    const openSocket = (origin, options) =>
      (this.socket = this.backend.openSocket(origin, {
        ...options,
        auth: (give) => (this.connected ? options.auth(give) : this.#dropSocket()),
      }));
    this.services = createServices({
      device: this.device,
      backend: { ...this.backend, adapter, openSocket },
    });
    await this.services.start();
    this.device.announceConnection(this.connected);
    return this;
  }

  #dropSocket = () => this.socket?.io?.engine?.close();

  /** From now on this run reaches neither the disk nor the line. */
  kill() {
    const run = this.#run;
    if (!run || run.dead) return;
    Object.assign(run, { dead: true, stepsLeft: Infinity }).onDeath();
    this.account?.stop();
  }

  /** Kills the app after so many more uses of the disk or the line. */
  killAfter(steps) {
    this.#run.stepsLeft = steps;
  }

  async #setLine(connected) {
    this.connected = connected;
    if (!connected) this.#dropSocket();
    await until(() => {
      this.device.announceConnection(connected);
      return !this.account || this.state.session.online === connected;
    });
  }
  goOffline = () => this.#setLine(false);
  goOnline = () => this.#setLine(true);

  signIn = ({ username }, password = PASSWORD) =>
    this.services.enter('/auth/sign-in', { username, password });

  /** Asks for what a screen shows, and keeps it fresh as a screen that stays open would. */
  watch = (endpoint, asked) =>
    this.services.store.dispatch(api.endpoints[endpoint].initiate(asked));
  shown = (endpoint, asked) => api.endpoints[endpoint].select(asked)(this.state).data;
  act = (change) => this.watch('changeLetter', change).unwrap();

  #form(letter, values) {
    const { desk } = this.account;
    const start = { version: letter?.version, values };
    return openForm(desk, desk.entryFor(letter?.id ?? this.device.randomId(), start));
  }
  compose = (letter) => this.#form(letter, draftValues(letter));
  register = (letter) => this.#form(letter, registerValues(letter ?? A_PAPER_LETTER));
  reopen = ({ id }) => openForm(this.account.desk, this.account.desk.get(id));

  async keepFile(letter, attachment) {
    const { downloads, letters } = this.account;
    await downloads.keep(attachment, letter, await downloads.read(attachment, letter));
    // Keeping a file has its letter fetched again. This waits behind that.
    await letters.refresh([]);
  }

  get hasSentAll() {
    return !this.unsent.some((entry) => isDue(entry) || uploadsOf(entry).length);
  }
  synced = () => until(() => this.hasSentAll);

  /** Settles when the lists are saved. Archive is the last of them. */
  stocked = () =>
    until(async () => {
      const rows = await this.account.letters.readList({ box: 'archive' });
      return rows && (!rows.length || !(await this.account.letters.readLetter(rows[0].id)).partial);
    });

  /** The sections of the vault that hold anything. */
  sections() {
    const names = [...this.disk.values.keys(), ...this.disk.files.keys()];
    return [...new Set(names.flatMap((name) => name.split('.')[2] ?? []))].sort();
  }

  /** Every stored value as one text, as whoever had the phone's secret could read it. */
  async unsealed() {
    const values = [];
    for (const name of this.disk.values.keys()) {
      const [, accountId, section, ...rest] = name.split('.');
      if (!section) continue;
      const vault = await openVault(nodeDevice(this.disk), accountId);
      values.push(name, await vault.section(section).read(rest.join('.')));
    }
    return JSON.stringify(values);
  }
}
