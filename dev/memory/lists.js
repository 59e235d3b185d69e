// The rows of Inbox, Outbox and Archive, and the tasks that a unit has given out.
import { isConfidential, isRegistered, keepUntil, yearOf } from '@warkat/rules';
import { pick, sortedBy } from './answers.js';
import { findMatch } from './search.js';
import { rowOf } from './view.js';
import { lettersSeen, tasksHeldBy, tasksWatchedBy } from './visibility.js';

const isOpen = (task) => task.state === 'open';
const isDone = (task) => task.state === 'done';
const isOverdue = (task, { today }) =>
  isOpen(task) && task.due_date !== null && task.due_date < today;

const TASK_FILTERS = {
  disposed_to_me: (task, { holding }) => isOpen(task) || !holding.archived_at,
  open_tasks: isOpen,
  overdue: isOverdue,
};

const FILTERS = {
  unread: ({ row }) => row.unread,
  urgent: ({ letter }) => letter.priority !== 'normal',
  today: ({ side, today }) => side.listed_on === today,
  returned_to_me: ({ letter, user }) =>
    letter.state === 'returned' && [letter.created_by, letter.submitted_by].includes(user.id),
  past_retention({ store, letter, holding, today }) {
    const category = store.categories.get(holding.category_id);
    return Boolean(category) && keepUntil(letter.letter_date, category.retention_years) < today;
  },
};

/** A letter from outside has a unit for its other party only where that unit passed it on. */
function otherParties({ user, letter, row }) {
  if (!row.incoming) return letter.recipients.map(({ unit_id }) => unit_id);
  return isRegistered(letter) && letter.unit_id === user.unit_id ? [] : [letter.unit_id];
}

const CRITERIA = {
  filter: (name, entry) => FILTERS[name]?.(entry) ?? true,
  state: (state, { letter }) => letter.state === state,
  direction: (direction, { letter }) => letter.direction === direction,
  category_id: (id, { holding }) => holding.category_id === id,
  unit_id: (id, entry) => otherParties(entry).includes(id),
  year: (year, { letter }) => yearOf(letter.letter_date) === year,
  from: (day, { letter }) => letter.letter_date >= day,
  to: (day, { letter }) => letter.letter_date <= day,
  q: (_search, { row }) => row.match,
};

function placeInBox({ letter, holding }, { box }) {
  const { outgoing, delivery, archived_at } = holding;
  const sides = archived_at
    ? { archive: outgoing ?? delivery }
    : { inbox: delivery, outbox: outgoing };
  const side = sides[box];
  return (
    side && {
      side,
      cursor: `${archived_at ? letter.letter_date : side.listed_on}.${side.position}`,
    }
  );
}

const standing = (task) => `${Number(isOpen(task))}${task.position}`;

/** A letter is listed once, under the foremost of its tasks: open ones first, then the newest. */
function placeAmongTasks(entry, { filter }) {
  const { user, letter, holding } = entry;
  const held = tasksHeldBy(user, letter).filter((task) => TASK_FILTERS[filter](task, entry));
  const task = sortedBy(held, standing).at(-1);
  if (!task) return undefined;
  const instruction = isConfidential(letter) ? null : [...task.instruction].slice(0, 120).join('');
  return {
    side: holding.delivery,
    cursor: standing(task),
    task: { ...pick(task, 'id state due_date'), instruction },
  };
}

/** Every row that a list query finds, each with its cursor. */
export function rowsFor(call, query) {
  const place =
    query.box === 'inbox' && query.filter in TASK_FILTERS ? placeAmongTasks : placeInBox;
  const asked = Object.keys(CRITERIA).filter((name) => query[name]);
  return lettersSeen(call).flatMap((letter) => {
    const entry = { ...call, letter, holding: letter.holdings[call.user.unit_id] };
    const { side, ...listing } = place(entry, query) ?? {};
    if (!side) return [];
    const row = { ...rowOf(call, letter, side === entry.holding.delivery), ...listing };
    if (query.q) row.match = findMatch(call, letter, row, query.q);
    return asked.every((name) => CRITERIA[name](query[name], { ...entry, side, row })) ? row : [];
  });
}

const GIVEN = { open: isOpen, overdue: isOverdue, done: isDone };

export const givenTasks = (call, status) =>
  lettersSeen(call).flatMap((letter) =>
    tasksWatchedBy(call.user, letter)
      .filter((task) => GIVEN[status](task, call))
      .map((task) => ({
        ...pick(task, 'id from_name to_name due_date state created_at done_at'),
        ...pick(!isConfidential(letter) && task, 'instruction report'),
        ...pick(letter, 'subject number classification'),
        letter_id: letter.id,
        cursor: task.position,
      })),
  );
