import { categorySchema } from '@warkat/rules';
import {
  jsonPage,
  pageLimit,
  readCursor,
  textFromCursor,
  textToCursor,
} from '../../database/paging.js';
import { allOf, sql } from '../../database/sql.js';
import { hasWords } from './records.js';

export const CATEGORY = {
  kind: 'category',
  table: 'archive_categories',
  schema: categorySchema,
  select: sql`select r.* from archive_categories r`,
  logged: ['code', 'name', 'retention_years', 'active'],
};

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
