// What can happen in an office day. Most moves make sense; some are by the wrong person, on the
// wrong letter or with bad input.
import { randomUUID } from 'node:crypto';
import { addDays, CLASSIFICATIONS, PRIORITIES } from '@warkat/rules';
import { somePdf } from '../office.js';
import { settled } from './twins.js';

export const TOPICS = ['anggaran', 'kendaraan', 'pengamanan', 'mutasi', 'senjata', 'pelatihan'];
export const SENDERS = ['Kejaksaan Tinggi', 'Dinas Sosial'];
export const SENDER_NUMBERS = ['B/12/KEP', '551/DS'];

/** Every text that people write holds a mark of its own, by which it is known on paper. */
export const MARK = /\bZ\d+Q\b/g;
const phrase = (day) => `${day.dice.pick(TOPICS)} Z${++day.marks}Q`;
/** `slips` is how many times in a hundred people do the odd thing. */
export const mostly = ({ dice, slips }, usual, odd) => (dice.chance(slips) ? odd : usual);

const content = (day) => ({
  subject: mostly(day, phrase(day), ''),
  summary: phrase(day),
  classification: day.dice.pick([...CLASSIFICATIONS, 'confidential']),
  priority: day.dice.pick(PRIORITIES),
  coming_files: day.dice.chance(20) ? [{ id: randomUUID(), file_name: 'menyusul.pdf' }] : [],
});

const addressing = ({ dice, units }) => ({
  direction: dice.chance(85) ? 'internal' : 'outgoing_external',
  external_addressee: dice.pick(SENDERS),
  recipient_unit_ids: dice.some(units, dice.pick([0, 1, 1, 1, 2, 2, 3])).map(({ id }) => id),
  copy_unit_ids: dice.some(units, dice.pick([0, 0, 1])).map(({ id }) => id),
});

const origin = ({ dice, today }) => ({
  sender_external: dice.pick(SENDERS),
  number: dice.pick(SENDER_NUMBERS),
  letter_date: addDays(today, -dice.pick([1, 3, 400, 800])),
  received_date: addDays(today, -dice.below(2)),
});

const someFields = ({ dice }, fields) => Object.fromEntries(dice.some(Object.entries(fields), 3));
const anyOf = ({ dice }, records) => dice.pick(records) ?? { id: randomUUID() };
const taskFor = (day, action, { dispositions }) =>
  anyOf(
    day,
    mostly(
      day,
      dispositions.filter((task) => task.actions.includes(action)),
      dispositions,
    ),
  );
const colleaguesOf = (day, { unit_id }) =>
  mostly(
    day,
    day.people.filter((other) => other.unit_id === unit_id),
    day.people,
  );

const revising = (fields) => (day, person, letter) =>
  person.edit(letter, {
    ...someFields(day, { ...content(day), ...fields(day) }),
    removed_file_ids: day.dice.chance(20) ? [anyOf(day, letter.attachments).id] : [],
  });

function attach(day, person, letter) {
  const awaited = letter.attachments.filter(({ state }) => state === 'pending');
  const { id } = anyOf(day, mostly(day, awaited, letter.attachments));
  day.fileIds.add(id);
  return person.attach(letter, mostly(day, somePdf(phrase(day)), { bytes: 'GIF89a' }), { id });
}

function dispose(day, person, letter) {
  const { dice, units, today } = day;
  const others = mostly(
    day,
    units.filter(({ id }) => id !== person.unit_id),
    units,
  );
  return person.dispose(letter, {
    people: dice.some(colleaguesOf(day, person), dice.pick([0, 1, 2, 2])),
    units: dice.some(others, dice.pick([0, 0, 1, 2])),
    instruction: phrase(day),
    due_date: mostly(day, dice.pick([null, today, addDays(today, 2)]), addDays(today, -1)),
  });
}

/** `[weight, play]` under the name that a letter's `actions` give it. The first two make a letter. */
export const LETTER_MOVES = {
  draft: [
    9,
    (day, person, { id }) => person.draftLetter({ id, ...content(day), ...addressing(day) }),
  ],
  register: [
    4,
    (day, person, { id }) => person.registerLetter({ id, ...content(day), ...origin(day) }),
  ],
  reply: [
    3,
    (day, person, { id, answers }) =>
      person.draftLetter({ id, reply_to_id: answers, ...content(day), ...addressing(day) }),
  ],
  edit: [4, revising(addressing)],
  correct: [4, revising(origin)],
  delete: [2, (_day, person, { id }) => person.delete(`/letters/${id}`)],
  attach: [8, attach],
  detach: [
    4,
    (day, person, { id, attachments }) =>
      person.delete(`/letters/${id}/attachments/${anyOf(day, attachments).id}`),
  ],
  submit: [10, (_day, person, letter) => person.submit(letter)],
  take_back: [2, (_day, person, letter) => person.act('take-back', letter)],
  return: [3, (day, person, letter) => person.returnLetter(letter, mostly(day, phrase(day), ''))],
  approve: [10, (_day, person, letter) => person.approve(letter)],
  read: [4, (_day, person, letter) => person.read(letter)],
  dispose: [12, dispose],
  done: [
    5,
    (day, person, letter) => person.finish(letter, taskFor(day, 'done', letter), phrase(day)),
  ],
  withdraw: [4, (day, person, letter) => person.withdraw(letter, taskFor(day, 'withdraw', letter))],
  archive: [
    6,
    (day, person, letter) => person.archive(letter, day.dice.pick(day.categories), phrase(day)),
  ],
  unarchive: [2, (_day, person, letter) => person.unarchive(letter)],
  print: [2, (_day, person, letter) => person.act('share', letter)],
};

const anAdmin = (day) => mostly(day, day.admin, day.dice.pick(day.people));
const aHead = (day) =>
  day.dice.pick(
    mostly(
      day,
      day.people.filter(({ role }) => role === 'head'),
      day.people,
    ),
  ) ?? day.admin;

/** Changes a user, or undoes an earlier change, so that units stay able to work. */
const changingUser = (field, valueFor) => async (day) => {
  const { dice, people, postings } = day;
  const displaced = people.filter((person) => person[field] !== postings.get(person)[field]);
  const returning = dice.chance(displaced.length * 35);
  const person = dice.pick(returning ? displaced : people.filter((other) => other !== day.admin));
  const value = returning ? postings.get(person)[field] : valueFor(day);
  await anAdmin(day).patch(`/admin/users/${person.id}`, { [field]: value });
  person[field] = value;
};

const changingRecord = (kind) => (day) =>
  anAdmin(day).patch(`/admin/${kind}/${day.dice.pick(day[kind]).id}`, {
    name: `Bidang ${1000 + ++day.marks}`,
    active: day.dice.chance(85),
  });

function nameActingHead(day, head = aHead(day)) {
  const from_date = addDays(day.today, day.dice.pick([0, 0, 1]));
  const { id } = day.dice.pick(colleaguesOf(day, head));
  return head.post('/unit/acting-heads', {
    user_id: id,
    from_date,
    to_date: addDays(from_date, day.dice.below(3)),
  });
}

async function endActingHead(day) {
  const head = aHead(day);
  const { id = randomUUID() } = await settled(nameActingHead(day, head));
  return mostly(day, head, aHead(day)).delete(`/unit/acting-heads/${id}`);
}

export const ORGANIZATION_MOVES = {
  change_role: [
    2,
    changingUser('role', ({ dice }) => dice.pick(['clerk', 'head', 'staff', 'staff', 'admin'])),
  ],
  change_unit: [
    3,
    changingUser('unit_id', (day) => mostly(day, day.dice.pick(day.units).id, null)),
  ],
  deactivate: [1, changingUser('active', () => false)],
  rename_unit: [1, changingRecord('units')],
  rename_category: [1, changingRecord('categories')],
  name_acting_head: [3, nameActingHead],
  end_acting_head: [1, endActingHead],
};
