// Who may make which call on which letter. The table states the product's rules, and takes nothing
// from rules/actions.js, so that it can disagree with it.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { CALLS, gridOffice, STAGES } from '../support/grid.js';

// `author` is a clerk of OPS, and `registrar` one of LOG. The acting heads are staff. A letter is
// disposed by logHead to taskStaff and taskClerk, both of LOG, and to the unit SDM. Everyone else
// (the parent unit, a stranger unit, the admin, a user with no unit) may do nothing at all.
const OPS_DESK = 'author opsClerk opsHead opsHead2';
const OPS = `${OPS_DESK} opsStaff opsActing`;
const LOG_DESK = 'registrar taskClerk logHead logHead2';
const LOG = `${LOG_DESK} logStaff taskStaff logActing`;
const SDM = 'sdmClerk sdmHead';
const OPS_HEADS = 'opsHead opsHead2';
const LOG_HEADS = 'logHead logHead2';
const HEADS = `${OPS_HEADS} ${LOG_HEADS} sdmHead`;
const TASKED = 'taskStaff taskClerk sdmHead';

const rewriting = (people) => ({ edit: people, attach: people, detach: people });
const tasks = { done: 'taskStaff', doneForUnit: 'sdmHead', withdraw: `${LOG_HEADS} logActing` };

/**
 * `seenBy` may open the letter and download its files; of a confidential one, `inConfidence`. A call
 * is allowed to those named beside it, if they see the letter. `blind` holds what needs no sight.
 */
const GRID = {
  "a clerk's draft": {
    seenBy: OPS,
    inConfidence: `author ${OPS_HEADS}`,
    may: { ...rewriting(OPS_DESK), delete: 'author', submit: 'author opsClerk' },
  },
  "a head's draft": {
    seenBy: OPS,
    inConfidence: OPS_HEADS,
    may: {
      ...rewriting(OPS_DESK),
      delete: 'opsHead',
      submit: 'author opsClerk',
      approve: 'opsHead',
    },
  },
  'a submitted letter': {
    seenBy: OPS,
    inConfidence: `author ${OPS_HEADS}`,
    may: {
      takeBack: 'author',
      approve: `${OPS_HEADS} opsActing`,
      return: `${OPS_HEADS} opsActing`,
    },
  },
  'a returned letter': {
    seenBy: OPS,
    inConfidence: `author ${OPS_HEADS}`,
    may: { ...rewriting(OPS_DESK), submit: 'author opsClerk' },
  },
  'a letter sent outside': {
    seenBy: OPS,
    inConfidence: OPS_HEADS,
    may: { archive: OPS_DESK },
  },
  'a sent letter': {
    seenBy: `${OPS} ${LOG}`,
    inConfidence: `${OPS_HEADS} ${LOG_HEADS}`,
    may: { dispose: `${LOG_HEADS} logActing`, archive: `${OPS_DESK} ${LOG_DESK}` },
  },
  'a letter that its sender archived': {
    seenBy: `${OPS} ${LOG}`,
    inConfidence: `${OPS_HEADS} ${LOG_HEADS}`,
    may: { dispose: `${LOG_HEADS} logActing`, archive: LOG_DESK, unarchive: OPS_HEADS },
  },
  'a disposed letter': {
    seenBy: `${OPS} ${LOG} ${SDM}`,
    inConfidence: `${HEADS} ${TASKED}`,
    may: {
      ...tasks,
      dispose: `${LOG_HEADS} logActing sdmHead`,
      archive: `${OPS_DESK} ${LOG_DESK} ${SDM}`,
    },
  },
  'a disposed letter that its recipient archived': {
    seenBy: `${OPS} ${LOG} ${SDM}`,
    inConfidence: `${HEADS} ${TASKED}`,
    may: {
      ...tasks,
      dispose: 'sdmHead',
      archive: `${OPS_DESK} ${SDM}`,
      unarchive: LOG_HEADS,
    },
  },
  // SDM loses its task, but keeps a letter that has been delivered and is in its agenda book.
  'a letter whose dispositions were withdrawn': {
    seenBy: `${OPS} ${LOG} ${SDM}`,
    inConfidence: HEADS,
    may: {
      dispose: `${LOG_HEADS} logActing sdmHead`,
      archive: `${OPS_DESK} ${LOG_DESK} ${SDM}`,
    },
  },
  'a registered letter': {
    seenBy: LOG,
    inConfidence: LOG_HEADS,
    may: { ...rewriting(LOG_DESK), dispose: `${LOG_HEADS} logActing`, archive: LOG_DESK },
    blind: { attach: 'registrar' },
  },
  'a registered letter that was archived': {
    seenBy: LOG,
    inConfidence: LOG_HEADS,
    may: { unarchive: LOG_HEADS },
  },
};

function expectedAnswer({ seenBy, inConfidence, may, blind }, classification, call, name) {
  const among = (people = '') => people.split(' ').includes(name);
  const confidential = classification === 'confidential';
  if (among(blind?.[call])) return 'allowed';
  if (!among(confidential ? inConfidence : seenBy)) return name === 'noUnit' ? 'no unit' : 'hidden';
  // Marking read what is not unread succeeds, and changes nothing.
  const reading = {
    open: name,
    download: name,
    read: name,
    share: confidential ? HEADS : name,
    openings: HEADS,
  };
  return among({ ...reading, ...may }[call]) ? 'allowed' : 'refused';
}

const REFUSALS = {
  '403 no_access': 'hidden',
  '403 no_unit': 'no unit',
  '403 not_allowed': 'refused',
  '409 wrong_state': 'refused',
};
const answerTo = (call) =>
  call.then(
    () => 'allowed',
    (error) => REFUSALS[`${error.status} ${error.code}`] ?? `${error.status} ${error.message}`,
  );

let office;
beforeAll(async () => {
  office = await gridOffice();
});
afterAll(() => office.stop());

describe.each(Object.keys(GRID))('%s', (stage) => {
  test.concurrent.each(['ordinary', 'restricted', 'confidential'])('%s', async (classification) => {
    const differences = [];
    let letter;
    for (const [call, { make, movesOn }] of Object.entries(CALLS)) {
      for (const [name, person] of Object.entries(office.people)) {
        letter ??= await STAGES[stage](office, classification);
        const expected = expectedAnswer(GRID[stage], classification, call, name);
        const answer = await answerTo(make(person, letter, office));
        if (answer !== expected) differences.push(`${name} ${call}: ${answer}, not ${expected}`);
        if (answer === 'allowed' && movesOn?.(letter)) letter = null;
      }
    }
    expect(differences).toEqual([]);
  });
});
