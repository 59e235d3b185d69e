import { invalid } from '@warkat/rules';
import { sql } from './sql.js';

/** The records with these ids, in their order. Refuses `field` unless `query` finds them all. */
export async function findAll(db, field, ids, query) {
  if (!ids.length) return [];
  const found = await db.all(sql`
    select found.* from unnest(${ids}::uuid[]) with ordinality as asked (id, place) join (${query}) found using (id)
    order by place`);
  if (found.length < ids.length) throw invalid({ [field]: 'unknown' });
  return found;
}
