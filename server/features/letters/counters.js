import { sql } from '../../database/sql.js';

/**
 * Takes the next `letter` or `agenda` number of each unit. A counter stays locked until the change
 * ends, so a failed change leaves no gap. Units go in one order, so two senders cannot deadlock.
 */
export const takeNumbers = (kind, unitIds, year, count = 1) => sql`
  insert into number_counters as counter (unit_id, kind, year, last_seq)
  select id, ${kind}, ${year}, ${count} from unnest(${unitIds}::uuid[]) id order by id
  on conflict (unit_id, kind, year) do update set last_seq = counter.last_seq + excluded.last_seq
  returning unit_id, year, last_seq`;
