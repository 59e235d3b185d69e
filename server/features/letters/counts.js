import { jsonRow, sql } from '../../database/sql.js';
import { countGiven, countTasks } from '../dispositions/lists.js';
import { BOXES, FILTERS, inState } from './lists.js';
import { visible } from './visibility.js';

const count = (box, condition) =>
  sql`(select count(*) from copies c where ${BOXES[box].holds} and ${condition} and ${visible})`;

/** The badges and the Today card. Each figure is the length of the list that it opens. */
export const countsJson = (today) =>
  jsonRow(sql`
    select ${count('inbox', FILTERS.unread())} as unread,
      ${count('inbox', FILTERS.today(today))} as today,
      ${count('outbox', inState('awaiting_approval'))} as awaiting_approval,
      ${count('outbox', FILTERS.returned_to_me())} as returned_to_me,
      ${countTasks('open_tasks', today)} as open_tasks,
      ${countTasks('overdue', today)} as overdue,
      ${countGiven('overdue', today)} as given_overdue,
      (select count(*) from unseen_flags
       where me.role = 'head' and user_id = me.id and unit_id = me.unit_id) as log_flags`);
