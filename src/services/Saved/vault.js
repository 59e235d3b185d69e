import { hexToBytes } from '@noble/hashes/utils';
import { fromByteArray } from 'base64-js';
import { quietly } from '../../utils/quietly';

/** The phone has one secret, in its keystore. Each account's key is derived from it. */
async function keyOf({ keystore, cipher }, accountId) {
  let secret = await keystore.get('secret');
  if (!secret) await keystore.set('secret', (secret = await cipher.newKey()));
  return fromByteArray(hexToBytes(await cipher.digest(`${secret} ${accountId}`)));
}

const outOfRoom = () => Promise.reject({ code: 'phone_full' });

/** Whether a stored name ends with its session. Unsent work and unreported openings do not. */
const isPassing = (name) => /^v1\.\w+\.(session|saved|downloads)\./.test(name);

async function wipe({ storage, files }, chosen) {
  const names = (await storage.getAllKeys()).filter(chosen);
  if (names.length) await storage.multiRemove(names);
  for (const { name } of await files.list()) if (chosen(name)) await files.remove(name);
}

/** Wipes what any account's session has saved, so it also finishes a wipe that was cut short. */
export const wipeSessions = (device) => wipe(device, isPassing);

function section(device, key, prefix, writing) {
  const { storage, files, cipher } = device;
  const isOurs = (name) => name.startsWith(prefix);
  const short = (name) => name.slice(prefix.length);
  // A stored value is a label that is readable without the key, a space, and the sealed JSON.
  const split = (stored) => stored.split(' ');

  return {
    async read(name) {
      const stored = await storage.getItem(prefix + name);
      return stored ? JSON.parse(await cipher.openText(key, split(stored)[1])) : undefined;
    },
    write: (name, value, label = '') =>
      writing(async () => {
        const stored = `${label} ${await cipher.sealText(key, JSON.stringify(value))}`;
        await storage.setItem(prefix + name, stored).catch(outOfRoom);
        return stored.length;
      }),
    remove: (name) => storage.removeItem(prefix + name),
    /** `{ name, label, size }` of each value. */
    async list() {
      const stored = await storage.multiGet((await storage.getAllKeys()).filter(isOurs));
      return stored
        .filter(([, text]) => text)
        .map(([name, text]) => ({ name: short(name), label: split(text)[0], size: text.length }));
    },

    readFile: async (name) => cipher.open(key, await files.read(prefix + name)),
    writeFile: (name, bytes) =>
      writing(async () =>
        files.write(prefix + name, await cipher.seal(key, bytes)).catch(outOfRoom),
      ),
    removeFile: (name) => files.remove(prefix + name),
    listFiles: async () =>
      (await files.list())
        .map(({ name }) => name)
        .filter(isOurs)
        .map(short),

    wipe: () => wipe(device, isOurs),
  };
}

/** One account's encrypted storage. */
export async function openVault(device, accountId) {
  const key = await keyOf(device, accountId);
  const underWay = new Set();
  let ended = false;

  function inSession(write) {
    if (ended) return Promise.reject({ code: 'no_session' });
    const written = write().finally(() => underWay.delete(written));
    underWay.add(written);
    return written;
  }

  return {
    /** A part of it, with values and files. */
    section(name) {
      const prefix = `v1.${accountId}.${name}.`;
      return section(device, key, prefix, isPassing(prefix) ? inSession : (write) => write());
    },
    /** Once this has settled, nothing that wipeSessions() takes can be written again. */
    endSession() {
      ended = true;
      return Promise.all([...underWay].map(quietly));
    },
  };
}
