// The server and the stand-in as one office: each call goes to both, and both must answer alike.
import { isDeepStrictEqual } from 'node:util';
import { isId } from '@warkat/rules';
import { expect } from 'vitest';
import { Refused } from '../../../dev/person.js';
import { memoryOffice, stillClock } from '../backends.js';
import { emptyServer } from '../office.js';
import { PEOPLE, staffOffice } from '../staff.js';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const INSTANT = /^\d{4}-\d\d-\d\dT/;
// Cursors are opaque. The stand-in keeps no admin log, and does not look inside files.
const UNCOMPARED = ['cursor', 'log_flags', 'page_count'];

function comparable(key, value) {
  if (UNCOMPARED.includes(key)) return 'present';
  if (key === 'next_cursor') return Boolean(value);
  // PostgreSQL dates a unit by its own clock.
  if (key === 'created_at' && 'parent_id' in this) return 'present';
  return typeof value === 'string' && INSTANT.test(value) ? Date.parse(value) : value;
}

/** Each side makes its own ids. Two that first appear in the same place are taken as one. */
function makeGlossary() {
  const onServer = new Map();
  const translate = (text) => text.replace(UUID, (id) => onServer.get(id) ?? id);

  function learn(ours, theirs) {
    if (isId(ours) && isId(theirs) && !onServer.has(ours)) onServer.set(ours, theirs);
    if (ours && typeof ours === 'object') {
      for (const key of Object.keys(ours)) learn(ours[key], theirs?.[key]);
      if (ours.next_cursor) onServer.set(ours.next_cursor, theirs?.next_cursor);
      if (ours.access_token) onServer.set(ours.access_token, theirs.access_token);
    }
  }

  const translateJson = (value) => value && JSON.parse(translate(JSON.stringify(value)));
  const forServer = ({ method, url, headers, body }) => ({
    method,
    url: translate(url).replace(/(?<=cursor=)[^&]+/, (cursor) => onServer.get(cursor)),
    headers: translateJson(headers),
    body: body instanceof FormData ? body : translateJson(body),
  });
  return { learn, translate, forServer };
}

const sendToBoth = (model, real, glossary) => async (request) => {
  const ours = await model.visitor.send(request);
  const theirs = await real.visitor.send(glossary.forServer(request));
  let [expected, answer] = [ours, theirs].map(({ bytes }) => new TextDecoder().decode(bytes));
  if ([ours, theirs].every(({ headers }) => headers['content-type'].includes('json'))) {
    glossary.learn(JSON.parse(expected), JSON.parse(answer));
    [expected, answer] = [glossary.translate(expected), answer].map((text) =>
      JSON.parse(text, comparable),
    );
  }
  // `expect` is too slow to call thousands of times, but explains a difference best.
  if (!isDeepStrictEqual([theirs.status, answer], [ours.status, expected])) {
    expect([theirs.status, answer], `${request.method} ${request.url}`).toStrictEqual([
      ours.status,
      expected,
    ]);
  }
  return ours;
};

/** A call's answer, or its refusal. A difference between the two sides is thrown. */
export const settled = (call) =>
  call.catch((error) => {
    if (error instanceof Refused) return error;
    throw error;
  });

async function addNewcomers(office) {
  const { admin, ops, logistics, sdm, addUser } = office;
  await admin.patch(`/admin/units/${logistics.id}`, { parent_id: sdm.id });
  return {
    ...office,
    opsClerk2: await addUser('opsClerk2', 'clerk', ops),
    sdmStaff: await addUser('sdmStaff', 'staff', sdm),
    drifter: await addUser('drifter', 'head'),
    brief: await admin.post('/admin/categories', { code: 'UM', name: 'Umum', retention_years: 1 }),
  };
}

/** Its `people` call both sides. Each also has `onModel` and `onServer`, to ask just one. */
export async function twinOffice(at) {
  const clock = stillClock(at);
  // With one connection to the database, signals are relayed in the order in which they were sent.
  const server = { ...(await emptyServer({ clock, connections: 1 })), clock };
  const real = await addNewcomers(await staffOffice(server));
  const model = await addNewcomers(await memoryOffice({ clock }));

  const glossary = makeGlossary();
  const send = sendToBoth(model, real, glossary);
  for (const record of ['ops', 'logistics', 'sdm', 'category', 'brief'])
    glossary.learn(model[record], real[record]);
  const people = ['admin', ...Object.keys(PEOPLE), 'opsClerk2', 'sdmStaff', 'drifter'].map((name) =>
    Object.assign(model[name].via(send), { onModel: model[name], onServer: real[name] }),
  );

  /** Moves the clock, and gives everyone who is active a new session. */
  async function travelTo(instant) {
    await Promise.all([model.travelTo(instant), real.travelTo(instant)]);
    for (const person of people) {
      person.session = person.onModel.session;
      glossary.learn(person.session, person.onServer.session);
    }
  }

  return {
    server,
    clock,
    travelTo,
    people,
    admin: people[0],
    units: [model.ops, model.logistics, model.sdm],
    categories: [model.category, model.brief],
  };
}
