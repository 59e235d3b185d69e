import { object, string } from 'yup';
import { LIMITS } from '../limits.js';
import { numberFormatFault } from '../numbers.js';
import { LANGUAGES, PAPER_SIZES, ROLES } from '../vocabulary.js';
import { choice, flag, id, line, listOf, rule, secret, whole } from './fields.js';

const active = flag().default(true);
const email = string().email();

export const unitSchema = object({
  code: line(LIMITS.unitCode).required('required'),
  name: line(LIMITS.unitName).required('required'),
  parent_id: id().default(null),
  active,
});

export const userSchema = object({
  username: line(LIMITS.username).required('required'),
  full_name: line(LIMITS.fullName).required('required'),
  email: line(LIMITS.email)
    .required('required')
    .test(rule('bad_email', (text) => email.isValidSync(text))),
  rank: line(LIMITS.rank).default(null),
  post: line(LIMITS.post).default(null),
  role: choice(ROLES).required('required'),
  unit_id: id().default(null),
  language: choice(LANGUAGES).required('required').default('id'),
  active,
});

export const categorySchema = object({
  code: line(LIMITS.categoryCode).required('required'),
  name: line(LIMITS.categoryName).required('required'),
  retention_years: whole(1, LIMITS.retentionYears).required('required'),
  active,
});

export const organizationSchema = object({
  letterhead: listOf(
    line(LIMITS.letterheadLine).required('required'),
    LIMITS.letterheadLines,
  ).default([]),
  city: line(LIMITS.city).default(null),
  paper_size: choice(PAPER_SIZES).required('required'),
  number_format: line(LIMITS.numberFormat)
    .required('required')
    .test('sound', (format, { createError }) => {
      const message = format && numberFormatFault(format);
      return message ? createError({ message }) : true;
    }),
});

export const countersSchema = object({
  next_letter_number: whole(1, LIMITS.sequence),
  next_agenda_number: whole(1, LIMITS.sequence),
});

/** The query of a list of users, categories or log entries. A cursor may spell a whole name in hex. */
export const browseSchema = object({
  q: line(LIMITS.searchText),
  cursor: secret(10 * LIMITS.fullName),
});
