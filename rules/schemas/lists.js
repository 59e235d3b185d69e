import { object } from 'yup';
import { LIMITS } from '../limits.js';
import {
  BOXES,
  DIRECTIONS,
  GIVEN_STATUSES,
  INBOX_FILTERS,
  OUTBOX_STATES,
  SPECIAL_FILTERS,
} from '../vocabulary.js';
import { choice, day, id, ids, line, notBefore, whole } from './fields.js';

const cursor = line(60);

export const listSchema = object({
  box: choice(BOXES).required('required').default('inbox'),
  filter: choice([...INBOX_FILTERS, ...SPECIAL_FILTERS]),
  state: choice(OUTBOX_STATES),
  q: line(LIMITS.searchText),
  direction: choice(DIRECTIONS),
  category_id: id(),
  year: whole(LIMITS.firstYear, 9999),
  unit_id: id(),
  from: day(),
  to: day().test(notBefore('from')),
  cursor,
});

export const givenSchema = object({
  status: choice(GIVEN_STATUSES).required('required').default('open'),
  cursor,
});

export const batchSchema = object({ ids: ids(LIMITS.pageSize).required('required') });

export const recheckSchema = object({ ids: ids(LIMITS.recheck).required('required') });

export const duplicatesSchema = object({
  sender_external: line(LIMITS.partyName).required('required'),
  number: line(LIMITS.senderNumber).required('required'),
});

export const agendaSchema = object({
  box: choice(['inbox', 'outbox']).required('required').default('inbox'),
  from: day(),
  to: day().test(notBefore('from')),
});
