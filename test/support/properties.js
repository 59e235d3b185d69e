import fc from 'fast-check';

/** `always(…arbitraries, check)` */
export const always = (...parts) => fc.assert(fc.property(...parts), { numRuns: 200 });

export const anyDay = fc
  .date({ min: new Date('1900'), max: new Date('2200'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

const PASTED = [
  ...'\0\t\n\r\v\x1b\x7f\x85\xa0\xad \u2003\u200b\u2028\u202e\ufeff\u0301eİß´ﬁ',
  '\ud83d',
  '\ude93',
];

/** Any text, thick with what pasting leaves behind. */
export const pastedText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...PASTED),
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.string({ maxLength: 2 }),
  ),
});
