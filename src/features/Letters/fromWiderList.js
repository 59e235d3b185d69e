import { standingOf } from './wording';

const STANDINGS = { open_tasks: ['open', 'overdue'], overdue: ['overdue'] };

/**
 * The rows of a list that the phone never saved, picked from one that it always saves.
 * That one may be cut short, so finding nothing proves nothing, and gives undefined.
 */
export async function fromWiderList(letters, { box, filter, state, q }, today) {
  const standings = STANDINGS[filter];
  if (!state && !standings) return undefined;
  const wider = await letters.readList({ box, q, filter: standings && 'disposed_to_me' });
  const rows = wider?.filter((row) =>
    state ? row.state === state : standings.includes(standingOf(row.task, today)),
  );
  return rows?.length ? rows : undefined;
}
