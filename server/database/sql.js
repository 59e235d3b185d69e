import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

// Table and column names come from this code and from parsed schemas, never from a request.
const pairs = (row) => Object.entries(row).map(([column, value]) => sql`${raw(column)} = ${value}`);

export const insertRow = (table, row) =>
  sql`insert into ${raw(table)} (${raw(Object.keys(row).join())}) values (${join(Object.values(row))})`;

export const updateRow = (table, id, row) =>
  sql`update ${raw(table)} set ${join(pairs(row))} where id = ${id}`;

/** The conditions that are given, joined by AND. */
export const allOf = (...conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' and ');

/** A query's rows as a JSON array, in the query's order. */
export const jsonRows = (query) => sql`(select coalesce(json_agg(r), '[]') from (${query}) r)`;

/** A query's one row as a JSON object, or null. */
export const jsonRow = (query) => sql`(select row_to_json(r) from (${query}) r)`;
