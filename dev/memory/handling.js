// What a unit does with a letter that it holds: read, dispose, archive and share.
import {
  archiveSchema,
  checkDispositionAction,
  disposeSchema,
  isConfidential,
  shareSchema,
  taskSchema,
} from '@warkat/rules';
import { deliver, onLetter, record } from './change.js';
import { isColleagueOf } from './directory.js';
import { newId } from './store.js';

const holdingOf = ({ user, letter }) => letter.holdings[user.unit_id];

/** The sender learns of the first reading in each unit that it addressed. */
function read(change) {
  const { user, letter, now } = change;
  const { delivery } = holdingOf(change);
  const addressed = letter.recipients.some(({ unit_id }) => unit_id === user.unit_id);
  record(change, 'read', { told: addressed && !delivery.first_read_at && letter.unit_id });
  delivery.read_at = now;
  delivery.first_read_at ??= now;
}

function dispose(change) {
  const { store, user, letter, view, now } = change;
  const { to_user_ids, to_unit_ids, instruction, due_date } = change.input;
  const people = store.users.named('to_user_ids', to_user_ids, isColleagueOf(user));
  const units = store.units.named(
    'to_unit_ids',
    to_unit_ids,
    (unit) => unit.active && unit.id !== user.unit_id,
  );
  const recipients = [
    ...people.map((person) => ({ to_user: person.id, to_name: person.full_name })),
    ...units.map((unit) => ({ to_unit_id: unit.id, to_name: unit.name })),
  ];

  for (const recipient of recipients) {
    letter.tasks.push({
      ...recipient,
      id: newId(),
      position: store.nextPosition(),
      delivery_id: view.delivery_id,
      from_unit_id: user.unit_id,
      from_user: user.id,
      from_name: user.role === 'head' ? user.full_name : `${user.full_name} (Plh.)`,
      instruction,
      due_date,
      state: 'open',
      created_at: now,
    });
  }
  record(change, 'disposed', { note: instruction });
  for (const unit_id of to_unit_ids) {
    deliver(change, unit_id);
    record(change, 'received', { unit_id });
  }
}

const closeTask = (action, state) =>
  onLetter(action, taskSchema, (change) => {
    const { user, letter, view, input, now } = change;
    const isNamed = ({ id }) => id === input.disposition_id;
    checkDispositionAction(action, user, view, view.dispositions.find(isNamed));
    const task = letter.tasks.find(isNamed);
    Object.assign(task, { state }, state === 'done' && { done_at: now, report: input.note });
    const told = [task.from_unit_id, task.to_unit_id].find((unit) => unit !== user.unit_id);
    record(change, state, { note: input.note, told });
  });

export const handlingCalls = {
  'POST /letters/:id/read': onLetter((view) => view.unread && 'read', null, read),
  'POST /letters/:id/dispose': onLetter('dispose', disposeSchema, dispose),
  'POST /letters/:id/done': closeTask('done', 'done'),
  'POST /letters/:id/withdraw': closeTask('withdraw', 'withdrawn'),
  'POST /letters/:id/archive': onLetter('archive', archiveSchema, (change) => {
    const { category_id, note } = change.input;
    change.store.categories.named('category_id', [category_id], ({ active }) => active);
    Object.assign(holdingOf(change), { archived_at: change.now, category_id });
    record(change, 'archived', { note });
  }),
  'POST /letters/:id/unarchive': onLetter('unarchive', null, (change) => {
    Object.assign(holdingOf(change), { archived_at: null, category_id: null });
    record(change, 'unarchived');
  }),
  'POST /letters/:id/share': onLetter('print', shareSchema, (change) => {
    const { view, input } = change;
    const note = view.attachments.find(({ id }) => id === input.attachment_id)?.file_name;
    if (isConfidential(view)) record(change, 'printed', { note });
  }),
};
