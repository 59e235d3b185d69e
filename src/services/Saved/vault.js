import { hexToBytes } from '@noble/hashes/utils';
import { fromByteArray } from 'base64-js';

/** The phone has one secret, in its keystore. Each account's key is derived from it. */
async function keyOf({ keystore, cipher }, accountId) {
  let secret = await keystore.get('secret');
  if (!secret) await keystore.set('secret', (secret = await cipher.newKey()));
  return fromByteArray(hexToBytes(await cipher.digest(`${secret} ${accountId}`)));
}

const outOfRoom = () => Promise.reject({ code: 'phone_full' });

function section({ storage, files, cipher }, key, prefix) {
  const ours = (names) => names.filter((name) => name.startsWith(prefix));
  const short = (name) => name.slice(prefix.length);
  const fileNames = async () => ours((await files.list()).map(({ name }) => name));
  // A stored value is a label that is readable without the key, a space, and the sealed JSON.
  const split = (stored) => stored.split(' ');

  return {
    async read(name) {
      const stored = await storage.getItem(prefix + name);
      return stored ? JSON.parse(await cipher.openText(key, split(stored)[1])) : undefined;
    },
    async write(name, value, label = '') {
      const stored = `${label} ${await cipher.sealText(key, JSON.stringify(value))}`;
      await storage.setItem(prefix + name, stored).catch(outOfRoom);
      return stored.length;
    },
    remove: (name) => storage.removeItem(prefix + name),
    /** `{ name, label, size }` of each value. */
    async list() {
      const stored = await storage.multiGet(ours(await storage.getAllKeys()));
      return stored
        .filter(([, text]) => text)
        .map(([name, text]) => ({ name: short(name), label: split(text)[0], size: text.length }));
    },

    readFile: async (name) => cipher.open(key, await files.read(prefix + name)),
    writeFile: async (name, bytes) =>
      files.write(prefix + name, await cipher.seal(key, bytes)).catch(outOfRoom),
    removeFile: (name) => files.remove(prefix + name),
    listFiles: async () => (await fileNames()).map(short),

    async wipe() {
      const names = ours(await storage.getAllKeys());
      if (names.length) await storage.multiRemove(names);
      for (const name of await fileNames()) await files.remove(name);
    },
  };
}

/** One account's encrypted storage. `vault(name)` is a section of it, with values and files. */
export async function openVault(device, accountId) {
  const key = await keyOf(device, accountId);
  return (name) => section(device, key, `v1.${accountId}.${name}.`);
}
