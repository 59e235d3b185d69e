import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { blobsOf, isSpent } from './entry';

async function loadEntries(section) {
  const stored = await Promise.all(
    (await section.list()).map(({ name }) => quietly(section.read(name))),
  );
  const entries = stored.filter(Boolean);
  // A file is sealed before its entry names it, so a killed app can leave one that none does.
  if (entries.length === stored.length) {
    const named = entries.flatMap(blobsOf);
    for (const blob of await section.listFiles())
      if (!named.includes(blob)) await section.removeFile(blob);
  }
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** The entries of unsent work. Each change is in memory at once, and on the disk right after. */
export async function openTray(section, onChange) {
  const entries = await loadEntries(section);
  const onDisk = new Map(entries);
  const holds = new Set();
  const turn = inTurn();
  let closed = false;

  const all = () => [...entries.values()].sort((a, b) => a.at - b.at);
  onChange(all());

  // Writes whatever is newest, so fast typing causes few writes.
  async function store(id) {
    const [entry, before] = [entries.get(id), onDisk.get(id)];
    if (entry === before) return;
    await (entry && !isSpent(entry) ? section.write(id, entry) : section.remove(id));
    onDisk.set(id, entry);
    const needed = entry ? blobsOf(entry) : [];
    for (const blob of before ? blobsOf(before) : [])
      if (!needed.includes(blob)) await section.removeFile(blob);
  }

  function put(entry, { announce = true } = {}) {
    if (closed) return Promise.reject({ code: 'no_session' });
    if (isSpent(entry) && ![...holds].some(({ id }) => id === entry.id)) entries.delete(entry.id);
    else entries.set(entry.id, entry);
    if (announce) onChange(all());
    return turn(() => store(entry.id));
  }

  const update = async (id, change, options) =>
    entries.has(id) && put(change(entries.get(id)), options);

  return {
    all,
    get: (id) => entries.get(id),
    update,
    readBlob: section.readFile,
    writeBlob: section.writeFile,
    /** While a form shows an entry it stays, even with nothing in it, and so keeps its version. */
    hold(entry) {
      const hold = { id: entry.id };
      holds.add(hold);
      quietly(put(entries.get(entry.id) ?? entry));
      return () => {
        holds.delete(hold);
        quietly(update(entry.id, (current) => current));
      };
    },
    /** Stores all that is not stored yet. It then waits for the next sign-in. */
    close() {
      closed = true;
      const ids = new Set([...entries.keys(), ...onDisk.keys()]);
      return Promise.all([...ids].map((id) => quietly(turn(() => store(id)))));
    },
  };
}
