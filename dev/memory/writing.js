// Drafting or registering a letter, and changing either afterwards.
import {
  creationSchema,
  draftSchema,
  isRegistered,
  lowersClassification,
  parse,
  Refusal,
  registerSchema,
  revisionSchema,
  settleAddressing,
  writesLetters,
} from '@warkat/rules';
import { member } from './access.js';
import { announceFiles, detachFiles } from './attachments.js';
import { atomically, deliver, move, onLetter, record, revise, topOfList } from './change.js';
import { newId } from './store.js';
import { outcomeOf } from './view.js';
import { sees } from './visibility.js';

function readDraft({ store, today }, fields) {
  const { recipient_unit_ids, copy_unit_ids, ...content } = settleAddressing(
    parse(draftSchema, fields, { today }),
  );
  const address = (kind, field, ids) =>
    store.units.named(field, ids).map((unit) => ({ unit_id: unit.id, kind }));
  const recipients = [
    ...address('to', 'recipient_unit_ids', recipient_unit_ids),
    ...address('copy', 'copy_unit_ids', copy_unit_ids),
  ];
  return { ...content, letter_date: today, recipients };
}

function draft(change) {
  const { letter, body } = change;
  Object.assign(letter, readDraft(change, body), { state: 'draft' });
  letter.holdings[letter.unit_id] = { revision: 1, outgoing: topOfList(change) };
  record(change, 'created');
}

function register(change) {
  const { letter, body, today } = change;
  const { received_date, ...content } = parse(registerSchema, body, { today });
  Object.assign(letter, content, { state: 'sent', recipients: [] });
  deliver(change, letter.unit_id, received_date);
  record(change, 'created');
  record(change, 'received');
}

function blankLetter({ store, user, now }, id, reply_to_id) {
  const answered = store.letters.get(reply_to_id);
  if (reply_to_id && !(sees(user, answered) && answered.state === 'sent'))
    throw new Refusal('no_access');
  return {
    id,
    unit_id: user.unit_id,
    created_by: user.id,
    created_at: now,
    updated_at: now,
    version: 1,
    signer_acting: false,
    reply_to_id,
    thread_id: answered?.thread_id ?? id,
    holdings: {},
    files: [],
    tasks: [],
    events: [],
  };
}

function create(call) {
  const { store, user, body } = call;
  if (!writesLetters(user)) throw new Refusal('not_allowed');
  const input = parse(creationSchema, body);
  if (input.for_unit_id && input.for_unit_id !== user.unit_id) throw new Refusal('unit_changed');
  const id = input.id ?? newId();

  const made = atomically(call, id, (earlier) => {
    if (earlier?.created_by === user.id && earlier.unit_id === user.unit_id) return id;
    if (earlier) throw new Refusal('no_access');
    const change = { ...call, letter: blankLetter(call, id, input.reply_to_id) };
    (isRegistered(input) ? register : draft)(change);
    announceFiles(change, input.coming_files);
    return store.letters.add(change.letter).id;
  });
  return outcomeOf(call, made);
}

function edit(change) {
  move(change, readDraft(change, { ...change.view, ...change.body }));
  record(change, 'edited');
}

function correct(change) {
  const { user, letter, view, body, today } = change;
  const corrected = parse(registerSchema, { ...view, ...body }, { today });
  if (lowersClassification(view.classification, corrected.classification) && user.role !== 'head') {
    throw new Refusal('not_allowed', { fields: { classification: 'head_lowers' } });
  }
  const changes = Object.entries(corrected)
    .filter(([name, to]) => to !== view[name])
    .map(([name, to]) => [name, { from: view[name], to }]);
  if (!changes.length) return;

  const { received_date, ...content } = corrected;
  revise(change, content);
  letter.holdings[letter.unit_id].delivery.received_date = received_date;
  record(change, 'corrected', { changes: Object.fromEntries(changes) });
}

const deleteDraft = onLetter('delete', null, ({ store, letter }) =>
  store.letters.delete(letter.id),
);

export const writingCalls = {
  'POST /letters': member(create),
  'PATCH /letters/:id': onLetter(
    (view) => (isRegistered(view) ? 'correct' : 'edit'),
    revisionSchema,
    (change) => {
      (isRegistered(change.letter) ? correct : edit)(change);
      detachFiles(change, change.input.removed_file_ids);
      announceFiles(change, change.input.coming_files);
    },
  ),
  'DELETE /letters/:id': (call) => ({ id: deleteDraft(call).id, deleted: true }),
};
