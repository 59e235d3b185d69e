import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { expect, test } from 'vitest';
import { overHttp } from '../../dev/person.js';
import { openDatabase } from '../../server/database/database.js';
import { checkStorage } from '../../server/features/backup/check.js';
import { cutConnections, runSql } from '../support/database.js';
import { FAULTS, faultyProxy, retrying } from '../support/faults.js';
import { anotherServer, listen, officeOfToday } from '../support/network.js';
import { somePdf } from '../support/office.js';
import { refused, times } from '../support/outcomes.js';

// Set FAULT_ACTIONS=1000 for the long form.
const ACTIONS = Number(process.env.FAULT_ACTIONS ?? 120);
const ACTIONS_AN_ERRAND = 15;
const ERRANDS = Math.ceil(ACTIONS / ACTIONS_AN_ERRAND);

const SENT =
  'created file_added submitted returned edited submitted sent received read disposed received done archived';
const REGISTERED = 'created received file_added';

async function errand({ opsClerk, opsHead, logHead, logStaff, sdm, category }) {
  const [id, fileId] = [randomUUID(), randomUUID()];
  const scan = somePdf(id, 200_000);
  let letter = await opsClerk.draftLetter({
    id,
    to: [logHead.unit],
    coming_files: [{ id: fileId, file_name: scan.name }],
  });
  const file = await opsClerk.attach(letter, scan, { id: fileId });
  letter = await opsHead.returnLetter(await opsClerk.submit(letter), 'Lengkapi');
  letter = await opsHead.approve(
    await opsClerk.submit(await opsClerk.edit(letter, { body: 'Lengkap' })),
  );
  await logHead.read(letter);
  const { dispositions } = await logHead.dispose(letter, { people: [logStaff], units: [sdm] });
  await logStaff.finish(letter, dispositions[0], 'Sudah');
  await logHead.archive(letter, category);
  expect(Buffer.compare(await logStaff.download(file), scan.bytes)).toBe(0);

  // These rely on the key alone: the server makes their ids.
  await opsClerk.attach(await opsClerk.registerLetter(), somePdf(fileId, 200_000));
  await opsClerk.delete(`/letters/${(await opsClerk.draftLetter()).id}`);
}

async function workThrough(send, office) {
  const people = ['opsClerk', 'opsHead', 'logHead', 'logStaff'].map((name) => [
    name,
    office[name].via(send),
  ]);
  await pMap(
    times(ERRANDS, () => ({ ...office, ...Object.fromEntries(people) })),
    errand,
    { concurrency: 8 },
  );
}

/** Starts `upset` at every so many calls, while the others are at work. */
function upsetEvery(count, upset, send) {
  let calls = 0;
  let upsets = Promise.resolve();
  return async (call) => {
    const [answer] = await Promise.all([
      send(call),
      ++calls % count || (upsets = upsets.then(upset)),
    ]);
    return answer;
  };
}

async function expectNothingLostOrDoubled({ database, storage }) {
  const timelines = `
    select kinds, count(*)::int from (
      select string_agg(kind, ' ' order by position) as kinds
      from letters l left join letter_events on letter_id = l.id group by l.id) letters
    group by kinds order by kinds`;
  expect(await runSql(storage, timelines)).toEqual(
    [SENT, REGISTERED].map((kinds) => ({ kinds, count: ERRANDS })),
  );
  expect(await runSql(storage, 'select last_seq from number_counters')).toEqual(
    times(4, () => ({ last_seq: ERRANDS })),
  );
  expect(await runSql(storage, 'select from dispositions')).toHaveLength(2 * ERRANDS);
  expect(await runSql(storage, 'select size_bytes from attachments')).toEqual(
    times(2 * ERRANDS, () => ({ size_bytes: 200_000 })),
  );
  expect(await checkStorage({ database, folder: storage.folder })).toEqual([]);
}

test('dropped requests, dropped replies and cut transfers lose and double nothing', async () => {
  const office = await officeOfToday();
  const proxy = await faultyProxy((await listen(office.app)).address);
  await workThrough(retrying(overHttp(proxy.address)), office);

  await expectNothingLostOrDoubled(office);
  expect(proxy.dealt).toEqual(expect.arrayContaining(FAULTS));
  expect(office.log).toEqual([]);
});

test('nor does a server that is killed in mid-work', async () => {
  const office = await officeOfToday();
  let server = await anotherServer(office.storage);
  async function killAndRestart() {
    await server.stop('SIGKILL');
    server = await anotherServer(office.storage);
  }
  await workThrough(
    upsetEvery(
      37,
      killAndRestart,
      retrying((call) => server.send(call)),
    ),
    office,
  );
  await expectNothingLostOrDoubled(office);
});

test('nor do database connections cut in mid-work, and the server serves again by itself', async () => {
  const office = await officeOfToday();
  const server = await anotherServer(office.storage);
  await workThrough(
    upsetEvery(11, () => cutConnections(office.storage), retrying(server.send)),
    office,
  );

  await expectNothingLostOrDoubled(office);
  expect(await server.stop()).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('unavailable'),
    stderr: '',
  });
});

test('while PostgreSQL is stopped and its socket gone, the server says that it is unavailable', async () => {
  const { database, storage, visitor, opsClerk } = await officeOfToday();
  database.one = openDatabase(`postgresql:///warkat?host=${storage.folder}`).one;
  await refused(visitor.get('/health'), 'unavailable');
  await refused(opsClerk.draftLetter(), 'unavailable');
});
