// Keeps what is on screen, and what is saved, in step with the server.
import { INBOX_FILTERS, MINUTE } from '@warkat/rules';
import { api, TAGS } from '../api';

// A change's answer and its signals come close together; they are gathered for this long.
const GATHER_MS = 120;
const RESTOCK_EVERY = 10 * MINUTE;
const STOCK_LISTS = [
  ...INBOX_FILTERS.map((filter) => ({ box: 'inbox', filter })),
  { box: 'outbox' },
  { box: 'archive' },
];

/** `onFailure` hears when a call that no screen waits for has failed, and owes a catchUp(). */
export function keepFresh({ store, client, shelf, letters, readsLetters, onFailure }) {
  const staleTags = new Set();
  const staleLetters = new Set();
  let restockedAt = 0;
  let stopped = false;
  let gathering, stocking;

  /** Saves the lists that the user has not opened too, and what Compose needs to work offline. */
  async function restock() {
    restockedAt = Date.now();
    try {
      shelf.put('units', await client.call({ url: '/units', holds: 'items' }));
      for (const query of STOCK_LISTS) await letters.stock(query);
    } catch {
      restockedAt = 0;
      onFailure();
    }
  }

  function flush() {
    const ids = [...staleLetters];
    const tags = [...staleTags, ...ids.map((id) => ({ type: 'Letter', id }))];
    staleTags.clear();
    staleLetters.clear();
    gathering = undefined;
    letters.listsChanged();
    store.dispatch(api.util.invalidateTags(tags));
    if (!readsLetters()) return;

    // A letter on screen is fetched by its screen.
    const shown = api.util.selectCachedArgsForQuery(store.getState(), 'letter');
    letters.recheck(ids.filter((id) => shown.includes(id))).catch(onFailure);
    letters.refresh(ids.filter((id) => !shown.includes(id))).catch(onFailure);

    clearTimeout(stocking);
    stocking = setTimeout(restock, Math.max(0, RESTOCK_EVERY - Math.abs(Date.now() - restockedAt)));
  }

  function mark(tags) {
    tags.forEach((tag) => staleTags.add(tag));
    if (!stopped) gathering ??= setTimeout(flush, GATHER_MS);
  }

  return {
    letterChanged(id) {
      staleLetters.add(id);
      mark(['Lists']);
    },
    listsChanged: () => mark(['Lists']),
    async catchUp() {
      mark(TAGS);
      if (readsLetters()) await letters.recheckAll();
    },
    /** After a wipe. */
    restockSoon() {
      restockedAt = 0;
      mark([]);
    },
    stop() {
      stopped = true;
      [gathering, stocking].forEach((timer) => clearTimeout(timer));
    },
  };
}
