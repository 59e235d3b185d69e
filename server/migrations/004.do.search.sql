alter table files
  add column pages_read int not null default 0,
  add column reading_owed boolean not null default true;
create index files_owed on files (pages_read) where reading_owed;

-- What has been read from a file so far.
create table file_texts (
  sha256 text primary key references files on delete cascade,
  text text not null
);

-- The twin of foldText in the rules. Naming ICU makes it hold whatever the database's locale.
create function fold_text(text) returns text language sql immutable parallel safe as $$
  select case when octet_length($1) = length($1) then lower($1 collate "C") collate "default"
    else lower(regexp_replace(normalize($1, nfkd),
      '[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\u3099\u309a\ufe00-\ufe0f\ufe20-\ufe2f]',
      '', 'g') collate "und-x-icu") collate "default" end
$$;

-- A text's different words. The two limits keep them within the megabyte that a tsvector holds.
create function words_of(content text) returns tsvector language plpgsql immutable parallel safe as $$
begin
  return array_to_tsvector(array(
    select word
    from string_to_table(regexp_replace(fold_text(content) collate "und-x-icu", '[^[:alnum:] ]+', ' ', 'g') collate "C", ' ')
      with ordinality as found (word, place)
    where octet_length(word) between 1 and 32 group by word order by min(place) limit 25000));
end $$;

-- Every run of `size` characters (two or three) that lies within one word.
create function runs_of(content text, size int) returns text[] language plpgsql immutable parallel safe as $$
declare
  characters text[] := string_to_array(content, null);
begin
  return array(
    select run
    from (select unnest(characters) || unnest(characters[2:]) || left(unnest(characters[size:]), size - 2) as run) runs
    where strpos(run, ' ') = 0);
end $$;

-- A shelf is one unit's letters of one quarter. A search goes from shelf to shelf, newest first,
-- and stops when its page is full, so it never gathers all that a common word matches.
create function shelf_start(day date) returns date language sql immutable parallel safe as $$
  select date_trunc('quarter', day::timestamp)::date
$$;
create function shelf_of(unit_id uuid, day date) returns text language sql immutable parallel safe as $$
  select unit_id::text || '/' || (shelf_start(day) - date '2000-01-01')::text
$$;

-- What a letter is found by, once for all the units that hold it.
create view current_letter_texts as
select l.id as letter_id, held.shelves, held.agenda_numbers, fold_text(heading) as heading,
  words_of(concat_ws(' ', l.summary, l.body, (
    select string_agg(f.text, ' ' order by a.position) from attachments a join file_texts f using (sha256)
    where a.letter_id = l.id and a.withdrawn_at is null))) as words
from letters l,
  concat_ws(' ', l.number, l.subject, l.sender_external, l.sender_unit_name, l.external_addressee, (
    select string_agg(coalesce(r.unit_name, (select name from units where id = r.unit_id)), ' ' order by r.position)
    from letter_recipients r where r.letter_id = l.id)) heading,
  lateral (
    select array_to_tsvector(array_agg(shelf_of(c.unit_id, c.letter_date)) || array_agg(shelf_of(c.unit_id, c.listed_on))) as shelves,
      coalesce(string_agg(c.agenda_number::text, ' ' order by c.agenda_number), '') as agenda_numbers
    from copies c where c.letter_id = l.id having count(*) > 0) held;

-- Rows stay uncompressed while they fit a page, since a search reads hundreds of them.
create table letter_texts (
  letter_id uuid primary key references letters on delete cascade,
  shelves tsvector not null,
  agenda_numbers text not null,
  heading text not null,
  words tsvector not null
) with (toast_tuple_target = 8160);

-- Any piece of a heading is found through its runs of up to three characters.
create function piece_keys(content text) returns tsvector language plpgsql immutable parallel safe cost 10000
set search_path from current as $$
begin
  return array_to_tsvector(array_remove(string_to_array(content, null), ' ') || runs_of(content, 2) || runs_of(content, 3));
end $$;

-- Shelves, pieces and words share one index, so that the rarest of them leads each look-up.
create index letter_texts_keys on letter_texts
  using gin ((shelves || piece_keys(heading || ' ' || agenda_numbers) || words));
alter index letter_texts_keys alter column 1 set statistics 0;

create function all_of(keys tsvector) returns tsquery language sql immutable parallel safe as $$
  select replace(nullif(keys::text, ''), ' ', ' & ')::tsquery
$$;

-- A search text, taken apart. Each of its `pieces` must stand in a heading, or else its `words` in
-- the content. `keys` asks the index for the letters that may pass; `pattern` finds a word in a text.
create function parse_search(search text, out pieces text[], out words tsquery[], out keys tsquery, out pattern text)
language plpgsql stable parallel safe as $$
declare
  piece text;
  as_words tsquery;
  either tsquery;
begin
  for piece in
    select typed from string_to_table(fold_text(search), ' ') typed where typed <> '' group by 1 order by length(typed) desc
  loop
    as_words := all_of(words_of(piece));
    -- The Indonesian OCR data has no letter q, and reads Iqbal as Igbal.
    if piece like '%q%' then as_words := as_words || all_of(words_of(replace(piece, 'q', 'g'))); end if;
    pieces := pieces || piece;
    words := array_append(words, as_words);
    -- More keys than these would cost more than they narrow.
    continue when numnode(keys) > 100;
    either := all_of(array_to_tsvector(case when length(piece) < 3 then array[piece] else (runs_of(piece, 3))[:16] end));
    either := coalesce(either || as_words, either);
    keys := coalesce(keys && either, either);
  end loop;
  pattern := '\m(?:' || replace(nullif(array_to_string(tsvector_to_array(words_of(search)), '|'), ''), 'q', '[qg]') || ')\M';
end $$;

-- Runs as a transaction commits, when all its writes to the letter are done, so once is enough.
create function index_letter(id uuid) returns void language plpgsql as $$
declare
  previous text := current_setting('warkat.indexed_letter', true);
begin
  if previous = id::text then return; end if;
  -- Every search reads the index's list of pending entries. Only a bulk write may let it grow.
  perform set_config('warkat.indexed_letter', id::text, true),
    set_config('gin_pending_list_limit', case when previous <> '' then '2MB' else '64kB' end, true);
  -- Waits for another writer first, so that the next statement sees what that one wrote.
  perform from letter_texts where letter_id = id for update;
  insert into letter_texts as t select * from current_letter_texts where letter_id = id
  on conflict (letter_id) do update
    set (shelves, agenda_numbers, heading, words) = (excluded.shelves, excluded.agenda_numbers, excluded.heading, excluded.words)
    where t <> excluded;
end $$;

create function index_letters() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'letters' then perform index_letter(new.id);
    when 'file_texts' then
      perform index_letter(letter_id) from attachments where sha256 = new.sha256 order by letter_id;
    when 'units' then
      perform index_letter(letter_id) from letter_recipients where unit_id = new.id and unit_name is null order by letter_id;
    else perform index_letter(coalesce(new.letter_id, old.letter_id));
  end case;
  return null;
end $$;
create index letter_recipients_unsent on letter_recipients (unit_id) where unit_name is null;

-- A new letter is indexed through its first copy.
create constraint trigger index_new after insert on copies
  initially deferred for each row execute function index_letters();
create constraint trigger index_changed after update on copies initially deferred for each row
  when ((shelf_start(old.letter_date), shelf_start(old.listed_on), old.agenda_number)
    is distinct from (shelf_start(new.letter_date), shelf_start(new.listed_on), new.agenda_number))
  execute function index_letters();
create constraint trigger index_changed
  after update of number, subject, sender_external, sender_unit_name, external_addressee, summary, body on letters
  initially deferred for each row execute function index_letters();
create constraint trigger index_changed after insert or update or delete on letter_recipients
  initially deferred for each row execute function index_letters();
create constraint trigger index_changed after insert or update or delete on attachments
  initially deferred for each row execute function index_letters();
create constraint trigger index_changed after insert or update on file_texts
  initially deferred for each row execute function index_letters();
create constraint trigger index_changed after update on units
  initially deferred for each row when (old.name <> new.name) execute function index_letters();
