// The lists, and the letters in them, that stay readable with no connection.
import { isConfidential, LIMITS } from '@warkat/rules';
import { SAVED_ROWS_A_LIST } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { matchesSearch } from '../../utils/words';

const [LIST, LETTER] = ['list.', 'letter.'];

/** Archive's filters have too many combinations to keep. */
function listName({ box, filter = 'all', state = 'all', q: _search, ...others }) {
  return Object.values(others).some(Boolean) ? null : `${LIST}${box}.${filter}.${state}`;
}

const SEARCHED = [
  'number',
  'agenda_number',
  'subject',
  'sender_unit_name',
  'sender_external',
  'external_addressee',
  'first_recipient_name',
];
const matches = (row, search) =>
  matchesSearch(
    SEARCHED.map((field) => row[field]),
    search,
  );

/** The saved rows with one fresh page laid over its part of them. */
function withPage(rows, { items, next_cursor }, cursor) {
  const start = cursor ? rows.findIndex((row) => row.cursor === cursor) + 1 : 0;
  if (cursor && (!start || start >= SAVED_ROWS_A_LIST)) return undefined;
  const end = rows.findIndex((row) => row.cursor === next_cursor) + 1;
  const fresh = [...rows.slice(0, start), ...items];
  const older = end ? rows.slice(end).filter((row) => !fresh.some(({ id }) => id === row.id)) : [];
  return [...fresh, ...older].slice(0, SAVED_ROWS_A_LIST);
}

export function openSavedLetters({ shelf, downloads, client }) {
  const fetching = inTurn();
  const named = async (kind) =>
    [...(await shelf.index()).keys()].filter((name) => name.startsWith(kind));
  const allRows = async () =>
    (await Promise.all((await named(LIST)).map(shelf.read))).flatMap((rows) => rows ?? []);

  const keepLetter = (letter) =>
    isConfidential(letter)
      ? shelf.drop(LETTER + letter.id)
      : shelf.put(LETTER + letter.id, letter, letter.revision);

  /** Removes every trace of letters that the server now refuses. */
  async function forget(ids) {
    if (!ids.length) return;
    const isRefused = (row) => ids.includes(row.id);
    const without = (rows) =>
      rows?.some(isRefused) ? rows.filter((row) => !isRefused(row)) : undefined;
    await Promise.all([
      ...ids.map((id) => shelf.drop(LETTER + id)),
      ...(await named(LIST)).map((name) => shelf.change(name, without)),
      downloads.drop(({ letter }) => isRefused(letter)),
    ]);
  }

  async function obey({ items = [], confidential_ids, refused_ids }) {
    await Promise.all([
      ...items.map(keepLetter),
      ...items.map(downloads.follow),
      ...confidential_ids.map((id) => shelf.drop(LETTER + id)),
      ...confidential_ids.map((id) => downloads.follow({ id, classification: 'confidential' })),
      forget(refused_ids),
    ]);
  }

  const fetchLetters = async (ids) =>
    obey(await client.call({ url: '/letters/batch', params: { ids: ids.join() } }));

  async function fetchChanged(rows) {
    const index = await shelf.index();
    const isStale = (row) =>
      isConfidential(row)
        ? index.has(LETTER + row.id)
        : !(index.get(LETTER + row.id)?.revision >= row.revision);
    const ids = rows.filter(isStale).map(({ id }) => id);
    if (ids.length) await fetchLetters(ids);
  }

  return {
    forget,
    keepLetter: (letter) => Promise.all([keepLetter(letter), downloads.follow(letter)]),
    count: async () => (await named(LETTER)).length,

    /** Keeps a page of a list, and fetches those of its letters that have changed. */
    async keepPage(query, cursor, page) {
      const name = !query.q && listName(query);
      if (!name) return;
      let kept;
      await shelf.change(name, (rows = []) => (kept = withPage(rows, page, cursor)));
      if (kept) await quietly(fetching(() => fetchChanged(page.items)));
    },

    /** The saved rows of a list. A search is answered from them, and is itself never stored. */
    async readList(query) {
      const name = listName(query);
      const rows = name ? await shelf.read(name) : undefined;
      return query.q ? rows?.filter((row) => matches(row, query.q)) : rows;
    },

    /** The whole letter or else, marked `partial`, its list row and downloaded files. */
    async readLetter(id) {
      const whole = await shelf.read(LETTER + id);
      if (whole) return whole;
      const files = downloads.all().filter(({ letter }) => letter.id === id);
      const row = (await allRows()).find((candidate) => candidate.id === id);
      const lists = { recipients: [], dispositions: [], events: [], thread: [], actions: [] };
      return (
        row && {
          ...row,
          ...lists,
          partial: true,
          attachments: files.map(({ attachment }) => attachment),
        }
      );
    },

    /** After a live signal about one letter. */
    async refresh(id) {
      const held =
        (await shelf.index()).has(LETTER + id) ||
        downloads.all().some(({ letter }) => letter.id === id);
      if (held) await quietly(fetching(() => fetchLetters([id])));
    },

    /** Asks the server about everything that the phone holds, after a time without signals. */
    async recheck() {
      const letters = (await named(LETTER)).map((name) => name.slice(LETTER.length));
      const others = [...(await allRows()), ...downloads.all().map(({ letter }) => letter)];
      const ids = [...new Set([...letters, ...others.map(({ id }) => id)])];
      while (ids.length) {
        await obey(
          await client.call({
            method: 'POST',
            url: '/letters/recheck',
            data: { ids: ids.splice(0, LIMITS.recheck) },
          }),
        );
      }
    },
  };
}
