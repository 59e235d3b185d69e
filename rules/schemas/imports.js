import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { ROLES } from '../vocabulary.js';
import { choice, flag, id, line, whole } from './fields.js';
import { registerSchema } from './letters.js';
import { agendaSchema } from './lists.js';

/** What comes with a file to import. The last four fill what its rows lack. */
export const importSchema = object({
  commit: flag().default(false),
  box: agendaSchema.fields.box,
  category_id: id(),
  retention_years: whole(1, LIMITS.retentionYears),
  role: choice(ROLES),
  unit_id: id(),
});

const oldLetter = (fields) =>
  registerSchema
    .pick(['number', 'letter_date', 'subject', 'summary', 'classification', 'priority', ...fields])
    .shape({ agenda_number: whole(1, LIMITS.sequence).default(null) });

/** A line of an old agenda book, by box. One cell may name every unit that a letter went to. */
export const oldLetterSchemas = {
  inbox: oldLetter(['sender_external', 'received_date']),
  outbox: oldLetter([]).shape({
    external_addressee: line(LIMITS.recipients * (LIMITS.unitName + 2)).required('required'),
  }),
};
