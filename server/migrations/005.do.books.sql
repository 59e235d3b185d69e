-- An agenda book's period: by received date for incoming letters, by letter date for outgoing ones.
create index copies_book on copies (unit_id, incoming, coalesce(received_date, letter_date)) where state = 'sent';

-- Imported users whose invitation has not yet been mailed.
create table unsent_invitations (
  user_id uuid primary key references users on delete cascade,
  -- The user's activation_hash, for as long as this invitation is the one that counts.
  code_hash bytea not null,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
create index unsent_invitations_due on unsent_invitations (due_at);
