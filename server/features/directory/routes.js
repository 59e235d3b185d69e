// What the app's pickers offer.
import { jsonOnePage } from '../../database/paging.js';
import { sql } from '../../database/sql.js';
import { access, sendJson } from '../../http/access.js';
import { browse } from '../admin/browse.js';
import { categoriesPage } from '../admin/categories.js';

const units = sql`
  select u.id, u.code, u.name, u.parent_id, u.active,
    exists (select from users where unit_id = u.id and role = 'head' and active) as has_head
  from units u where u.active order by lower(u.name), u.id`;

const colleagues = sql`
  select id, full_name, rank, post, role from users
  where unit_id = me.unit_id and active and role <> 'admin' order by lower(full_name), id`;

// Confidential letters are left out, so that a suggestion never hints at one.
const recentRecipients = sql`
  select holder_id as id from (
    select d.holder_id, d.position from dispositions d join copies c on c.id = d.delivery_id
    where d.from_user = me.id and d.from_unit_id = me.unit_id and not c.confidential
    order by d.position desc limit 40) latest
  group by holder_id order by count(*) desc, max(position) desc limit 6`;

const account = access('account', { readsAsUser: true });
const member = access('member', { readsAsUser: true });
const whole = (query) => sendJson(() => jsonOnePage(query));

export async function directoryRoutes(app) {
  app.get('/units', account, whole(units));
  app.get('/colleagues', member, whole(colleagues));
  app.get('/recent-recipients', member, whole(recentRecipients));
  app.get('/categories', account, browse(categoriesPage, { activeOnly: true }));
}
