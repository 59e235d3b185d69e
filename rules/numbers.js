import { monthOf, yearOf } from './dates.js';

export const DEFAULT_NUMBER_FORMAT = '{seq:04d}/{unit}/{roman}/{year}';

const ROMAN_MONTHS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
const padded =
  (digits) =>
  ({ seq }) =>
    String(seq).padStart(digits, '0');

const PARTS = {
  '{seq}': padded(1),
  '{seq:03d}': padded(3),
  '{seq:04d}': padded(4),
  '{seq:05d}': padded(5),
  '{unit}': ({ unitCode }) => unitCode,
  '{class}': ({ classification }) => (classification === 'confidential' ? 'R' : 'B'),
  '{roman}': ({ day }) => ROMAN_MONTHS[monthOf(day) - 1],
  '{month}': ({ day }) => day.slice(5, 7),
  '{year}': ({ day }) => yearOf(day),
};
const PLACEHOLDER = /\{[^{}]*\}/g;

export const NUMBER_PARTS = Object.keys(PARTS);

/** `letter` is `{ seq, unitCode, day, classification }`. */
export const formatNumber = (format, letter) =>
  format.replace(PLACEHOLDER, (part) => PARTS[part](letter));

/** The field error of a number format, or null when it is sound. */
export function numberFormatFault(format) {
  const parts = format.match(PLACEHOLDER) ?? [];
  if (parts.some((part) => !PARTS[part]) || /[{}]/.test(format.replace(PLACEHOLDER, ''))) {
    return 'format_unknown_part';
  }
  if (!['{seq', '{unit}', '{year}'].every((needed) => format.includes(needed))) {
    return 'format_incomplete';
  }
  // Run together, letter 1 of unit 1A and letter 11 of unit A would share a number.
  return /\}[\p{L}\p{N}]*\{/u.test(format) ? 'format_needs_separator' : null;
}
