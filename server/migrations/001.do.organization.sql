-- The organization's settings: always exactly one row.
create table organization (
  only_row boolean primary key default true check (only_row),
  letterhead text[] not null default '{}' check (cardinality(letterhead) <= 3),
  city text,
  paper_size text not null default 'A4' check (paper_size in ('A4', 'F4')),
  number_format text not null default '{seq:04d}/{unit}/{roman}/{year}'
);
insert into organization default values;

create table units (
  id uuid primary key default gen_random_uuid(),
  code text not null check (char_length(code) between 1 and 10),
  name text not null check (name <> ''),
  parent_id uuid references units check (parent_id <> id),
  active boolean not null default true,
  created_at timestamptz not null default now()
);
create unique index units_code on units (lower(code));

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text not null unique default gen_random_uuid(),
  username text not null check (username <> ''),
  full_name text not null check (full_name <> ''),
  email text not null,
  rank text,
  post text,
  unit_id uuid references units,
  role text not null check (role in ('clerk', 'head', 'staff', 'admin')),
  active boolean not null default true,
  language text not null default 'id' check (language in ('id', 'en')),
  -- Null from an invitation until its code is used.
  password_hash text,
  activation_hash bytea,
  activation_expires_at timestamptz,
  -- Set when the user has passed the limit of calls a minute.
  paused_until timestamptz,
  created_at timestamptz not null default now()
);
create unique index users_username on users (lower(username));
create index users_name on users (lower(full_name), id);
create index users_unit on users (unit_id, role);

-- One row for each signed-in device. Tokens are stored as their SHA-256.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  device_name text,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table access_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index access_tokens_session on access_tokens (session_id);

create table acting_heads (
  id uuid primary key default gen_random_uuid(),
  unit_id uuid not null references units,
  head_id uuid not null references users,
  user_id uuid not null references users check (user_id <> head_id),
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  ended_at timestamptz
);
create index acting_heads_user on acting_heads (user_id, to_date) where ended_at is null;

-- A naming holds only while both people keep the role and unit that they had.
create function end_acting() returns trigger language plpgsql as $$
begin
  update acting_heads set ended_at = now() where new.id in (head_id, user_id) and ended_at is null;
  return null;
end $$;
create trigger end_acting after update on users for each row
  when ((old.role, old.unit_id, old.active) is distinct from (new.role, new.unit_id, new.active))
  execute function end_acting();

create table archive_categories (
  id uuid primary key default gen_random_uuid(),
  code text not null check (code <> ''),
  name text not null check (name <> ''),
  retention_years int not null check (retention_years between 1 and 99),
  active boolean not null default true
);
create unique index archive_categories_code on archive_categories (lower(code));
create index archive_categories_retention on archive_categories (retention_years);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: the record is permanent', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create table number_counters (
  unit_id uuid not null references units,
  kind text not null check (kind in ('letter', 'agenda')),
  year int not null,
  last_seq int not null check (last_seq >= 0),
  primary key (unit_id, kind, year)
) with (fillfactor = 50);
create trigger never_lowered before update on number_counters for each row
  when (new.last_seq < old.last_seq) execute function refuse_change();

-- The only gaps that numbers may have: first_seq to last_seq were skipped on purpose.
create table counter_raises (
  unit_id uuid not null references units,
  kind text not null check (kind in ('letter', 'agenda')),
  year int not null,
  first_seq int not null,
  last_seq int not null check (last_seq >= first_seq),
  primary key (unit_id, kind, year, first_seq)
);
create trigger permanent before update or delete or truncate on counter_raises
  execute function refuse_change();
