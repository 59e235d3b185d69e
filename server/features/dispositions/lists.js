// The tasks that `me` holds, and those that the unit has given out.
import { jsonPage, numberCursor, pageLimit } from '../../database/paging.js';
import { allOf, empty, raw, sql } from '../../database/sql.js';
import { narrowedBy } from '../letters/lists.js';
import { rowColumns } from '../letters/view.js';
import { visible } from '../letters/visibility.js';

const isOpen = (d) => sql`${d}.state = 'open'`;
const isOverdue = (d, today) => sql`${isOpen(d)} and ${d}.due_date < ${today}`;

const TASK_FILTERS = {
  disposed_to_me: (d) => sql`(${isOpen(d)} or (${d}.state = 'done' and not ${d}.archived))`,
  open_tasks: isOpen,
  overdue: isOverdue,
};
const GIVEN_STATUSES = { open: isOpen, overdue: isOverdue, done: (d) => sql`${d}.state = 'done'` };

export const isTaskFilter = ({ box, filter }) => box === 'inbox' && filter in TASK_FILTERS;

/** The SQL twin of `leads` in the rules. */
const leads = sql`(me.role = 'head' or (me.acting and not c.confidential))`;

/** A user holds the tasks given to them in their present unit and, as a head, those given to it. */
const holders = sql`(select me.id union all select me.unit_id where me.role = 'head' or me.acting) holder (id)`;
// As an OR, this would lead the planner to read and sort all of a holder's tasks for one page.
const isMine = (d) =>
  sql`case ${d}.holder_id when me.id then ${d}.from_unit_id = me.unit_id when me.unit_id then ${leads} end`;

/** The tasks `d` of `holder` with their copies `c`; of several on one letter, the foremost. */
function heldTasks(filter, today) {
  const [d, other] = [raw('d'), raw('other')];
  const matches = TASK_FILTERS[filter];
  return sql`
    dispositions d join copies c on c.letter_id = d.letter_id and c.unit_id = me.unit_id and c.incoming
    where d.holder_id = holder.id and ${isMine(d)} and ${matches(d, today)}
      and not exists (
        select from dispositions other
        where other.letter_id = d.letter_id and other.standing > d.standing
          and ${isMine(other)} and (${matches(other, today)}) is true offset 0)`;
}

export const countTasks = (filter, today) =>
  sql`(select count(*) from ${holders}, ${heldTasks(filter, today)} and ${visible})`;

/** A page of "Disposed to me" or one of its parts, as JSON. `also` is a further condition on `c`. */
export const tasksPage = (query, today, { also, columns = empty } = {}) =>
  jsonPage(sql`
    select ${rowColumns}, c.task, c.standing::text as cursor ${columns}
    from (select c.* from ${holders}, lateral (
            select c.*, d.standing,
              json_build_object('id', d.id, 'state', d.state, 'due_date', d.due_date,
                'instruction', case when not c.confidential then left(d.instruction, 120) end) as task
            from ${heldTasks(query.filter, today)}
              and ${allOf(narrowedBy(query, today), also, query.cursor && sql`d.standing < ${numberCursor(query.cursor)}`)}
            order by d.standing desc ${pageLimit}) c
          order by c.standing desc ${pageLimit}) c
      join letters l on l.id = c.letter_id
    order by c.standing desc`);

const givenTasks = (status, today) => sql`
  dispositions d join copies c on c.id = d.delivery_id
  where (me.role = 'head' or me.acting) and d.from_unit_id = me.unit_id
    and ${GIVEN_STATUSES[status](raw('d'), today)} and ${leads} and ${visible}`;

export const countGiven = (status, today) =>
  sql`(select count(*) from ${givenTasks(status, today)})`;

/** What is written about a confidential letter is read only by opening it, which is recorded. */
export const givenPage = ({ status, cursor }, today) =>
  jsonPage(sql`
    select d.id, d.letter_id, d.from_name, d.to_name, d.due_date, d.state, d.created_at, d.done_at,
      case when not d.confidential then d.instruction end as instruction,
      case when not d.confidential then d.report end as report,
      l.subject, l.number, l.classification, d.position::text as cursor
    from (select d.*, c.confidential
          from ${givenTasks(status, today)} and ${allOf(cursor && sql`d.position < ${numberCursor(cursor)}`)}
          order by d.position desc ${pageLimit}) d
      join letters l on l.id = d.letter_id
    order by d.position desc`);
