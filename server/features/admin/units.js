import { invalid, unitSchema } from '@warkat/rules';
import { sql } from '../../database/sql.js';

async function refuseCircle({ db }, unit, after) {
  if (!after?.parent_id) return;
  const circle = await db.one(sql`
    with recursive above (id) as (
      select ${after.parent_id}::uuid union select u.parent_id from units u join above using (id))
    select from above where id = ${unit.id}`);
  if (circle) throw invalid({ parent_id: 'own_ancestor' });
}

/** Until a letter is sent, its row names its first recipient as that unit is called now. */
async function renameInDrafts({ db }, unit, { name }) {
  if (name === unit.name) return;
  await db.all(sql`
    update letters set first_recipient_name = ${name}
    where state <> 'sent' and id in (
      select letter_id from copies c join letter_recipients r using (letter_id)
      where c.state <> 'sent' and r.unit_id = ${unit.id} and r.kind = 'to' and r.position = 1)`);
}

export const UNIT = {
  kind: 'unit',
  table: 'units',
  schema: unitSchema,
  select: sql`select r.*, parent.name as parent_name, parent.code as parent_code from units r left join units parent on parent.id = r.parent_id`,
  logged: ['code', 'name', 'parent_code', 'active'],
  unitOf: (unit) => unit.id,
  check: refuseCircle,
  settle: renameInDrafts,
};

export const listUnits = (db) => db.all(sql`${UNIT.select} order by lower(r.name), r.id`);
