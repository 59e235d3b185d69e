// A phone's storage and cipher in Node, for running the app without its screens.
import { createCipheriv, createDecipheriv, hash, randomBytes, randomUUID } from 'node:crypto';

const IV = 12;
const TAG = 16;

async function seal(key, bytes) {
  const iv = randomBytes(IV);
  const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
  return Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
}

async function open(key, bytes) {
  const cipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), bytes.subarray(0, IV));
  cipher.setAuthTag(bytes.subarray(-TAG));
  return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(IV, -TAG)), cipher.final()]));
}

const cipher = {
  newKey: async () => randomBytes(32).toString('base64'),
  seal,
  open,
  sealText: async (key, text) => (await seal(key, Buffer.from(text))).toString('base64'),
  openText: async (key, text) =>
    Buffer.from(await open(key, Buffer.from(text, 'base64'))).toString(),
  digest: async (content) => hash('sha256', content),
};

/** What outlives the app. Set `full` to refuse writes. `written` collects all that ever lay on it. */
export const makeDisk = () => ({
  values: new Map(),
  files: new Map(),
  keystore: new Map(),
  written: [],
  full: false,
});

/** The device for one run of the app. Each use of the disk first awaits `step()`. */
export function nodeDevice(disk = makeDisk(), step = () => {}) {
  const listeners = new Set();
  const stepwise = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...given) => {
          await step();
          return call(...given);
        },
      ]),
    );
  const writeTo = (place) => (name, content) => {
    if (disk.full) throw new Error('No space left on device');
    disk.written.push(name, content);
    place.set(name, content);
  };

  return {
    name: 'Node',
    randomId: randomUUID,
    cipher,
    keystore: stepwise({
      get: (name) => disk.keystore.get(name) ?? null,
      set: writeTo(disk.keystore),
      remove: (name) => disk.keystore.delete(name),
    }),
    storage: stepwise({
      getItem: (name) => disk.values.get(name) ?? null,
      setItem: writeTo(disk.values),
      removeItem: (name) => disk.values.delete(name),
      getAllKeys: () => [...disk.values.keys()].sort(),
      multiGet: (names) => names.map((name) => [name, disk.values.get(name) ?? null]),
      multiRemove: (names) => names.forEach((name) => disk.values.delete(name)),
    }),
    files: stepwise({
      write: writeTo(disk.files),
      read: (name) => disk.files.get(name) ?? Promise.reject(new Error('There is no such file.')),
      remove: (name) => disk.files.delete(name),
      list: () => [...disk.files].map(([name, bytes]) => ({ name, size: bytes.length })),
    }),
    lend: ({ bytes, name, mime }) => ({
      part: new File([bytes], name, { type: mime }),
      release() {},
    }),
    clearLent: async () => {},
    recoverPhoto: async () => disk.pendingPhoto ?? null,
    owner: { confirm: async () => false },
    onConnectionChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** For the test: the phone notices that its connection has gone or come. */
    announceConnection: (connected) => listeners.forEach((listener) => listener(connected)),
  };
}
