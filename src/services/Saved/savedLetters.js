// Fetches lists and letters, and keeps them readable with no connection.
import { isConfidential, LIMITS } from '@warkat/rules';
import { PATIENCE } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { asConfidential, LIST, listName, matches, withPage } from './rows';

const LETTER = 'letter.';

/** Ids that have just been ruled out. For as long as a call can take, an older answer may follow. */
function recentIds() {
  const times = new Map();
  return {
    add: (id) => times.set(id, Date.now()),
    has: (id) => Math.abs(Date.now() - times.get(id)) < PATIENCE,
    clear: () => times.clear(),
  };
}

export function openSavedLetters({ shelf, downloads, client }) {
  const fetching = inTurn();
  const [refused, concealed] = [recentIds(), recentIds()];
  // The lists that have been asked for since anything last changed.
  const current = new Set();
  const named = async (kind) =>
    [...(await shelf.index()).keys()].filter((name) => name.startsWith(kind));
  const allRows = async () =>
    (await Promise.all((await named(LIST)).map(shelf.read))).flatMap((rows) => rows ?? []);
  const scrub = async (kind, without) =>
    Promise.all((await named(kind)).map((name) => shelf.scrub(name, without)));
  const allowed = (rows) => rows.filter(({ id }) => !refused.has(id));

  async function keepLetter(letter) {
    const { id, revision } = letter;
    if (isConfidential(letter)) concealed.add(id);
    await Promise.all([
      concealed.has(id) || refused.has(id)
        ? shelf.drop(LETTER + id)
        : shelf.put(LETTER + id, letter, revision),
      downloads.follow(concealed.has(id) ? { ...letter, classification: 'confidential' } : letter),
    ]);
  }

  /** Removes every trace of letters that the server now refuses. */
  async function forget(ids) {
    if (!ids.length) return;
    ids.forEach(refused.add);
    const isOther = ({ id }) => !ids.includes(id);
    await Promise.all([
      ...ids.map((id) => shelf.drop(LETTER + id)),
      scrub(LIST, (rows) => rows.filter(isOther)),
      downloads.drop(({ letter }) => ids.includes(letter.id)),
    ]);
    // This opens every saved letter, so nothing waits for it.
    quietly(scrub(LETTER, (letter) => ({ ...letter, thread: letter.thread.filter(isOther) })));
  }

  /** Asks the server about letters, so many at a time, and keeps or drops them as it says. */
  async function inquire(ids, atOnce, request) {
    for (let start = 0; start < ids.length; start += atOnce) {
      const asked = { ...request(ids.slice(start, start + atOnce)), holds: 'refused_ids' };
      const { items = [], confidential_ids, refused_ids } = await client.call(asked);
      const confidential = confidential_ids.map((id) => ({ id, classification: 'confidential' }));
      await Promise.all([...[...items, ...confidential].map(keepLetter), forget(refused_ids)]);
      if (confidential.length) await scrub(LIST, (rows) => asConfidential(rows, confidential_ids));
    }
  }
  const fetchLetters = (all) =>
    inquire(all, LIMITS.pageSize, (ids) => ({
      url: '/letters/batch',
      params: { ids: ids.join() },
    }));
  const recheck = (all) =>
    inquire(all, LIMITS.recheck, (ids) => ({
      method: 'POST',
      url: '/letters/recheck',
      data: { ids },
    }));

  async function fetchChanged(rows) {
    const index = await shelf.index();
    const isStale = ({ id, revision }) => !(index.get(LETTER + id)?.revision >= revision);
    await fetchLetters(
      rows.filter((row) => !isConfidential(row) && isStale(row)).map(({ id }) => id),
    );
  }

  /** Keeps a page of the list `name`, and those of its letters that have changed. */
  async function keepPage(name, cursor, page) {
    const items = allowed(page.items);
    let kept;
    await Promise.all([
      ...items.filter(isConfidential).map(keepLetter),
      name &&
        shelf.change(name, (rows = []) => (kept = withPage(rows, { ...page, items }, cursor))),
    ]);
    if (kept) await fetching(() => fetchChanged(items));
  }

  /** Gives two promises: of the `page`, and that it is `kept`. */
  function askForPage(query, cursor) {
    const name = !query.q && listName(query);
    if (!cursor) current.add(name);
    const page = client.call({ url: '/letters', params: { ...query, cursor }, holds: 'items' });
    const kept = page.then((answer) => keepPage(name, cursor, answer));
    kept.catch(() => current.delete(name));
    return { page, kept };
  }

  return {
    forget,
    keepLetter,
    recheck,
    count: async () => (await named(LETTER)).length,
    fetchPage: (query, cursor) => askForPage(query, cursor).page,
    /** After a live signal about them. */
    refresh: (ids) => fetching(() => fetchLetters(ids)),
    listsChanged: () => current.clear(),
    /** Saves the first page of a list, unless a screen has fetched it since anything changed. */
    stock: async (query) => current.has(listName(query)) || askForPage(query).kept,

    async fetchLetter(id) {
      try {
        const letter = await client.call({ url: `/letters/${id}`, holds: 'id' });
        quietly(keepLetter(letter));
        return letter;
      } catch (failure) {
        if (failure.code === 'no_access') await quietly(forget([id]));
        throw failure;
      }
    },

    /** The saved rows of a list. A search is answered from them, and is itself never stored. */
    async readList(query) {
      const name = listName(query);
      const rows = name ? await shelf.read(name) : undefined;
      return query.q ? rows?.filter((row) => matches(row, query.q)) : rows;
    },

    /** The whole letter or else, marked `partial`, its newest list row and its downloaded files. */
    async readLetter(id) {
      const whole = await shelf.read(LETTER + id);
      if (whole) return whole;
      const files = downloads.all().filter(({ letter }) => letter.id === id);
      const rows = (await allRows()).filter((candidate) => candidate.id === id);
      const [row] = rows.sort((a, b) => b.revision - a.revision);
      const lists = { recipients: [], dispositions: [], events: [], thread: [], actions: [] };
      const attachments = files.map(({ attachment }) => attachment);
      const { classification } = files[0]?.letter ?? row ?? {};
      return row && { ...row, ...lists, classification, attachments, partial: true };
    },

    /** Asks the server about everything that the phone holds, after a time without signals. */
    async recheckAll() {
      const letters = (await named(LETTER)).map((name) => name.slice(LETTER.length));
      const others = [...(await allRows()), ...downloads.all().map(({ letter }) => letter)];
      await recheck([...new Set([...letters, ...others.map(({ id }) => id)])]);
    },

    wipe() {
      [refused, concealed, current].forEach((known) => known.clear());
      return Promise.all([shelf.wipe(), downloads.wipe()]);
    },
  };
}
