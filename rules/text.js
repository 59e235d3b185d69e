// PostgreSQL refuses NUL and half a surrogate pair; the rest are invisible leftovers of pasting.
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]|\p{Cs}/gu;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROL = /(?![\n\t])\p{Cc}/gu;

/** Typed or pasted text of several lines, as it is stored. */
export const cleanText = (text) =>
  text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, '')
    .replace(INVISIBLE, '')
    .replace(/\p{Zs}/gu, ' ')
    .normalize('NFC')
    .trim();

/** Typed or pasted text of one line, as it is stored. */
export const cleanLine = (text) => cleanText(text).replace(/\s+/g, ' ');

export const countCharacters = (text) => [...text].length;

/** The form in which texts are compared when searching: no letter case, no accents. */
export const foldText = (text) =>
  cleanLine(text.normalize('NFKD').replace(/\p{M}/gu, '')).toLowerCase();
