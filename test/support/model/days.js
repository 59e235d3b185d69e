// Plays random days in a twin office.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addDays, SECOND } from '@warkat/rules';
import { expect } from 'vitest';
import { Refused } from '../../../dev/person.js';
import { makeDice } from './dice.js';
import { lookAround } from './looking.js';
import { LETTER_MOVES, mostly, ORGANIZATION_MOVES } from './moves.js';
import { openApps } from './signals.js';
import { settled, twinOffice } from './twins.js';

const MOVES = { ...LETTER_MOVES, ...ORGANIZATION_MOVES };
const BY_WEIGHT = Object.entries(MOVES).flatMap(([name, [weight]]) => Array(weight).fill(name));
const MAKING = ['draft', 'register', 'reply'];
const USUAL_SLIPS = 8;

export async function openOffice(eve) {
  const office = await twinOffice(eve);
  const postings = new Map();
  for (const person of office.people)
    postings.set(person, { ...Object.assign(person, { active: true }) });
  return {
    ...office,
    postings,
    apps: await openApps(office),
    dice: makeDice(),
    today: eve,
    marks: 0,
    slips: USUAL_SLIPS,
    letterIds: [],
    fileIds: new Set(),
    /** `{ person, letter }` for whoever could open a letter when they last tried. */
    sightings: [],
    tally: Object.fromEntries(Object.keys(MOVES).map((name) => [name, { done: 0, refused: 0 }])),
    story: [],
  };
}

async function signEveryoneIn(day, instant = day.clock()) {
  await day.travelTo(instant);
  await day.apps.reconnect();
}

/** Some days begin while UTC is still in the day before. */
export async function morning(day) {
  day.today = addDays(day.today, 1);
  await signEveryoneIn(
    day,
    `${day.today}T${day.dice.pick(['00:01', '06:30', '09:00', '23:30'])}+07:00`,
  );
}

export async function evening(day, filesEach) {
  day.sightings = [];
  for (const person of day.people) {
    day.story.push(`${day.today} ${person.username} looks around`);
    for (const letter of await lookAround(day, person)) day.sightings.push({ person, letter });
    for (const id of day.dice.some(day.fileIds, filesEach)) await settled(person.download({ id }));
  }
}

/** Who makes a move, and on what: mostly someone who may, else anyone who sees it, else anyone. */
function cast(day, move) {
  const { dice, people, sightings } = day;
  const blank = { id: randomUUID(), version: 1, attachments: [], dispositions: [] };
  const able = sightings.filter(({ letter }) => letter.actions.includes(move));
  const writer = dice.pick(people.filter(({ role }) => role === 'clerk' || role === 'head'));
  const { person = writer, letter = blank } =
    (['draft', 'register'].includes(move)
      ? {}
      : dice.pick(able.length && dice.chance(85) ? able : sightings)) ?? {};
  return {
    person: mostly(day, person) ?? dice.pick(people),
    letter: MAKING.includes(move)
      ? { ...blank, answers: letter.id }
      : { ...letter, version: letter.version - Number(dice.chance(4)) },
  };
}

async function attempt(day, move, call) {
  const outcome = await settled(call);
  const refused = outcome instanceof Refused;
  day.tally[move][refused ? 'refused' : 'done']++;
  day.story.push(`${day.story.pop()}: ${refused ? outcome.code : 'done'}`);
  return !refused;
}

/** What the model shows each of the people of a letter, or undefined. */
async function viewsOf(people, letter) {
  const views = await Promise.all(people.map((person) => settled(person.onModel.open(letter))));
  return views.map((view) => (view instanceof Refused ? undefined : view));
}

function checkSignals({ people }, heard, letter, before, after) {
  const faults = people.flatMap((person, index) => {
    const [was, is] = [before[index], after[index]];
    const ids = heard.filter((signal) => signal.person === person).map(({ id }) => id);
    const inSight = [was, is].flatMap((view) => (view ? [view, ...view.thread] : []));
    const changed = !isDeepStrictEqual(was, is);
    return [
      changed && !ids.includes(letter.id) && 'was not told of a change',
      changed && was?.revision >= is?.revision && 'sees a change under the same revision',
      ids.some((id) => !inSight.some((seen) => seen.id === id)) && 'heard of a letter out of sight',
    ].flatMap((fault) => (fault ? `${person.username} ${fault}` : []));
  });
  expect(faults).toEqual([]);
}

async function moveLetter(day, move) {
  const { people } = day;
  const { person, letter } = cast(day, move);
  day.story.push(`${day.today} ${person.username} ${move} ${letter.id}`);
  const before = await viewsOf(people, letter);
  const done = await attempt(day, move, MOVES[move][1](day, person, letter));
  if (done && MAKING.includes(move)) day.letterIds.push(letter.id);

  // A few look at once, and everyone in the evening.
  for (const onlooker of day.dice.some(people, 3)) await settled(onlooker.open(letter));
  const after = done ? await viewsOf(people, letter) : before;
  checkSignals(day, await day.apps.heard(), letter, before, after);
  day.sightings = [
    ...day.sightings.filter((sighting) => sighting.letter.id !== letter.id),
    ...after.flatMap((view, index) => (view ? { person: people[index], letter: view } : [])),
  ];
}

async function moveOrganization(day, move) {
  day.story.push(`${day.today} ${move}`);
  await attempt(day, move, MOVES[move][1](day));
  if (move === 'deactivate') await signEveryoneIn(day);
  expect(await day.apps.heard()).toHaveLength(0);
}

/** Mostly a move that someone can make now. */
function nextMove(day) {
  const offered = new Set(day.sightings.flatMap(({ letter }) => letter.actions));
  const isPossible = (move) =>
    offered.has(move) || MAKING.includes(move) || move in ORGANIZATION_MOVES;
  return day.dice.pick(mostly(day, BY_WEIGHT.filter(isPossible), BY_WEIGHT));
}

export function play(day, move = nextMove(day)) {
  day.clock.advance(SECOND);
  return (move in LETTER_MOVES ? moveLetter : moveOrganization)(day, move);
}

/** The moves that have not yet been both carried out and refused. */
export const unproven = ({ tally }) =>
  Object.keys(tally).filter((move) => !tally[move].done || !tally[move].refused);

/** Tries such moves again, carelessly where it is a refusal that is missing. */
export async function overtime(day) {
  for (let tries = 0; tries < 200 && unproven(day).length; tries++) {
    const move = day.dice.pick(unproven(day));
    const { done } = day.tally[move];
    if (!done) await play(day);
    day.slips = done ? 100 : 0;
    await play(day, move);
    day.slips = USUAL_SLIPS;
  }
}
