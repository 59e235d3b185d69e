import { SAVED_TEXT_BYTES } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { same } from '../../utils/records';

/**
 * Copies of the server's answers, in a bounded space. What was saved longest ago goes first, but
 * letters, which have a revision, go before the lists that lead to them and the units that Compose needs.
 */
export function openShelf(section, room = SAVED_TEXT_BYTES) {
  const turn = inTurn();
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
    if (entries.get(name)?.revision > revision) return;
    const size = await section.write(name, value, `${Date.now()}.${revision}`);
    entries.delete(name);
    entries.set(name, { size, revision });
    while (sizeOf(entries) > room) {
      const names = [...entries.keys()];
      await drop(names.find((other) => entries.get(other).revision) ?? names[0]);
    }
  }

  return {
    read: (name) => quietly(section.read(name)),
    /** An older `revision` never replaces a newer one. */
    put: (name, value, revision = 0) => quietly(turn(() => put(name, value, revision))),
    /** Replaces a value with `change(value)`, unless that gives undefined. */
    change: (name, change) =>
      quietly(
        turn(async () => {
          const before = await quietly(section.read(name));
          const value = change(before);
          if (value && !same(value, before)) await put(name, value, 0);
        }),
      ),
    /** Takes something out of a value that must not stay, or drops it all if the phone is too full. */
    scrub: (name, without) =>
      turn(async () => {
        const before = await quietly(section.read(name));
        const value = before && without(before);
        if (same(value, before)) return;
        await put(name, value, (await index()).get(name).revision).catch(() => drop(name));
      }),
    drop: (name) => turn(() => drop(name)),
    index: () => turn(index),
    size: () => turn(async () => sizeOf(await index())),
    wipe: () => turn(() => section.wipe().finally(() => (loading = undefined))),
  };
}
