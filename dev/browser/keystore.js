// It refuses what a phone's keystore would, so that such a fault shows in a browser too.
const LONGEST_VALUE = 2048;

function slot(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('A keystore key takes letters, digits and ".-_".');
  return `keystore:${key}`;
}

export const keystore = {
  get: async (key) => localStorage.getItem(slot(key)),
  async set(key, value) {
    if (typeof value !== 'string' || value.length > LONGEST_VALUE) {
      throw new Error('A keystore value is a string of 2 KB at most.');
    }
    localStorage.setItem(slot(key), value);
  },
  remove: async (key) => localStorage.removeItem(slot(key)),
};
