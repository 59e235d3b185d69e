import {
  batchSchema,
  duplicatesSchema,
  givenSchema,
  isConfidential,
  isRegistered,
  LIMITS,
  listSchema,
  parse,
  recheckSchema,
  Refusal,
} from '@warkat/rules';
import { member } from './access.js';
import { fallingPage, sortedBy, wholeList } from './answers.js';
import { givenTasks, rowsFor } from './lists.js';
import { rowOf, viewOf } from './view.js';
import { lettersSeen, sees } from './visibility.js';

function readCounts(call) {
  const count = (box, filter, state) => rowsFor(call, { box, filter, state }).length;
  return {
    unread: count('inbox', 'unread'),
    today: count('inbox', 'today'),
    awaiting_approval: count('outbox', 'all', 'awaiting_approval'),
    returned_to_me: count('outbox', 'returned_to_me'),
    open_tasks: count('inbox', 'open_tasks'),
    overdue: count('inbox', 'overdue'),
    given_overdue: givenTasks(call, 'overdue').length,
    // The admin log needs the server.
    log_flags: 0,
  };
}

function readBatch(call, { ids } = parse(batchSchema, { ids: call.query.ids?.split(',') })) {
  const { store, user } = call;
  const isSeen = (id) => sees(user, store.letters.get(id));
  const letters = ids.filter(isSeen).map((id) => viewOf(call, store.letters.get(id)));
  return {
    items: letters.filter((letter) => !isConfidential(letter)),
    confidential_ids: letters.filter(isConfidential).map(({ id }) => id),
    refused_ids: ids.filter((id) => !isSeen(id)),
  };
}

function findDuplicates(call) {
  const { unit_id } = call.user;
  const asked = Object.entries(parse(duplicatesSchema, call.query));
  const found = lettersSeen(call)
    .filter((letter) => isRegistered(letter) && letter.unit_id === unit_id)
    .filter((letter) =>
      asked.every(([field, text]) => letter[field].toLowerCase() === text.toLowerCase()),
    );
  const latest = sortedBy(found, (letter) => -letter.holdings[unit_id].delivery.position);
  return wholeList(latest.slice(0, LIMITS.pageSize).map((letter) => rowOf(call, letter)));
}

export const readingCalls = {
  'GET /counts': member(readCounts),
  'POST /letters/recheck': member((call) => {
    const { items: _letters, ...verdict } = readBatch(call, parse(recheckSchema, call.body));
    return verdict;
  }),
  'GET /dispositions': member((call) => {
    const { status, cursor } = parse(givenSchema, call.query);
    return fallingPage(givenTasks(call, status), cursor);
  }),
  'GET /letters': member((call) => {
    const query = parse(listSchema, call.query);
    return fallingPage(rowsFor(call, query), query.cursor);
  }),
  'GET /letters/batch': member(readBatch),
  'GET /letters/duplicates': member(findDuplicates),
  'GET /letters/:id': member((call) => {
    const letter = call.store.letters.get(call.params.id);
    if (!sees(call.user, letter)) throw new Refusal('no_access');
    return viewOf(call, letter);
  }),
};
