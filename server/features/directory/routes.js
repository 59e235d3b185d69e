// What the app's pickers offer.
import { browseSchema, parse } from '@warkat/rules';
import { onePage } from '../../database/paging.js';
import { sql } from '../../database/sql.js';
import { access } from '../../http/access.js';
import { listCategories } from '../admin/categories.js';

const units = sql`
  select u.id, u.code, u.name, u.parent_id, u.active,
    exists (select from users where unit_id = u.id and role = 'head' and active) as has_head
  from units u where u.active order by lower(u.name), u.id`;

const colleaguesOf = (user) => sql`
  select id, full_name, rank, post, role from users
  where unit_id = ${user.unit_id} and active and role <> 'admin' order by lower(full_name), id`;

// Confidential letters are left out, so that a suggestion never hints at one.
const recentRecipientsOf = (user) => sql`
  select holder_id as id from (
    select d.holder_id, d.position from dispositions d join copies c on c.id = d.delivery_id
    where d.from_user = ${user.id} and d.from_unit_id = ${user.unit_id} and not c.confidential
    order by d.position desc limit 40) latest
  group by holder_id order by count(*) desc, max(position) desc limit 6`;

export async function directoryRoutes(app) {
  const { database } = app;
  const whole =
    (query) =>
    async ({ user }) =>
      onePage(await database.all(query(user)));

  app.get(
    '/units',
    access('account'),
    whole(() => units),
  );
  app.get('/colleagues', access('member'), whole(colleaguesOf));
  app.get('/recent-recipients', access('member'), whole(recentRecipientsOf));
  app.get('/categories', access('account'), async ({ query }) =>
    listCategories(database, parse(browseSchema, query), { activeOnly: true }),
  );
}
