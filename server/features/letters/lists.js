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

const writtenIn = ({ year, from, to }, day) =>
  allOf(
    year && sql`${day} between ${`${year}-01-01`} and ${`${year}-12-31`}`,
    from && sql`${day} >= ${from}`,
    to && sql`${day} <= ${to}`,
  );

/** What a list query asks of a copy `c`, apart from its box and its search text. */
export const narrowedBy = (query, today) =>
  allOf(
    visible,
    FILTERS[query.filter]?.(today),
    query.state && inState(query.state),
    query.direction && sql`c.direction = ${query.direction}`,
    query.category_id && sql`c.category_id = ${query.category_id}`,
    query.unit_id && withParty(query.unit_id),
    writtenIn(query, raw('c.letter_date')),
  );

function readPlace(cursor) {
  const [day, position] = readCursor(cursor, /^(.{10})\.(\d{1,15})$/);
  if (!isDay(day) || !yearOf(day)) throw invalid({ cursor: 'malformed' });
  return { day, position };
}

const walk = ({ listed, order }, limit, ...also) =>
  sql`select * from copies c where ${allOf(listed, ...also)} ${order} ${limit}`;

const byWayOfTheirCopies = (query, { listed, start }, limit) => sql`
  select c.* from copies theirs, lateral (
    select * from copies where letter_id = theirs.letter_id and unit_id = me.unit_id and not incoming offset 0) c
  where theirs.incoming and theirs.unit_id = ${query.unit_id} and theirs.origin_unit_id = me.unit_id
    and ${allOf(writtenIn(query, raw('theirs.letter_date')), start && sql`theirs.letter_date <= ${start.day}`, listed)}
  order by theirs.letter_date desc, c.position desc ${limit}`;

/**
 * The archive's exchange with one unit, without a walk through all the rest: what came from there,
 * and what went there, which is found by way of that unit's copies unless a category narrows more.
 */
const newestWithParty = (query, list, limit) => sql`
  select * from (
    (${walk(list, limit, sql`c.incoming and c.origin_unit_id = ${query.unit_id}`)})
    union all
    (${query.category_id ? walk(list, limit, sql`not c.incoming`) : byWayOfTheirCopies(query, list, limit)})) c
  ${list.order} ${limit}`;

const firstCopies = ({ newest }) => newest(pageLimit);

/** One page of Inbox, Outbox or Archive for `me`, as JSON. A search brings its `pick` and `columns`. */
export function boxPage(query, today, { pick = firstCopies, columns = empty } = {}) {
  const { holds, day } = BOXES[query.box];
  const start = query.cursor && readPlace(query.cursor);
  const after =
    start && sql`(${day}, c.position) < (${start.day}::date, ${start.position}::bigint)`;
  const listed = allOf(holds, narrowedBy(query, today), after);
  const order = sql`order by ${day} desc, c.position desc`;
  const list = { listed, order, start };
  const newest = (limit) =>
    query.box === 'archive' && query.unit_id
      ? newestWithParty(query, list, limit)
      : walk(list, limit);

  return jsonPage(sql`
    select ${rowColumns}, ${day} || '.' || c.position as cursor ${columns}
    from (${pick({ newest, holds, listed, day })}) c join letters l on l.id = c.letter_id
    ${order}`);
}
