import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays } from '../../rules/dates.js';
import { calendarRange, dayOf } from '../../src/services/device/calendarRange.js';
import { safeFileName } from '../../src/services/device/safeFileName.js';
import { sharedHold } from '../../src/services/device/sharedHold.js';

afterEach(() => vi.unstubAllEnvs());

const anyDay = fc.integer({ min: 0, max: 40_000 }).map((days) => addDays('1970-01-01', days));

test.each(['Asia/Jakarta', 'Asia/Jayapura', 'Pacific/Auckland', 'America/Sao_Paulo'])(
  'a day comes back from the calendar as it went in, on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(new Date().getTimezoneOffset()).not.toBe(0);
    fc.assert(
      fc.property(anyDay, (day) => {
        const range = calendarRange({ value: day, min: day, max: day });
        expect(Object.values(range).map(dayOf)).toEqual([day, day, day]);
      }),
    );
  },
);

test('the calendar opens inside its bounds, whatever the form holds', () => {
  const maybeDay = fc.option(anyDay);
  fc.assert(
    fc.property(fc.record({ value: maybeDay, min: maybeDay, max: maybeDay }), (days) => {
      const { value, minimumDate = value, maximumDate = value } = calendarRange(days);
      return minimumDate <= value && value <= maximumDate;
    }),
  );
});

test('a lent file is named in one safe step of a path, with the extension of its type', () => {
  expect(safeFileName('0042/OPS/II/2024', 'application/pdf')).toBe('0042-OPS-II-2024.pdf');
  expect(safeFileName('../../foto.PNG', 'image/jpeg')).toBe('foto.jpg');
  for (const name of ['Surat, No. 5 ré 公文.pdf', `${'a'.repeat(236)}.pdf`]) {
    expect(safeFileName(name, 'application/pdf')).toBe(name);
  }
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const safe = safeFileName(name, 'image/png');
      expect(safe).toMatch(/^(?!\.)[\p{L}\p{N} _.,()-]+\.png$/u);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
    }),
  );
});

test('a hold lasts until its last holder lets go, and letting go twice counts once', () => {
  const calls = [];
  const hold = sharedHold({ start: () => calls.push('start'), stop: () => calls.push('stop') });
  const [letter, viewer] = [hold(), hold()];
  viewer();
  viewer();
  expect(calls).toEqual(['start']);
  letter();
  letter();
  hold();
  expect(calls).toEqual(['start', 'stop', 'start']);
});
