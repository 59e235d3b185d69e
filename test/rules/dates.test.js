import { addDays, dayAt, isDay, keepUntil, monthOf, yearOf } from '@warkat/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { always, anyDay } from '../support/properties.js';

const two = (number) => String(number).padStart(2, '0');
const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
const daysIn = (year, month) =>
  [0, 31, isLeap(year) ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month];

test('a date is real exactly when the calendar has it', () => {
  for (const year of [1900, 2000, 2023, 2024]) {
    for (let month = 0; month <= 13; month++) {
      for (let day = 0; day <= 32; day++) {
        const text = `${year}-${two(month)}-${two(day)}`;
        expect(isDay(text), text).toBe(day >= 1 && day <= daysIn(year, month));
      }
    }
  }
});

test('nothing may stand before or after a date', () => {
  always(anyDay, fc.string({ minLength: 1, unit: 'binary-ascii' }), (day, more) => {
    expect([isDay(day), isDay(day + more), isDay(more + day)]).toEqual([true, false, false]);
  });
});

test('days added can be taken off again, and later dates sort later', () => {
  always(anyDay, fc.integer({ min: 1, max: 9999 }), (day, days) => {
    const later = addDays(day, days);
    expect([isDay(later), later > day, addDays(later, -days)]).toEqual([true, true, day]);
  });
});

test("the date at an instant is the one on that zone's wall", () => {
  const zones = fc.constantFrom(
    ['Asia/Jakarta', 420],
    ['Asia/Jayapura', 540],
    ['Pacific/Honolulu', -600],
  );
  const instants = fc.date({ min: new Date('1990'), max: new Date('2100'), noInvalidDate: true });
  always(instants, zones, (instant, [timeZone, offset]) => {
    expect(dayAt(instant, offset)).toBe(instant.toLocaleDateString('sv', { timeZone }));
  });
  expect(dayAt('2024-12-31T16:59:59.999Z', 420)).toBe('2024-12-31');
  expect(dayAt('2024-12-31T17:00:00Z', 420)).toBe('2025-01-01');
});

test('a letter is kept for its full years, and then to the end of that year', () => {
  always(anyDay, fc.integer({ min: 1, max: 99 }), (day, years) => {
    const free = addDays(keepUntil(day, years), 1);
    expect([yearOf(free), monthOf(free), free.slice(8)]).toEqual([
      yearOf(day) + years + 1,
      1,
      '01',
    ]);
  });
});
