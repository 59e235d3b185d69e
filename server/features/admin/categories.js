import { categorySchema } from '@warkat/rules';
import {
  jsonPage,
  pageLimit,
  readCursor,
  textFromCursor,
  textToCursor,
} from '../../database/paging.js';
import { findAll } from '../../database/references.js';
import { allOf, sql } from '../../database/sql.js';
import { hasWords } from './browse.js';

export const CATEGORY = {
  kind: 'category',
  table: 'archive_categories',
  schema: categorySchema,
  select: sql`select r.* from archive_categories r`,
  logged: ['code', 'name', 'retention_years', 'active'],
};

/** Refuses a `category_id` under which nothing can be filed. */
export const checkCategory = (db, id) =>
  findAll(db, 'category_id', [id], sql`select id from archive_categories where active`);

export function categoriesPage({ q, cursor }, { activeOnly } = {}) {
  const wanted = allOf(
    activeOnly && sql`active`,
    hasWords(sql`code || ' ' || name`, q),
    cursor && sql`lower(code) > ${textFromCursor(readCursor(cursor, /^([0-9a-f]+)$/)[0])}`,
  );
  return jsonPage(
    sql`select *, ${textToCursor(sql`lower(code)`)} as cursor from archive_categories where ${wanted} order by lower(code) ${pageLimit}`,
  );
}
