import { jsonRow, raw, sql } from '../../database/sql.js';

const BEFORE = raw('40');
const LENGTH = raw('140');

// The places of a letter `l`, from the least obvious to the most.
const contentPlaces = sql`
  (select 'attachment' as field, f.text, a.file_name, f.folded
   from attachments a, lateral (select * from file_texts where sha256 = a.sha256 offset 0) f
   where a.letter_id = l.id and a.withdrawn_at is null order by a.position)
  union all select 'body', l.body, null, fold_text(l.body)
  union all select 'summary', l.summary, null, fold_text(l.summary)`;

const headingPlaces = sql`
  select 'addressee' as field, l.external_addressee as text
  union all (
    select 'addressee', coalesce(r.unit_name, (select name from units where id = r.unit_id))
    from letter_recipients r where r.letter_id = l.id and l.direction <> 'incoming_external' order by r.position)
  union all select 'agenda_number', c.agenda_number::text
  union all select 'sender', coalesce(l.sender_external, l.sender_unit_name)
  union all select 'number', l.number
  union all select 'subject', l.subject`;

const firstPlace = sql`
  select * from (
    select field, text, file_name, regexp_instr(folded collate "C", (select pattern from asked)) as at
    from (${contentPlaces} offset 0) place
    union all
    select field, text, null, (
      select min(nullif(strpos(fold_text(text), piece), 0)) from (select unnest(pieces) as piece from asked) word)
    from (${headingPlaces} offset 0) place where text is not null
    offset 0) place
  where at > 0 limit 1`;

// Folding spells out ligatures and the like, so `at` counts in a text where they are spelled out,
// as they already are in a file's.
const excerpt = sql`case when octet_length(text) <= ${LENGTH} then text else (
  select concat(case when at > ${BEFORE} + 1 then '…' end, left(piece, ${LENGTH}), case when length(piece) > ${LENGTH} then '…' end)
  from (select substr(case when field = 'attachment' or text is nfkc normalized then text else normalize(text, nfkc) end,
          greatest(at - ${BEFORE}, 1), ${LENGTH} + 1) as piece offset 0) cut) end`;

/** Why the letter `l` matched. A confidential one is read only by opening it, which is recorded. */
export const reason = jsonRow(sql`
  select field,
    case when not c.confidential then replace(${excerpt}, chr(10), ' ') end as excerpt,
    case when not c.confidential then file_name end as file_name
  from (${firstPlace}) place`);
