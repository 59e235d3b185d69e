// All that a user can look at. Nothing is asserted here: the twin office compares each answer.
import {
  addDays,
  BOXES,
  DIRECTIONS,
  GIVEN_STATUSES,
  INBOX_FILTERS,
  LIMITS,
  OUTBOX_STATES,
  SPECIAL_FILTERS,
  yearOf,
} from '@warkat/rules';
import { SENDER_NUMBERS, SENDERS, TOPICS } from './moves.js';
import { settled } from './twins.js';

const LISTS = [
  ...[...INBOX_FILTERS, 'today', 'open_tasks', 'overdue'].map((filter) => ({
    box: 'inbox',
    filter,
  })),
  { box: 'outbox' },
  { box: 'outbox', filter: 'returned_to_me' },
  { box: 'archive' },
  { box: 'archive', filter: 'past_retention' },
];

function narrowings({ dice, today, units, categories, marks }) {
  const words = [
    ...TOPICS,
    `z${dice.below(marks + 1)}q`,
    'kendar',
    '/OPS/',
    'Logistik',
    'sosial',
    '2',
  ];
  const search = () => ({ q: dice.some(words, dice.pick([1, 1, 2])).join(' ') });
  const criteria = [
    { filter: dice.pick([...INBOX_FILTERS, ...SPECIAL_FILTERS]) },
    { state: dice.pick(OUTBOX_STATES) },
    { direction: dice.pick(DIRECTIONS) },
    { category_id: dice.pick(categories).id },
    { unit_id: dice.pick(units).id },
    { year: yearOf(today) - dice.below(3) },
    { from: addDays(today, -dice.pick([2, 500])), to: addDays(today, -dice.below(3)) },
  ];
  return [
    { filter: 'disposed_to_me', ...search() },
    ...BOXES.flatMap((box) => [
      { box, ...search() },
      { box, ...dice.pick(criteria) },
      Object.assign({ box }, ...dice.some([...criteria, search()], 2)),
    ]),
  ];
}

/** Has one person list, count and search everything, and gives every letter that they can open. */
export async function lookAround(day, person) {
  const { dice, letterIds } = day;
  const lists = [
    ...[...LISTS, ...narrowings(day)].map((query) => ['/letters', query]),
    ...GIVEN_STATUSES.map((status) => ['/dispositions', { status }]),
    [
      '/letters/duplicates',
      { sender_external: dice.pick(SENDERS), number: dice.pick(SENDER_NUMBERS) },
    ],
    ...['/recent-recipients', '/colleagues', '/units', '/categories'].map((path) => [path]),
  ];
  for (const list of lists) await settled(person.all(...list));
  for (const path of ['/me', '/counts']) await settled(person.get(path));
  await settled(person.post('/letters/recheck', { ids: letterIds.slice(-LIMITS.recheck) }));

  const letters = [];
  for (let start = 0; start < letterIds.length; start += LIMITS.pageSize) {
    const ids = letterIds.slice(start, start + LIMITS.pageSize);
    const { items = [], confidential_ids = [] } = await settled(
      person.get('/letters/batch', { ids }),
    );
    letters.push(...items);
    for (const id of confidential_ids) letters.push(await person.open({ id }));
  }
  return letters;
}
