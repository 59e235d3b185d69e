-- An agenda book's period: by received date for incoming letters, by letter date for outgoing ones.
create index copies_book on copies (unit_id, incoming, coalesce(received_date, letter_date)) where state = 'sent';
