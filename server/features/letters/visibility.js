// Who sees what. Every list, count, search, file, form, export and signal goes through `visible`.
// Fragments use three names: `me` (the user), `c` (a copy) and `l` (its letter).
import { sql } from '../../database/sql.js';

/** Whether `me` may see the copy `c`. */
export const visible = sql`(
  c.unit_id = me.unit_id and me.role <> 'admin' and (
    not c.confidential or me.role = 'head' or c.drafter_id is not distinct from me.id
    or exists (
      select from dispositions given
      where given.letter_id = c.letter_id and given.holder_id = me.id
        and given.from_unit_id = c.unit_id and given.state <> 'withdrawn' offset 0)))`;

/** The copy through which `me` sees a letter. A unit that got its own letter back sees the delivery. */
export const ownCopy = (letterId, seen = visible) =>
  sql`select c.* from copies c where c.letter_id = ${letterId} and ${seen} order by c.incoming desc limit 1`;

/** `me`, for a query about a user who has already been admitted. */
export const asUser = (user) => sql`(
  select ${user.id}::uuid as id, ${user.role}::text as role, ${user.unit_id}::uuid as unit_id,
    ${user.acting}::boolean as acting) me`;
