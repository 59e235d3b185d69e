// Building blocks for the yup schemas. Every message is a code from FIELD_ERRORS.
// They start from mixed(), since yup's string() and date() coerce what should be refused.
import { array, mixed } from 'yup';
import { isDay } from '../dates.js';
import { LIMITS } from '../limits.js';
import { cleanLine, cleanText, countCharacters } from '../text.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const isString = (value) => typeof value === 'string';
const lowerCase = (value) => (isString(value) ? value.toLowerCase() : value);
export const isId = (value) => isString(value) && UUID.test(value);

/** A test that absent values pass. `holds` also gets the other fields and `{ today }`. */
export const rule = (fault, holds) => ({
  name: fault,
  message: fault,
  skipAbsent: true,
  test: (value, { parent, options }) => holds(value, parent, options.context),
});

/** A field that arrives as a string. One that is empty once tidied becomes null. */
const tidied = (accepts, tidy, fault = 'malformed') =>
  mixed(accepts)
    .transform((value) => (isString(value) ? tidy(value) : value))
    .transform((value) => (value === '' ? null : value))
    .typeError(fault)
    .nullable();

const atMost = (limit) =>
  rule(`too_long:${limit}`, (text) => text.length <= limit || countCharacters(text) <= limit);

export const line = (limit) => tidied(isString, cleanLine).test(atMost(limit));
export const paragraphs = (limit) => tidied(isString, cleanText).test(atMost(limit));
/** Kept exactly as typed: passwords and tokens. */
export const secret = (limit) => tidied(isString, (text) => text).test(atMost(limit));
export const id = () => tidied(isId, lowerCase);
export const choice = (options) => tidied((value) => options.includes(value), cleanLine);

export const day = () =>
  tidied(
    (value) => isString(value) && isDay(value) && value >= `${LIMITS.firstYear}`,
    cleanLine,
    'bad_date',
  );
export const pastDay = () =>
  day().test(rule('future_date', (value, _, { today }) => value <= today));
export const comingDay = () =>
  day().test(rule('past_date', (value, _, { today }) => value >= today));

/** A date that may not precede the one in another field. */
export const notBefore = (field, fault = 'before_start') =>
  rule(
    fault,
    (value, form) => !isString(form[field]) || !isDay(form[field]) || value >= form[field],
  );

export const whole = (least, most) =>
  tidied(Number.isInteger, (text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : text))
    .test(rule(`too_low:${least}`, (value) => value >= least))
    .test(rule(`too_high:${most}`, (value) => value <= most));

export const flag = () =>
  tidied(
    (value) => typeof value === 'boolean',
    (text) => (['true', 'false'].includes(text) ? text === 'true' : text),
  ).nonNullable('malformed');

/**
 * A list with no repeats, where items that `spell` alike are the same. An overlong one is cut to one
 * past its limit, so that it is refused without being read.
 */
export const listOf = (item, limit, spell = (value) => value) =>
  array(item)
    .transform((value) =>
      Array.isArray(value) ? [...new Set(value.map(spell))].slice(0, limit + 1) : (value ?? []),
    )
    .typeError('malformed')
    .max(limit, `too_many:${limit}`);

export const ids = (limit) => listOf(id().required('malformed'), limit, lowerCase);
