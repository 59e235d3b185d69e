import { buffer } from 'node:stream/consumers';
import { drawDispositionSheet } from './disposition-sheet.js';
import { drawLetter } from './letter.js';

const DRAWINGS = { 'letter.pdf': drawLetter, 'disposition-sheet.pdf': drawDispositionSheet };

/** One letter's form as bytes. It runs on a thread of its own, since a long letter would hold up lists. */
export default function print({ path, letter, office }) {
  return buffer(DRAWINGS[path](letter, office));
}
