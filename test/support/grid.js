// The people, letters and calls of the grid. What each call should answer is in grid.test.js.
import { randomUUID } from 'node:crypto';
import { A_WORKDAY, somePdf } from './office.js';
import { startServer } from './server.js';
import { staffOffice } from './staff.js';

export async function gridOffice() {
  const office = await staffOffice(await startServer({ at: A_WORKDAY }));
  const { admin, ops, logistics, addUnit, addUser } = office;
  const [parent, stranger] = [await addUnit('POLDA'), await addUnit('TIK')];
  for (const unit of [ops, logistics])
    await admin.patch(`/admin/units/${unit.id}`, { parent_id: parent.id });

  const { opsClerk, opsHead, opsStaff, logHead, logStaff, sdmClerk, sdmHead } = office;
  const people = { opsClerk, opsHead, opsStaff, logHead, logStaff, sdmClerk, sdmHead };
  const newcomers = {
    author: ['clerk', ops],
    opsHead2: ['head', ops],
    opsActing: ['staff', ops],
    registrar: ['clerk', logistics],
    logHead2: ['head', logistics],
    logActing: ['staff', logistics],
    taskStaff: ['staff', logistics],
    taskClerk: ['clerk', logistics],
    parentHead: ['head', parent],
    strangerClerk: ['clerk', stranger],
    strangerHead: ['head', stranger],
    strangerStaff: ['staff', stranger],
    opsAdmin: ['admin', ops],
    noUnit: ['head'],
  };
  for (const [name, place] of Object.entries(newcomers))
    people[name] = await addUser(name, ...place);

  const days = { from_date: '2024-02-14', to_date: '2024-02-15' };
  await opsHead.post('/unit/acting-heads', { user_id: people.opsActing.id, ...days });
  await logHead.post('/unit/acting-heads', { user_id: people.logActing.id, ...days });
  return { ...office, ...people, people, bystanders: await addUnit('HUMAS') };
}

/** Saves a letter with one scan, which is announced first and so leaves the version alone. */
async function withScan(person, save, fields) {
  const scan = { id: randomUUID(), file_name: 'scan.pdf' };
  const letter = await person[save]({ ...fields, coming_files: [scan] });
  await person.attach(letter, somePdf(), { id: scan.id });
  return letter;
}

const draftBy = (writer, fields) => async (office, classification) =>
  office.opsHead.open(
    await withScan(office[writer], 'draftLetter', {
      to: [office.logistics],
      classification,
      ...fields,
    }),
  );
const registered = async ({ registrar, logHead }, classification) =>
  logHead.open(await withScan(registrar, 'registerLetter', { classification }));
const after = (stage, step) => async (office, classification) =>
  step(office, await stage(office, classification));

const submitted = after(draftBy('author'), ({ author }, letter) => author.submit(letter));
const approval = ({ opsHead }, letter) => opsHead.approve(letter);
const archivingBy = (head) => (office, letter) => office[head].archive(letter, office.category);
const sent = after(submitted, approval);
const disposed = after(sent, ({ logHead, taskStaff, taskClerk, sdm }, letter) =>
  logHead.dispose(letter, { people: [taskStaff, taskClerk], units: [sdm] }),
);
const outside = { direction: 'outgoing_external', external_addressee: 'Kejaksaan Tinggi' };

/** Each makes a letter and gives it as a head who holds it sees it. */
export const STAGES = {
  "a clerk's draft": draftBy('author'),
  "a head's draft": draftBy('opsHead'),
  'a submitted letter': submitted,
  'a returned letter': after(submitted, ({ opsHead }, letter) =>
    opsHead.returnLetter(letter, 'Perbaiki'),
  ),
  'a letter sent outside': after(draftBy('opsHead', outside), approval),
  'a sent letter': sent,
  'a letter that its sender archived': after(sent, archivingBy('opsHead')),
  'a disposed letter': disposed,
  'a disposed letter that its recipient archived': after(disposed, archivingBy('logHead')),
  'a letter whose dispositions were withdrawn': after(disposed, async ({ logHead }, letter) => {
    for (const task of letter.dispositions) await logHead.withdraw(letter, task);
    return letter;
  }),
  'a registered letter': registered,
  'a registered letter that was archived': after(registered, archivingBy('logHead')),
};

const taskOf = (letter, { id }) =>
  letter.dispositions.find((task) => [task.to_user, task.to_unit_id].includes(id)) ?? {
    id: randomUUID(),
  };
const staying = (make) => ({ make });
const moving = (make) => ({ make, movesOn: () => true });
// Work on a returned letter makes it a draft again.
const rewriting = (make) => ({ make, movesOn: (letter) => letter.state === 'returned' });

async function edit(person, letter) {
  const { version } = await person.edit(letter, { summary: randomUUID() });
  letter.version = version;
}

/** After a call that `movesOn`, the letter is no longer at its stage. */
export const CALLS = {
  open: staying((person, letter) => person.open(letter)),
  download: staying((person, letter) => person.download(letter.attachments[0])),
  openings: staying((person, letter) => person.get(`/letters/${letter.id}/openings`)),
  share: staying((person, letter) => person.act('share', letter)),
  edit: rewriting(edit),
  delete: moving((person, letter) => person.delete(`/letters/${letter.id}`)),
  submit: moving((person, letter) => person.submit(letter)),
  takeBack: moving((person, letter) => person.act('take-back', letter)),
  approve: moving((person, letter) => person.approve(letter)),
  return: moving((person, letter) => person.returnLetter(letter, 'Perbaiki')),
  done: moving((person, letter, { taskStaff }) => person.finish(letter, taskOf(letter, taskStaff))),
  doneForUnit: moving((person, letter, { sdm }) => person.finish(letter, taskOf(letter, sdm))),
  withdraw: moving((person, letter, { taskStaff }) =>
    person.withdraw(letter, taskOf(letter, taskStaff)),
  ),
  archive: moving((person, letter, { category }) => person.archive(letter, category)),
  unarchive: moving((person, letter) => person.unarchive(letter)),
  detach: moving((person, letter) =>
    person.delete(`/letters/${letter.id}/attachments/${letter.attachments[0].id}`),
  ),
  attach: rewriting((person, letter) => person.attach(letter, somePdf('lampiran'))),
  read: staying((person, letter) => person.read(letter)),
  dispose: staying((person, letter, { bystanders }) =>
    person.dispose(letter, { units: [bystanders] }),
  ),
};
