// Counters and the number format are set on the server alone.
import { expect, test } from 'vitest';
import { office } from '../support/office.js';
import { refused } from '../support/outcomes.js';
import { refusedAs } from '../support/refusals.js';

test('a unit goes on from its paper books, never back, and past 9999', async () => {
  const { admin, opsHead, ops, logistics, travelTo } = await office();
  const counters = `/admin/units/${ops.id}/counters`;
  const nextNumber = async () => (await opsHead.sendLetter({ to: [logistics] })).number;
  await refusedAs(opsHead.patch(counters, { next_letter_number: 5 }), 403, 'not_allowed');
  await admin.patch(counters, { next_letter_number: 9999, next_agenda_number: 120 });
  expect([await nextNumber(), await nextNumber()]).toEqual([
    '9999/OPS/II/2024',
    '10000/OPS/II/2024',
  ]);
  expect((await opsHead.registerLetter()).agenda_number).toBe(120);

  await refused(admin.patch(counters, { next_letter_number: 20000, next_agenda_number: 120 }), {
    next_agenda_number: 'too_low:121',
  });
  expect(await admin.get(counters)).toEqual({
    year: 2024,
    next_letter_number: 10001,
    next_agenda_number: 121,
  });
  await travelTo('2025-01-02T03:00:00Z');
  expect(await nextNumber()).toBe('0001/OPS/I/2025');
});

test('a new format holds sequence, unit and year, and numbers only the letters after it', async () => {
  const { admin, opsHead, ops, logistics } = await office();
  const setFormat = (number_format) => admin.patch('/admin/organization', { number_format });
  const send = (classification) => opsHead.sendLetter({ to: [logistics], classification });
  const earlier = await send();
  await refused(setFormat('{seq}/{unit}'), { number_format: 'format_incomplete' });
  await refused(setFormat('{seq}/{unit}/{year}/{hari}'), { number_format: 'format_unknown_part' });

  await setFormat('{class}/{seq}/{roman}/{year}/{unit}');
  await admin.patch(`/admin/units/${ops.id}`, { code: 'Setum' });
  await admin.patch(`/admin/units/${ops.id}/counters`, { next_letter_number: 123 });
  expect((await send()).number).toBe('B/123/II/2024/Setum');
  expect((await send('confidential')).number).toBe('R/124/II/2024/Setum');
  expect((await opsHead.open(earlier)).number).toBe('0001/OPS/II/2024');
});
