import { invalid, LIMITS } from '@warkat/rules';
import { jsonRows, raw, sql } from './sql.js';

/** One row more than a page, which tells whether another page follows. */
export const pageLimit = raw(`limit ${LIMITS.pageSize + 1}`);
const pageSize = raw(String(LIMITS.pageSize));

/** `{ items, next_cursor }` as JSON, from an ordered query that has a `cursor` column and pageLimit. */
export const jsonPage = (query) => sql`(
  select json_build_object(
    'items', coalesce(to_json(found[:${pageSize}]), '[]'),
    'next_cursor', case when cardinality(found) > ${pageSize} then cursors[${pageSize}] end)
  from (select array_agg(r) as found, array_agg(r.cursor) as cursors from (${query}) r) page)`;

/** The parts of a cursor, by the groups of a pattern. */
export function readCursor(cursor, pattern) {
  const parts = pattern.exec(cursor);
  if (!parts) throw invalid({ cursor: 'malformed' });
  return parts.slice(1);
}

export const numberCursor = (cursor) => readCursor(cursor, /^(\d{1,15})$/)[0];

/** A text as part of a cursor, and the reverse, in a form that needs no escaping in an address. */
export const textToCursor = (column) => sql`encode(convert_to(${column}, 'UTF8'), 'hex')`;
export const textFromCursor = (hex) => Buffer.from(hex, 'hex').toString().replaceAll('\0', '');

/** A list that is short enough to come whole. */
export const onePage = (items) => ({ items, next_cursor: null });
export const jsonOnePage = (query) =>
  sql`json_build_object('items', ${jsonRows(query)}, 'next_cursor', null)`;
