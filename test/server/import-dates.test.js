import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@warkat/rules';
import { readDay } from '../../server/features/imports/tables/dates.js';

const days = fc.integer({ min: 0, max: 30_000 }).map((count) => addDays('1970-01-01', count));

test('a date reads back from each way in which it is written day first', () => {
  const styles = ['short', 'medium', 'long', 'full'];
  const formats = ['id', 'en-GB'].flatMap((locale) =>
    styles.map((dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' })),
  );
  fc.assert(
    fc.property(
      days,
      fc.constantFrom(...formats),
      fc.constantFrom('', ' 09.30', ' 23:59:59'),
      (day, { format }, time) => {
        expect(readDay(format(new Date(day)) + time)).toBe(day);
        expect(readDay(day + time)).toBe(day);
      },
    ),
  );
});

test.each([
  '31/02/2024',
  '2024',
  '2 Januari',
  'Januari 2024',
  '1/2/202',
  '2024-123',
  '3 Bulan 2024',
])('%s is no date', (text) => {
  expect(readDay(text)).toBeNull();
});
