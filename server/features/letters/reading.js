import {
  batchSchema,
  duplicatesSchema,
  isConfidential,
  listSchema,
  parse,
  recheckSchema,
  Refusal,
} from '@warkat/rules';
import { jsonOnePage, onePage, pageLimit } from '../../database/paging.js';
import { jsonRow, jsonRows, sql } from '../../database/sql.js';
import { readAsUser, sendJson } from '../../http/access.js';
import { isTaskFilter, tasksPage } from '../dispositions/lists.js';
import { searchPage } from '../search/page.js';
import { letterId } from './change.js';
import { countsJson } from './counts.js';
import { boxPage } from './lists.js';
import { listOpenings, recordOpening } from './openings.js';
import { letterJson, loadLetter, present, rowColumns } from './view.js';
import { ownCopy, visible } from './visibility.js';

export const listLetters = sendJson((request, { today }) => {
  const query = parse(listSchema, request.query);
  if (query.q) return searchPage(query, today);
  return (isTaskFilter(query) ? tasksPage : boxPage)(query, today);
});

export const readCounts = sendJson((_request, { today }) => countsJson(today));

export async function readLetter(request) {
  const found = JSON.parse(await readAsUser(request, () => letterJson(letterId(request))));
  if (!found) throw new Refusal('no_access');
  const { user, server } = request;
  await recordOpening(server.database, { user, ...server.time() }, found);
  return present(user, found);
}

/** A page of whole letters for a phone to keep, and the ids of those that it must not. */
export async function readBatch(request) {
  const answer = await readAsUser(request, () => {
    const { ids } = parse(batchSchema, { ids: request.query.ids?.toString().split(',') });
    return jsonRows(
      sql`select asked.id, ${letterJson(sql`asked.id`)} as letter from unnest(${ids}::uuid[]) asked (id)`,
    );
  });
  const asked = JSON.parse(answer);
  const seen = asked.flatMap(({ letter }) => letter ?? []);
  return {
    items: seen
      .filter((letter) => !isConfidential(letter))
      .map((letter) => present(request.user, letter)),
    confidential_ids: seen.filter(isConfidential).map(({ id }) => id),
    refused_ids: asked.filter(({ letter }) => !letter).map(({ id }) => id),
  };
}

/** Of the letters that a phone holds, those that it no longer may. */
export const recheckLetters = sendJson((request) => {
  const { ids } = parse(recheckSchema, request.body);
  return jsonRow(sql`
    select coalesce(json_agg(asked.id) filter (where c.confidential), '[]') as confidential_ids,
      coalesce(json_agg(asked.id) filter (where c.id is null), '[]') as refused_ids
    from unnest(${ids}::uuid[]) asked (id) left join lateral (${ownCopy(sql`asked.id`)}) c on true`);
});

/** Letters that the unit has already registered from this sender under this number. */
export const findDuplicates = sendJson((request) => {
  const { sender_external, number } = parse(duplicatesSchema, request.query);
  const found = sql`
    select ${rowColumns} from letters l join copies c on c.letter_id = l.id
    where l.direction = 'incoming_external' and l.unit_id = me.unit_id and lower(l.number) = lower(${number})
      and lower(l.sender_external) = lower(${sender_external}) and ${visible}
    order by c.position desc ${pageLimit}`;
  return jsonOnePage(found);
});

export async function readOpenings(request) {
  const { user, server } = request;
  const letter = await loadLetter(server.database, user, letterId(request), { brief: true });
  if (!letter) throw new Refusal('no_access');
  if (user.role !== 'head') throw new Refusal('not_allowed');
  return onePage(await listOpenings(server.database, user, letter));
}
