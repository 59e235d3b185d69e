const STORE = 'files';

const database = new Promise((resolve, reject) => {
  const opening = indexedDB.open('warkat');
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE, { keyPath: 'name' });
  opening.onsuccess = () => resolve(opening.result);
  opening.onerror = () => reject(opening.error);
});

async function transact(mode, ask) {
  const transaction = (await database).transaction(STORE, mode);
  const request = ask(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export const files = {
  async write(name, bytes) {
    if (name.includes('/')) throw new Error("The phone's folder is flat.");
    await transact('readwrite', (store) => store.put({ name, bytes }));
  },
  async read(name) {
    const file = await transact('readonly', (store) => store.get(name));
    if (!file) throw new Error('There is no such file.');
    return file.bytes;
  },
  remove: (name) => transact('readwrite', (store) => store.delete(name)),
  async list() {
    const all = await transact('readonly', (store) => store.getAll());
    return all.map(({ name, bytes }) => ({ name, size: bytes.length }));
  },
};
