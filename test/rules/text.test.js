import { cleanLine, cleanText, countCharacters, foldText } from '@warkat/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { always, pastedText } from '../support/properties.js';

const words = fc.array(
  fc.string({ unit: fc.constantFrom(...`aZ09'"<>%_\\/.é公🚓`), minLength: 1 }),
);

test('clean text is fit for PostgreSQL, and holds no control but line break and tab', () => {
  always(pastedText, (text) => {
    expect(cleanText(text).isWellFormed()).toBe(true);
    expect(cleanText(text).replace(/[\n\t]/g, '.')).not.toMatch(
      /\p{Cc}|[\xa0\u200b\u202e]|^\s|\s$/u,
    );
  });
});

test('a clean line has no blank but single spaces between words', () => {
  always(pastedText, (text) => {
    expect(cleanLine(text)).toMatch(/^(\S+( \S+)*)?$/);
  });
});

test.each(Object.entries({ cleanText, cleanLine, foldText }))(
  '%s changes nothing the second time',
  (_name, tidy) => {
    always(pastedText, (text) => {
      expect(tidy(tidy(text))).toBe(tidy(text));
    });
  },
);

test('what was typed stays as typed, and words stay apart', () => {
  always(words, fc.constantFrom('\n', '\r\n', '\r', '\u2028'), (typed, lineBreak) => {
    expect(cleanText(typed.join(lineBreak))).toBe(typed.join('\n'));
    expect(cleanLine(typed.join(`\0${lineBreak}\xa0`))).toBe(typed.join(' '));
  });
});

test('a search ignores letter case, and accents however they are spelled', () => {
  always(words, (typed) => {
    const text = typed.join(' ');
    expect(foldText(text.toUpperCase().normalize('NFD'))).toBe(
      text.toLowerCase().replaceAll('é', 'e'),
    );
  });
});

test('a character counts once, however many code units it takes', () => {
  always(fc.array(fc.constantFrom('a', 'é', '公', '🚓')), (characters) => {
    expect(countCharacters(characters.join(''))).toBe(characters.length);
  });
});
