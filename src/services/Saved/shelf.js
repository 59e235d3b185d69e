import { SAVED_TEXT_BYTES } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';

/** Copies of the server's answers, in a bounded space: what was saved longest ago goes first. */
export function openShelf(section, room = SAVED_TEXT_BYTES) {
  const turn = inTurn();
  let closed = false;
  let loading;

  /** Name → `{ size, revision }`, oldest first. */
  const index = () =>
    (loading ??= section.list().then((stored) => {
      const entries = stored.map(({ name, label, size }) => {
        const [savedAt, revision] = label.split('.').map(Number);
        return [name, { savedAt, revision, size }];
      });
      return new Map(entries.sort(([, a], [, b]) => a.savedAt - b.savedAt));
    }));

  const sizeOf = (entries) => [...entries.values()].reduce((sum, { size }) => sum + size, 0);

  async function drop(name) {
    if ((await index()).delete(name)) await section.remove(name);
  }

  async function put(name, value, revision) {
    const entries = await index();
    if (closed || entries.get(name)?.revision > revision) return;
    const size = await section.write(name, value, `${Date.now()}.${revision}`);
    entries.delete(name);
    entries.set(name, { size, revision });
    while (sizeOf(entries) > room) await drop(entries.keys().next().value);
  }

  return {
    read: (name) => quietly(section.read(name)),
    /** An older `revision` never replaces a newer one. */
    put: (name, value, revision = 0) => quietly(turn(() => put(name, value, revision))),
    /** Replaces a value with `change(value)`, unless that gives undefined. */
    change: (name, change) =>
      quietly(
        turn(async () => {
          const value = change(await quietly(section.read(name)));
          if (value) await put(name, value, 0);
        }),
      ),
    drop: (name) => turn(() => drop(name)),
    index: () => turn(index),
    size: () => turn(async () => sizeOf(await index())),
    wipe: () => turn(() => section.wipe().then(() => (loading = undefined))),
    /** Answers that are still on their way are no longer kept. */
    close: () => (closed = true),
  };
}
