// Keeps what is on screen, and what is saved, in step with the server.
import { INBOX_FILTERS } from '@warkat/rules';
import { MINUTE } from '../../constants/phone';
import { quietly } from '../../utils/quietly';
import { api, TAGS } from '../api';

// One change often sends several signals; they are gathered for this long.
const GATHER_MS = 120;
const RESTOCK_EVERY = 10 * MINUTE;
const STOCK_LISTS = [
  ...INBOX_FILTERS.map((filter) => ({ box: 'inbox', filter })),
  { box: 'outbox' },
  { box: 'archive' },
];

export function keepFresh({ dispatch, client, shelf, letters, readsLetters }) {
  const staleTags = new Set();
  const staleLetters = new Set();
  let restockedAt = 0;
  let timer;

  function flush() {
    const ids = [...staleLetters];
    dispatch(api.util.invalidateTags([...staleTags, ...ids.map((id) => ({ type: 'Letter', id }))]));
    ids.forEach(letters.refresh);
    staleTags.clear();
    staleLetters.clear();
    timer = undefined;
  }

  function mark(tags) {
    tags.forEach((tag) => staleTags.add(tag));
    timer ??= setTimeout(flush, GATHER_MS);
  }

  /** Saves the lists that the user has not opened too, and what Compose needs to work offline. */
  async function restock() {
    await letters.recheck();
    shelf.put('units', await client.call({ url: '/units' }));
    for (const params of STOCK_LISTS)
      await letters.keepPage(params, null, await client.call({ url: '/letters', params }));
    return true;
  }

  return {
    letterChanged(id) {
      staleLetters.add(id);
      mark(['Lists']);
    },
    accountChanged: () => mark(TAGS),
    async catchUp() {
      mark(TAGS);
      if (!readsLetters() || Date.now() - restockedAt < RESTOCK_EVERY) return;
      restockedAt = Date.now();
      if (!(await quietly(restock()))) restockedAt = 0;
    },
    /** The next catchUp() saves everything anew. */
    forgetStock: () => (restockedAt = 0),
    stop: () => clearTimeout(timer),
  };
}
