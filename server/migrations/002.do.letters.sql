create table letters (
  id uuid primary key,
  -- The unit that wrote or registered the letter.
  unit_id uuid not null references units,
  direction text not null check (direction in ('incoming_external', 'internal', 'outgoing_external')),
  -- "archived" is a state of a unit's copy, not of the letter.
  state text not null check (state in ('draft', 'awaiting_approval', 'returned', 'sent')),
  classification text not null check (classification in ('ordinary', 'restricted', 'confidential')),
  priority text not null check (priority in ('normal', 'urgent', 'very_urgent')),
  version int not null default 1,
  number text check (number <> ''),
  -- Set only when the number came from the unit's counter.
  number_year int,
  number_seq int,
  letter_date date not null,
  subject text not null check (char_length(subject) between 1 and 200),
  sender_unit_id uuid generated always as (case when direction <> 'incoming_external' then unit_id end) stored,
  sender_external text,
  external_addressee text,
  -- Names as they stood when the letter was sent.
  sender_unit_name text,
  sender_unit_code text,
  signer_name text,
  signer_rank text,
  signer_post text,
  signer_acting boolean not null default false,
  -- For list rows: the first recipient unit, and how many there are.
  first_recipient_name text,
  recipient_count int not null default 0,
  reply_to_id uuid references letters,
  -- The first letter of the exchange; null on that letter itself.
  thread_id uuid references letters,
  created_by uuid not null references users,
  submitted_by uuid references users,
  approved_by uuid references users,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  sent_at timestamptz,
  -- Set on a letter from an old agenda book, so that the same row is taken once.
  import_key text,
  return_note text,
  summary text,
  body text,
  constraint numbered_when_sent check ((state = 'sent') = (number is not null)),
  constraint sent_by_a_head check (
    state <> 'sent' or direction = 'incoming_external' or import_key is not null
    or num_nulls(approved_by, sent_at, number_year, number_seq, signer_name, sender_unit_name) = 0),
  constraint registered_in_full check (
    direction <> 'incoming_external'
    or (state = 'sent' and sender_external is not null and char_length(number) <= 60)),
  constraint addressed_when_submitted check (
    state in ('draft', 'returned') or direction = 'incoming_external'
    or recipient_count > 0 or external_addressee is not null),
  constraint returned_with_note check (state <> 'returned' or return_note is not null)
);
create unique index letters_sequence on letters (unit_id, number_year, number_seq) where number_seq is not null;
create unique index letters_number on letters (number) where number_seq is not null;
create unique index letters_import on letters (unit_id, import_key) where import_key is not null;
create index letters_sender_number on letters (unit_id, lower(number)) where direction = 'incoming_external';
create index letters_thread on letters (thread_id) where thread_id is not null;
create index letters_reply on letters (reply_to_id) where reply_to_id is not null;

create trigger sent_is_final before update on letters for each row
  when (old.state = 'sent' and (old.direction <> 'incoming_external'
    or (new.direction, new.unit_id) <> (old.direction, old.unit_id)))
  execute function refuse_change();
create trigger only_drafts_go before delete on letters for each row
  when (old.state <> 'draft') execute function refuse_change();

create table letter_recipients (
  letter_id uuid not null references letters on delete cascade,
  unit_id uuid not null references units,
  kind text not null check (kind in ('to', 'copy')),
  position int not null,
  -- Filled when the letter is sent.
  unit_name text,
  unit_code text,
  primary key (letter_id, unit_id)
);

-- A unit's own copy of a letter: in its Outbox, or delivered to its Inbox.
create sequence copy_positions;
create table copies (
  id uuid primary key default gen_random_uuid(),
  letter_id uuid not null references letters on delete cascade,
  unit_id uuid not null references units,
  -- Inbox and Outbox are ordered by (listed_on, position), Archive by (letter_date, position).
  position bigint not null default nextval('copy_positions'),
  listed_on date not null,
  -- Grows whenever what this unit sees of the letter changes, so that phones know what to fetch.
  revision int not null default 1,
  incoming boolean not null,
  received_at timestamptz,
  received_date date,
  -- The year is null on a number taken from an old agenda book.
  agenda_year int,
  agenda_number int,
  read_at timestamptz,
  -- Stays when a disposition makes the letter unread again.
  first_read_at timestamptz,
  -- Of the dispositions that this unit gave: is any open, or are all done?
  progress text check (progress in ('open', 'done')),
  archived_at timestamptz,
  category_id uuid references archive_categories,
  -- Mirrors of the letter, kept by the triggers below, so that a list filters on one table.
  state text not null,
  direction text not null,
  letter_date date not null,
  confidential boolean not null,
  urgent boolean not null,
  origin_unit_id uuid not null,
  -- The author, until the letter is sent.
  drafter_id uuid,
  unique (letter_id, unit_id, incoming),
  constraint delivered_when_sent check (not incoming or (state = 'sent' and num_nulls(received_at, received_date) = 0)),
  constraint archived_under_category check ((archived_at is null) = (category_id is null))
) with (fillfactor = 90);
alter sequence copy_positions owned by copies.position;

create unique index copies_agenda on copies (unit_id, agenda_year, agenda_number) where agenda_year is not null;
create index copies_live on copies (unit_id, incoming, listed_on, position) where archived_at is null;
create index copies_unread on copies (unit_id, listed_on, position)
  where incoming and archived_at is null and read_at is null;
create index copies_urgent on copies (unit_id, listed_on, position)
  where incoming and archived_at is null and urgent;
create index copies_unsent on copies (unit_id, state, listed_on, position) where state <> 'sent';
create index copies_archive on copies (unit_id, letter_date, position) where archived_at is not null;
create index copies_archive_category on copies (category_id, unit_id, letter_date, position)
  where category_id is not null;
create index copies_archive_direction on copies (unit_id, direction, letter_date, position)
  where archived_at is not null;
create index copies_exchange on copies (unit_id, origin_unit_id, letter_date, position);

create function mirror_letter() returns trigger language plpgsql as $$
begin
  select state, direction, letter_date, classification = 'confidential', priority <> 'normal',
         unit_id, case when state <> 'sent' then created_by end
    into new.state, new.direction, new.letter_date, new.confidential, new.urgent,
         new.origin_unit_id, new.drafter_id
    from letters where id = new.letter_id;
  return new;
end $$;
create trigger mirror_letter
  before insert or update of state, direction, letter_date, confidential, urgent, origin_unit_id, drafter_id
  on copies for each row execute function mirror_letter();

create function refresh_mirrors() returns trigger language plpgsql as $$
begin
  update copies set state = new.state where letter_id = new.id;
  return null;
end $$;
create trigger refresh_mirrors after update on letters for each row
  when ((old.state, old.direction, old.letter_date, old.classification, old.priority)
    <> (new.state, new.direction, new.letter_date, new.classification, new.priority))
  execute function refresh_mirrors();

create trigger only_drafts_go before delete on copies for each row
  when (old.state <> 'draft') execute function refuse_change();

create table dispositions (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated by default as identity,
  -- The giving unit's incoming copy.
  delivery_id uuid not null references copies,
  letter_id uuid not null references letters,
  from_unit_id uuid not null references units,
  from_user uuid not null references users,
  to_user uuid references users,
  to_unit_id uuid references units check (to_unit_id <> from_unit_id),
  -- Names as they stood when it was given.
  from_name text not null,
  to_name text not null,
  instruction text not null check (char_length(instruction) between 1 and 1000),
  due_date date,
  state text not null default 'open' check (state in ('open', 'done', 'withdrawn')),
  created_at timestamptz not null,
  done_at timestamptz,
  report text,
  -- Whether the recipient's unit has archived the letter.
  archived boolean not null default false,
  holder_id uuid not null generated always as (coalesce(to_user, to_unit_id)) stored,
  -- One sort key for "Disposed to me": open tasks first, each group newest first.
  standing bigint not null generated always as
    (position + case when state = 'open' then 1000000000000 else 0 end) stored,
  constraint one_recipient check (num_nonnulls(to_user, to_unit_id) = 1),
  constraint dated_when_done check ((state = 'done') = (done_at is not null))
);
create index dispositions_letter on dispositions (letter_id, holder_id);
create index dispositions_delivery on dispositions (delivery_id);
create index dispositions_held on dispositions (holder_id, standing)
  where state = 'open' or (state = 'done' and not archived);
create index dispositions_open on dispositions (holder_id, standing) where state = 'open';
create index dispositions_given on dispositions (from_unit_id, state, position);
create index dispositions_giver on dispositions (from_user, from_unit_id, position);
create trigger permanent before delete or truncate on dispositions execute function refuse_change();

-- One row for each file under FILES_DIR. Letters that attach the same bytes share it.
create table files (
  sha256 text primary key check (sha256 ~ '^[0-9a-f]{64}$'),
  mime text not null check (mime in ('application/pdf', 'image/jpeg', 'image/png')),
  size_bytes int not null check (size_bytes between 1 and 20971520),
  storage_path text not null generated always as (left(sha256, 2) || '/' || sha256) stored,
  page_count int
);

create table attachments (
  id uuid primary key,
  position bigint not null generated by default as identity,
  letter_id uuid not null references letters on delete cascade,
  file_name text not null check (file_name <> ''),
  -- Null while the file is announced but not yet uploaded.
  sha256 text references files,
  size_bytes int,
  uploaded_by uuid not null references users,
  withdrawn_at timestamptz
);
create index attachments_letter on attachments (letter_id);
create index attachments_file on attachments (sha256);

-- Files that a draft has let go of, to be removed from the disk unless another letter holds them.
create table released_files (sha256 text not null);

create function release_file() returns trigger language plpgsql as $$
begin
  insert into released_files values (old.sha256);
  return null;
end $$;
create trigger release_file after delete on attachments for each row
  when (old.sha256 is not null) execute function release_file();

create function refuse_if_sent() returns trigger language plpgsql as $$
begin
  if exists (select from letters where id in (old.letter_id, new.letter_id)
             and state = 'sent' and direction <> 'incoming_external') then
    raise exception '% on % is refused: the letter is sent', tg_op, tg_table_name
      using errcode = 'restrict_violation';
  end if;
  return coalesce(new, old);
end $$;
create trigger sent_is_final before insert or update or delete on letter_recipients
  for each row execute function refuse_if_sent();
create trigger sent_is_final before insert or update or delete on attachments
  for each row execute function refuse_if_sent();
create trigger permanent before truncate on letter_recipients execute function refuse_change();
create trigger permanent before truncate on attachments execute function refuse_change();

create function limit_attachments() returns trigger language plpgsql as $$
begin
  if (select count(*) from attachments where letter_id = new.letter_id and withdrawn_at is null) > 10 then
    raise exception 'a letter holds at most 10 attachments'
      using errcode = 'check_violation', constraint = 'ten_attachments';
  end if;
  return null;
end $$;
create trigger ten_attachments after insert on attachments for each row execute function limit_attachments();

create table letter_events (
  id uuid not null default gen_random_uuid(),
  position bigint not null generated by default as identity,
  letter_id uuid not null references letters on delete cascade,
  -- The unit in which it happened, and one more unit that may see it. Every holder sees "sent".
  unit_id uuid not null references units,
  shared_with uuid references units,
  actor_id uuid not null references users,
  -- Names as they stood at the time.
  actor_name text not null,
  unit_name text not null,
  kind text not null check (kind in (
    'created', 'edited', 'submitted', 'taken_back', 'returned', 'sent', 'received', 'read',
    'corrected', 'file_added', 'file_removed', 'disposed', 'done', 'withdrawn', 'archived',
    'unarchived', 'printed', 'imported')),
  note text,
  -- Of a correction: { field: { from, to } }.
  changes jsonb,
  at timestamptz not null,
  primary key (letter_id, position)
);

-- Events go only with a deleted draft.
create function refuse_while_letter_lives() returns trigger language plpgsql as $$
begin
  if exists (select from letters where id = old.letter_id) then
    raise exception 'DELETE on letter_events is refused: the record is permanent'
      using errcode = 'restrict_violation';
  end if;
  return old;
end $$;
create trigger kept_with_letter before delete on letter_events for each row
  execute function refuse_while_letter_lives();
create trigger permanent before update or truncate on letter_events execute function refuse_change();

-- Each time the server handed out a confidential letter or one of its files.
-- No foreign key to letters: the record outlives a deleted draft.
create table openings (
  position bigint not null generated by default as identity,
  letter_id uuid not null,
  unit_id uuid not null references units,
  user_id uuid not null references users,
  attachment_id uuid,
  at timestamptz not null,
  primary key (letter_id, unit_id, position)
);
create trigger permanent before update or delete or truncate on openings execute function refuse_change();

-- Idempotency-Key headers that have taken effect.
create table retry_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  call text not null,
  -- What the call made, when the server chose its id.
  made_id uuid not null,
  at timestamptz not null,
  primary key (user_id, key)
);

-- Removing a user or a unit asks whether anything refers to it.
create index on letters (unit_id);
create index on letters (created_by);
create index on letters (submitted_by) where submitted_by is not null;
create index on letters (approved_by) where approved_by is not null;
create index on letter_recipients (unit_id);
create index on dispositions (to_user) where to_user is not null;
create index on dispositions (to_unit_id) where to_unit_id is not null;
create index on attachments (uploaded_by);
create index on letter_events (actor_id);
create index on letter_events (unit_id);
create index on letter_events (shared_with) where shared_with is not null;
create index on openings (user_id);
create index on openings (unit_id);
