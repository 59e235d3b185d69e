import { foldText, isConfidential } from '@warkat/rules';
import { recipientsOf } from './view.js';

const EXCERPT = 140;
const asPiece = (text, word) => text.includes(word);
const asWord = (text, word) => text.split(/[^\p{L}\p{N}]+/u).includes(word);

/** Where a search finds a letter, if each of its words is a piece of the heading or a word of the text. */
export function findMatch(call, letter, row, search) {
  const words = foldText(search).split(' ');
  const hits = [
    ['body', letter.body, asWord],
    ['summary', letter.summary, asWord],
    ['addressee', letter.external_addressee],
    ...recipientsOf(call, letter).map(({ name }) => ['addressee', name]),
    ['agenda_number', row.agenda_number?.toString()],
    ['sender', letter.sender_external ?? letter.sender_unit_name],
    ['number', letter.number],
    ['subject', letter.subject],
  ].flatMap(([field, text, holds = asPiece]) =>
    words
      .filter((word) => text && holds(foldText(text), word))
      .map((word) => ({ field, text, word })),
  );
  if (!words.every((word) => hits.some((hit) => hit.word === word))) return null;

  const [{ field, text }] = hits;
  const excerpt = isConfidential(letter) ? null : text.slice(0, EXCERPT).replaceAll('\n', ' ');
  return { field, excerpt, file_name: null };
}
