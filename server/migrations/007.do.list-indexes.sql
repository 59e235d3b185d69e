-- A second filter is answered from columns at the end of the index, without reading the rows that fail it.
drop index copies_live, copies_archive_category, dispositions_given;
create index copies_live on copies (unit_id, incoming, listed_on, position, letter_date) where archived_at is null;
create index copies_archive_category on copies (category_id, unit_id, letter_date, position, incoming, origin_unit_id, direction)
  where category_id is not null;
create index dispositions_given on dispositions (from_unit_id, state, position, due_date);

-- Holds all that the unread count needs to know who sees a copy.
drop index copies_unread;
create index copies_unread on copies (unit_id, listed_on, position) include (confidential, drafter_id, letter_id)
  where incoming and archived_at is null and read_at is null;
