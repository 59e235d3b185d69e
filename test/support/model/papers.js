// What the server prints and exports, held to what the stand-in lets the same person see.
import { isConfidential, isRegistered } from '@warkat/rules';
import { expect } from 'vitest';
import { readPdf } from '../pdf-text.js';
import { shownRows } from '../spreadsheets.js';
import { MARK } from './moves.js';
import { settled } from './twins.js';

const OWN_NUMBER = /\d{4}\/[A-Z]+\/[IVX]+\/\d{4}/g;
const tracesIn = (...texts) =>
  [...new Set([MARK, OWN_NUMBER].flatMap((trace) => texts.join(' ').match(trace) ?? []))].sort();
const pdfText = async (bytes) => (await readPdf(bytes)).text;
const sheetText = (bytes) => JSON.stringify(shownRows(bytes));

const isReceived = (letter) => letter.incoming;
const isSent = (letter) => letter.own && Boolean(letter.sent_at);

const BOOKS = [
  ['/agenda.pdf?box=inbox', pdfText, isReceived],
  ['/agenda.pdf?box=outbox', pdfText, isSent],
  ['/agenda.xlsx?box=inbox', sheetText, isReceived],
  ['/agenda.xlsx?box=outbox', sheetText, isSent],
  ['/archive.xlsx', sheetText, (letter) => letter.state === 'archived'],
];

const lettersOf = ({ sightings }, person) =>
  sightings.flatMap((seen) => (seen.person === person ? seen.letter : []));

/** Each book holds the subject and number of just the letters that the person sees in it. */
async function checkBook(day, person, [url, read, holds]) {
  const letters = lettersOf(day, person).filter(holds);
  const summaries = tracesIn(
    ...letters.filter((letter) => !isConfidential(letter)).map(({ summary }) => summary),
  );
  const printed = tracesIn(await read(await person.onServer.get(url)));
  expect(
    printed.filter((trace) => !summaries.includes(trace)),
    `${person.username} ${url}`,
  ).toEqual(tracesIn(...letters.flatMap(({ subject, number }) => [subject, number])));
}

/** Books are slow to make, so those who were lent a confidential letter go first, then a head. */
export async function checkBooks(day, readers) {
  const confidants = day.sightings
    .filter(({ letter }) => isConfidential(letter) && letter.incoming)
    .map(({ person }) => person);
  const first = [
    confidants.find(({ role }) => role !== 'head'),
    confidants.find(({ role }) => role === 'head'),
  ];
  const people = new Set([...first.filter(Boolean), ...day.sightings.map(({ person }) => person)]);
  for (const person of [...people].slice(0, readers))
    await Promise.all(BOOKS.map((book) => checkBook(day, person, book)));
  for (const [url] of BOOKS)
    expect((await day.admin.onServer.attempt('GET', url)).status).toBe(403);
}

const FORMS = {
  'letter.pdf': { exists: (letter) => !isRegistered(letter), shows: (letter) => [letter.subject] },
  'disposition-sheet.pdf': {
    exists: isReceived,
    shows: ({ subject, dispositions }) => [
      subject,
      ...dispositions.filter(({ state }) => state !== 'withdrawn').map((task) => task.instruction),
    ],
  },
};

async function checkForm(person, id, [name, { exists, shows }]) {
  const letter = await settled(person.onModel.open({ id }));
  const answer = await settled(person.onServer.get(`/letters/${id}/${name}`));
  const refusal =
    letter.code ??
    ((isConfidential(letter) && person.role !== 'head' && 'not_allowed') ||
      (!exists(letter) && 'no_such_form'));
  expect(answer.code ?? false, `${person.username} ${name} ${id}`).toBe(refusal);
  if (refusal) return;

  const printed = tracesIn(await pdfText(answer));
  expect(printed).toEqual(expect.arrayContaining(tracesIn(...shows(letter))));
  expect(tracesIn(JSON.stringify(letter))).toEqual(expect.arrayContaining(printed));
}

/** Printing a confidential letter adds an event on the server alone, so this comes last. */
export async function checkForms(day, count) {
  const { dice, people, letterIds, sightings } = day;
  const hiddenFrom = (person) => {
    const seen = lettersOf(day, person).map(({ id }) => id);
    return letterIds.filter((id) => !seen.includes(id));
  };
  const among = (wanted) =>
    dice
      .some(
        sightings.filter(({ letter }) => wanted(letter)),
        count,
      )
      .map(({ person, letter }) => [person, letter.id]);
  const asked = [
    ...people.flatMap((person) => dice.some(hiddenFrom(person), count).map((id) => [person, id])),
    ...among(isConfidential),
    ...among((letter) => letter.dispositions.length),
  ];
  for (const [person, id] of asked)
    for (const form of Object.entries(FORMS)) await checkForm(person, id, form);
}
