// The rows of a saved list.
import { SAVED_ROWS_A_LIST } from '../../constants/phone';
import { matchesSearch } from '../../utils/words';

export const LIST = 'list.';

/** Archive's filters have too many combinations to keep. */
export function listName({ box, filter = 'all', state = 'all', q: _search, ...others }) {
  return Object.values(others).some(Boolean) ? null : `${LIST}${box}.${filter}.${state}`;
}

const SEARCHED = [
  'number',
  'agenda_number',
  'subject',
  'sender_unit_name',
  'sender_external',
  'external_addressee',
  'first_recipient_name',
];
export const matches = (row, search) =>
  matchesSearch(
    SEARCHED.map((field) => row[field]),
    search,
  );

/** The saved rows with one fresh page laid over its part of them. */
export function withPage(rows, { items, next_cursor }, cursor) {
  const start = cursor ? rows.findIndex((row) => row.cursor === cursor) + 1 : 0;
  if (cursor && (!start || start >= SAVED_ROWS_A_LIST)) return undefined;
  const end = rows.findIndex((row) => row.cursor === next_cursor) + 1;
  const fresh = [...rows.slice(0, start), ...items];
  const older = end ? rows.slice(end).filter((row) => !fresh.some(({ id }) => id === row.id)) : [];
  return [...fresh, ...older].slice(0, SAVED_ROWS_A_LIST);
}

/** The rows as the server gives them now that the letters `ids` are confidential. */
export const asConfidential = (rows, ids) =>
  rows.map((row) =>
    ids.includes(row.id)
      ? {
          ...row,
          classification: 'confidential',
          task: row.task && { ...row.task, instruction: null },
        }
      : row,
  );
