import { organizationSchema, parseChanges } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { differences } from '../../differences.js';
import { writeLog } from './log.js';

export const readOrganization = (db) =>
  db.one(sql`select letterhead, city, paper_size, number_format from organization`);

/** How far the organization has been set up. */
export const readOverview = (db) =>
  db.one(sql`
    select (select count(*) from units where active) as units,
      (select count(*) from archive_categories where active) as categories,
      (select count(*) from users where active and role <> 'admin') as users,
      (select cardinality(letterhead) > 0 from organization) as has_letterhead`);

export async function updateOrganization(change) {
  const before = await readOrganization(change.db);
  const after = parseChanges(organizationSchema, before, change.body);
  await change.db.all(sql`
    update organization set letterhead = ${after.letterhead}, city = ${after.city},
      paper_size = ${after.paper_size}, number_format = ${after.number_format}`);
  const changes = differences(Object.keys(before), before, after);
  if (Object.keys(changes).length)
    await writeLog(change, { action: 'updated', kind: 'organization', changes });
  return after;
}
