import { jsonRow, raw, sql } from '../../database/sql.js';

const BEFORE = raw('40');
const LENGTH = raw('140');

// Each place gives (field, text, file_name), from the least obvious to the most.
const contentPlaces = sql`
  (select 'attachment' as field, (select text from file_texts where sha256 = a.sha256), a.file_name
   from attachments a where a.letter_id = l.id and a.withdrawn_at is null order by a.position)
  union all select 'body', l.body, null
  union all select 'summary', l.summary, null`;

const headingPlaces = sql`
  select 'addressee' as field, l.external_addressee as text, null as file_name
  union all (
    select 'addressee', coalesce(r.unit_name, (select name from units where id = r.unit_id)), null
    from letter_recipients r where r.letter_id = l.id and l.direction <> 'incoming_external' order by r.position)
  union all select 'agenda_number', c.agenda_number::text, null
  union all select 'sender', coalesce(l.sender_external, l.sender_unit_name), null
  union all select 'number', l.number, null
  union all select 'subject', l.subject, null`;

const firstPlace = sql`
  select * from (
    select *, regexp_instr(fold_text(text) collate "und-x-icu", (select pattern from asked)) as at
    from (${contentPlaces} offset 0) place
    union all
    select *, (select min(nullif(strpos(fold_text(text), piece), 0)) from (select unnest(pieces) as piece from asked) word)
    from (${headingPlaces} offset 0) place
    offset 0) place
  where at > 0 limit 1`;

// Folding spells out ligatures and the like, so `at` counts in a text where they are spelled out.
const excerpt = sql`case when length(text) <= ${LENGTH} then text else (
  select concat(case when start > 1 then '…' end, substr(spelled, start, ${LENGTH}),
    case when start + ${LENGTH} <= length(spelled) then '…' end)
  from (select greatest(at - ${BEFORE}, 1) as start,
          case when octet_length(text) = length(text) then text else normalize(text, nfkc) end as spelled
        offset 0) cut) end`;

/** Why the letter `l` matched. A confidential one is read only by opening it, which is recorded. */
export const reason = jsonRow(sql`
  select field,
    case when not c.confidential then replace(${excerpt}, e'\\n', ' ') end as excerpt,
    case when not c.confidential then file_name end as file_name
  from (${firstPlace}) place`);
