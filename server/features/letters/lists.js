import { invalid, isDay, yearOf } from '@warkat/rules';
import { jsonPage, pageLimit, readCursor } from '../../database/paging.js';
import { allOf, empty, raw, sql } from '../../database/sql.js';
import { rowColumns } from './view.js';
import { visible } from './visibility.js';

export const BOXES = {
  inbox: { holds: sql`c.incoming and c.archived_at is null`, day: raw('c.listed_on') },
  outbox: { holds: sql`not c.incoming and c.archived_at is null`, day: raw('c.listed_on') },
  // A unit that got its own letter back archives both copies together, and lists the letter once.
  archive: {
    holds: sql`c.archived_at is not null
      and not (c.incoming and c.origin_unit_id = c.unit_id and c.direction <> 'incoming_external')`,
    day: raw('c.letter_date'),
  },
};

// Spelled out, so that the planner may use the index of unsent letters.
export const inState = (state) =>
  state === 'sent' ? sql`c.state = 'sent'` : sql`c.state <> 'sent' and c.state = ${state}`;

export const FILTERS = {
  unread: () => sql`c.incoming and c.read_at is null`,
  urgent: () => sql`c.urgent`,
  today: (today) => sql`c.listed_on = ${today}`,
  returned_to_me: () => sql`${inState('returned')}
    and (select me.id in (created_by, submitted_by) from letters where id = c.letter_id)`,
  past_retention: (today) => sql`
    c.letter_date < make_date(${yearOf(today)} - (select min(retention_years) from archive_categories), 1, 1)
    and c.letter_date < make_date(${yearOf(today)} - (select retention_years from archive_categories where id = c.category_id), 1, 1)`,
};

const withParty = (unitId) => sql`case
  when c.direction = 'incoming_external' then c.origin_unit_id = ${unitId} and c.origin_unit_id <> c.unit_id
  when c.incoming then c.origin_unit_id = ${unitId}
  else exists (select from letter_recipients r where r.letter_id = c.letter_id and r.unit_id = ${unitId} offset 0) end`;

/** What a list query asks of a copy `c`, apart from its box and its search text. */
export const narrowedBy = (query, today) =>
  allOf(
    visible,
    FILTERS[query.filter]?.(today),
    query.state && inState(query.state),
    query.direction && sql`c.direction = ${query.direction}`,
    query.category_id && sql`c.category_id = ${query.category_id}`,
    query.unit_id && withParty(query.unit_id),
    query.year && sql`c.letter_date between ${`${query.year}-01-01`} and ${`${query.year}-12-31`}`,
    query.from && sql`c.letter_date >= ${query.from}`,
    query.to && sql`c.letter_date <= ${query.to}`,
  );

function after(cursor, dayColumn) {
  const [day, position] = readCursor(cursor, /^(.{10})\.(\d{1,15})$/);
  if (!isDay(day) || !yearOf(day)) throw invalid({ cursor: 'malformed' });
  return sql`(${dayColumn}, c.position) < (${day}::date, ${position}::bigint)`;
}

const firstCopies = ({ listed, order }) =>
  sql`select * from copies c where ${listed} ${order} ${pageLimit}`;

/** One page of Inbox, Outbox or Archive for `me`, as JSON. A search brings its `pick` and `columns`. */
export function boxPage(query, today, { pick = firstCopies, columns = empty } = {}) {
  const { holds, day } = BOXES[query.box];
  const listed = allOf(holds, narrowedBy(query, today), query.cursor && after(query.cursor, day));
  const order = sql`order by ${day} desc, c.position desc`;
  return jsonPage(sql`
    select ${rowColumns}, ${day} || '.' || c.position as cursor ${columns}
    from (${pick({ listed, day, order })}) c join letters l on l.id = c.letter_id
    ${order}`);
}
