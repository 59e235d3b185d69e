// What the database holds is asked of PostgreSQL, so that a new table needs no change here.
// Only the current schema counts: the job queue has its own, and fills itself again.

const TABLES = `
  select oid, relname from pg_class
  where relkind = 'r' and relname <> 'schemaversion'
    and relnamespace = (select oid from pg_namespace where nspname = current_schema())`;

const rowsOf = async (client, text) => (await client.query(text)).rows;

/** `{ name, columns }` of each table, less the columns that PostgreSQL computes. */
export const listTables = (client) =>
  rowsOf(
    client,
    `select relname as name, array(
       select attname::text from pg_attribute
       where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum) as columns
     from (${TABLES}) t order by name`,
  );

/** `{ name: last value }` of each sequence that has been used. */
export async function readSequences(client) {
  const [{ sequences }] = await rowsOf(
    client,
    `select json_object_agg(sequencename, last_value) as sequences
     from pg_sequences where schemaname = current_schema() and last_value is not null`,
  );
  return sequences ?? {};
}

/** The statements that `remove` and `rebuild` each index, key and table's triggers, in the order of rebuilding. */
export const listFittings = (client) =>
  rowsOf(
    client,
    `with tables as (${TABLES})
     select case contype when 'f' then 2 else 1 end as stage,
       format('alter table %I drop constraint %I', relname, conname) as remove,
       format('alter table %I add constraint %I %s', relname, conname, pg_get_constraintdef(c.oid)) as rebuild
     from pg_constraint c join tables t on t.oid = conrelid where contype in ('p', 'u', 'f')
     union all
     select 1, format('drop index %s', indexrelid::regclass), concat(pg_get_indexdef(indexrelid), (
       select string_agg(format('; alter index %s alter column %s set statistics %s', indexrelid::regclass, attnum, attstattarget), '')
       from pg_attribute where attrelid = indexrelid and attstattarget >= 0))
     from pg_index join tables t on t.oid = indrelid
     where not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
     union all
     select 3, format('alter table %I disable trigger user', relname), format('alter table %I enable trigger user', relname)
     from tables
     order by stage, remove`,
  );
