import {
  DEFAULT_NUMBER_FORMAT,
  formatNumber,
  NUMBER_PARTS,
  numberFormatFault,
} from '@warkat/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { always, anyDay } from '../support/properties.js';

const sequences = fc.integer({ min: 1, max: 200_000 });
const letters = fc.record({
  seq: sequences,
  unitCode: fc.constantFrom('OPS', '1A', '$&', '{year}'),
  day: anyDay,
});

const soundFormats = fc
  .tuple(
    fc.constantFrom('{seq}', '{seq:03d}', '{seq:05d}'),
    fc.subarray(['B', '{class}', '{roman}', '{month}']),
  )
  .chain(([seq, more]) =>
    fc.shuffledSubarray([seq, '{unit}', '{year}', ...more], { minLength: 3 + more.length }),
  )
  .chain((parts) => fc.constantFrom('/', '-', '.').map((mark) => parts.join(mark)));

function fromRoman(numeral) {
  const values = [...numeral].map((digit) => ({ I: 1, V: 5, X: 10 })[digit]);
  return values.reduce(
    (sum, value, place) => sum + (value < values[place + 1] ? -value : value),
    0,
  );
}

test('the default number reads back as sequence, unit, month and year', () => {
  expect(formatNumber(DEFAULT_NUMBER_FORMAT, { seq: 42, unitCode: 'OPS', day: '2024-02-14' })).toBe(
    '0042/OPS/II/2024',
  );
  always(letters, (letter) => {
    const [seq, unit, roman, year] = formatNumber(DEFAULT_NUMBER_FORMAT, letter).split('/');
    expect(seq).toMatch(letter.seq > 9999 ? /^[1-9]\d+$/ : /^\d{4}$/);
    expect([Number(seq), unit]).toEqual([letter.seq, letter.unitCode]);
    expect([Number(year), fromRoman(roman)]).toEqual(letter.day.split('-', 2).map(Number));
  });
});

test('under a sound format another sequence, unit or year gives another number', () => {
  always(soundFormats, letters, letters, (format, one, other) => {
    expect(numberFormatFault(format)).toBeNull();
    for (const change of [
      { seq: one.seq + other.seq },
      { unitCode: 'LOG' },
      { day: `2300${one.day.slice(4)}` },
    ]) {
      expect(formatNumber(format, { ...one, ...change })).not.toBe(formatNumber(format, one));
    }
  });
});

test('a format is refused without its sequence, unit or year, or with its parts run together', () => {
  always(soundFormats, fc.constantFrom(/\{seq.*?\}/, '{unit}', '{year}'), (format, needed) => {
    expect(numberFormatFault(format.replace(needed, 'X'))).toBe('format_incomplete');
    expect(numberFormatFault(format.replace(/[-/.]/g, ''))).toBe('format_needs_separator');
  });
});

test('whatever is accepted as a format gives a number with no brace left in it', () => {
  const scraps = fc.string({
    unit: fc.constantFrom(...NUMBER_PARTS, '/', '/', '{', '}', '{seq:9d}', 'constructor'),
    maxLength: 3,
  });
  always(soundFormats, scraps, (sound, scrap) => {
    const format = sound + scrap;
    const fault = numberFormatFault(format);
    const number = !fault && formatNumber(format, { seq: 7, unitCode: 'OPS', day: '2024-02-14' });
    expect(fault ?? number).toMatch(fault ? /^format_(unknown_part|needs_separator)$/ : /^[^{}]+$/);
  });
});
