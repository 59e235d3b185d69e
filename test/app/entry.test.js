import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as steps from '../../src/services/Unsent/entry.js';
import {
  asAccepted,
  asRefused,
  asSending,
  withFileTurnedAway,
} from '../../src/services/Unsent/sending.js';
import { always } from '../support/properties.js';

const { contentOf, isDue, isSpent, isWaiting, uploadsOf } = steps;
const fields = fc.record(
  { subject: fc.constantFrom('', 'a', 'b'), body: fc.constantFrom('', 'x') },
  { requiredKeys: [] },
);
const startOf = (direction, version) =>
  steps.newEntry({
    id: 'entry',
    letterId: 'first',
    version,
    values: { direction, subject: '', body: '' },
  });
const anyStart = fc
  .tuple(fc.constantFrom('internal', 'incoming_external'), fc.constantFrom(null, 1))
  .map((given) => startOf(...given));

const save = (entry) => steps.asSaved(entry, { unitId: 'unit', at: 1 });
const send = (entry, { id }) => (isDue(entry) ? asSending(entry, id) : entry);
const accept = (entry) => (entry.sending ? asAccepted(entry, { version: 99 }) : entry);

const BY_USER = {
  type: (entry, { typed }) =>
    steps.withTyping(entry, { values: { ...contentOf(entry).values, ...typed } }),
  attach: (entry, { id }) => ({
    ...entry,
    files: [...entry.files, { id, blob: id, stage: 'typed' }],
  }),
  remove: (entry) => (entry.files.length ? steps.withoutFile(entry, entry.files[0].id) : entry),
  save,
  discard: steps.withoutNewestWork,
};
const BY_COURIER = {
  send,
  accept,
  deliver: (entry, move) => accept(send(entry, move)),
  refuse: (entry, move) =>
    isDue(entry) ? asRefused(send(entry, move), { code: move.code }, randomUUID) : entry,
  turnAway(entry) {
    const [file] = uploadsOf(entry);
    return file ? withFileTurnedAway(entry, file.id, randomUUID) : entry;
  },
};
const MOVES = { ...BY_USER, ...BY_COURIER };

/** What happened to one entry: `{ name, before, after }` for each move. */
const anyHistory = fc
  .tuple(
    anyStart,
    fc.array(
      fc.record({
        name: fc.constantFrom(...Object.keys(MOVES), 'save', 'attach'),
        typed: fields,
        code: fc.constantFrom('invalid', 'stale_version', 'wrong_state', 'no_access'),
      }),
      { minLength: 1, maxLength: 40, size: 'max' },
    ),
  )
  .map(([start, moves]) => {
    let entry = start;
    return moves.map(({ name, ...move }, place) => ({
      name,
      before: entry,
      after: (entry = MOVES[name](entry, { ...move, id: `id${place}` })),
    }));
  });

function formOf(entry) {
  const { values, removedIds } = contentOf(entry);
  return {
    values,
    blobs: entry.files.filter(({ id }) => !removedIds.includes(id)).map(({ blob }) => blob),
  };
}

test('nothing that the server says changes the text or the files that the form shows', () => {
  always(anyHistory, (history) => {
    const moves = history.filter(({ name }) => name in BY_COURIER || name === 'save');
    expect(moves.map(({ after }) => formOf(after))).toEqual(
      moves.map(({ before }) => formOf(before)),
    );
  });
});

test('a request stays as it is until it is answered', () => {
  always(anyHistory, (history) =>
    history
      .filter(
        ({ name, before }) => before.sending && !['accept', 'deliver', 'refuse'].includes(name),
      )
      .every(({ before, after }) => after.sending === before.sending),
  );
});

test('only a save gives the courier something new to send', () => {
  const requestOf = (entry) => send(entry, { id: 'key' }).sending?.request;
  always(anyHistory, (history) => {
    const moves = history.filter(({ name }) => ['type', 'attach', 'remove'].includes(name));
    expect(moves.map(({ after }) => requestOf(after))).toEqual(
      moves.map(({ before }) => requestOf(before)),
    );
  });
});

test('from any state, read back from storage, a save delivers the form and then leaves nothing', () => {
  always(anyHistory, (history) => {
    const { after } = history.at(-1);
    let entry = save(JSON.parse(JSON.stringify(after)));
    for (const id of ['one', 'two']) entry = BY_COURIER.deliver(entry, { id });
    expect(isWaiting(entry)).toBe(false);
    expect({ values: entry.base, blobs: uploadsOf(entry).map(({ blob }) => blob) }).toEqual(
      formOf(after),
    );
    expect(isSpent({ ...entry, files: [] })).toBe(true);
  });
});

test("a draft's text never claims a version that the phone has not seen", () => {
  always(anyHistory, (history) =>
    history.every(({ before, after }) => after.version <= before.version + 1),
  );
  always(fields, (typed) => {
    const entry = BY_USER.type(startOf('internal', 1), { typed });
    const { version } = steps.rebased(entry, { version: 2, values: entry.base });
    expect(version).toBe(entry.typed ? 1 : 2);
  });
});

test("a correction moved onto a newer letter keeps its own fields and takes the others'", () => {
  always(fields, fields, (typed, theirs) => {
    const entry = BY_USER.type(startOf('incoming_external', 1), { typed });
    const newer = { ...entry.base, ...theirs };
    const { values } = contentOf(steps.rebased(entry, { version: 2, values: newer }));
    for (const name of ['subject', 'body']) expect(values[name]).toBe(typed[name] || newer[name]);
  });
});
