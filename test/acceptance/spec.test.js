// The twelve acceptance checks of the specification.
import { appointAdmin } from '../../server/features/admin/users.js';
import { somePdf } from '../support/files.js';
import { PASSWORD } from '../support/staff.js';
import { approve, composeToLogistics } from './support/steps.js';
import { expect, test } from './support/test.js';

const SUBJECT = 'Dukungan kendaraan';

async function englishPhone(phoneOf) {
  const phone = await phoneOf();
  await phone.tap('Bahasa: Indonesia');
  return phone;
}

async function activate(phone, username, code) {
  await phone.tap('Have an activation code?');
  await phone.type('Username or NRP', username);
  await phone.page.keyboard.press('Enter');
  await expect(phone.field('Activation code')).toBeFocused();
  await phone.type('Activation code', code);
  await phone.type('New password', PASSWORD);
  await phone.tap('Activate account');
}

test('1. an admin creates units and users, who sign in and see their unit', async ({
  server,
  phoneOf,
}) => {
  const first = { username: 'admin', full_name: 'Yusuf Hakim', email: 'admin@polda.example' };
  const admin = await englishPhone(phoneOf);
  await activate(admin, 'admin', await appointAdmin(server.database, first, server.clock()));

  await admin.open('Create the work units');
  for (const [code, name] of [
    ['OPS', 'Biro Operasi'],
    ['LOG', 'Biro Logistik'],
  ]) {
    await admin.tap('Add a unit');
    await admin.type('Name', name);
    await admin.type('Code', code);
    await admin.tap('Save');
    await admin.sees(code);
  }
  await admin.tap('Back');
  await admin.open('Invite the users');

  const people = [
    ['00870101', 'Sari Wulandari', 'Clerk', 'Biro Operasi (OPS)'],
    ['00730202', 'Bambang Prakoso', 'Head', 'Biro Operasi (OPS)'],
    ['00900303', 'Rina Marlina', 'Clerk', 'Biro Logistik (LOG)'],
  ];
  const phone = await englishPhone(phoneOf);
  for (const [username, name, role, unit] of people) {
    await admin.tap('Add a user');
    await admin.type('Full name', name);
    await admin.type('Username', username);
    await admin.type('E-mail', `${username}@polda.example`);
    await admin.choose(role);
    await admin.sees(/^Without a unit/);
    await admin.select('Work unit', unit);
    await admin.tap('Invite');
    const code = await admin.text(/^\w{4}-\w{4}-\w{4}$/).textContent();
    await admin.tap('Close');
    await admin.sees('This activation code will not be shown again.');
    await admin.tap('Cancel');
    await admin.tap('Done');

    await activate(phone, username, code);
    await phone.signOut();
    await phone.signIn(username);
    await phone.tab('Profile');
    for (const fact of [name, role, unit]) await phone.sees(fact);
    await phone.signOut();
  }
});

test('2. a clerk with no letters sees both empty states', async ({ office, phoneOf }) => {
  const clerk = await phoneOf(office.opsClerk);
  await clerk.sees('No incoming mail yet.');
  await clerk.tab('Outbox');
  await clerk.sees('No outgoing mail yet.');
});

test('3. a submitted letter awaits approval and has no number', async ({ office, phoneOf }) => {
  const clerk = await phoneOf(office.opsClerk);
  await composeToLogistics(clerk, SUBJECT);
  await clerk.tap('Submit for approval');
  await clerk.sees('Awaiting approval');
  await clerk.sees('No number yet');
  expect(await office.opsClerk.list('outbox')).toMatchObject([
    { state: 'awaiting_approval', number: null },
  ]);
});

test('4. a letter is returned only with a note', async ({ office, phoneOf }) => {
  const letter = await office.opsClerk.submitLetter({ to: [office.logistics], subject: SUBJECT });
  const head = await phoneOf(office.opsHead);
  await head.tab('Outbox');
  await head.open(SUBJECT);
  await head.tap('Return with a note');
  await head.tap('Return the letter');
  await head.sees('Note required');

  await head.type('Note', 'Perbaiki tanggal');
  await head.tap('Return the letter');
  await head.sees('Returned');
  expect(await office.opsClerk.open(letter)).toMatchObject({
    state: 'returned',
    return_note: 'Perbaiki tanggal',
  });
});

test('5. the first letter of February 2024 is 0001/OPS/II/2024, and arrives unread', async ({
  office,
  phoneOf,
}) => {
  await office.opsClerk.submitLetter({ to: [office.logistics], subject: SUBJECT });
  const head = await phoneOf(office.opsHead);
  await head.open('To approve');
  await head.open(SUBJECT);
  await approve(head);
  await head.sees('0001/OPS/II/2024');
  await head.sees('Sent');

  const recipient = await phoneOf(office.logClerk);
  await expect(recipient.button(/^Unread Biro Operasi.*0001\/OPS\/II\/2024/)).toBeVisible();
  await expect(recipient.control('tab', 'Inbox, 1 unread')).toContainText('1');
});

test('6. opening a letter drops the badge and writes a Read event', async ({ office, phoneOf }) => {
  await office.opsHead.sendLetter({ to: [office.logistics], subject: SUBJECT });
  const clerk = await phoneOf(office.logClerk);
  await expect(clerk.control('tab', 'Inbox, 1 unread')).toBeVisible();
  await clerk.open(SUBJECT);
  await clerk.sees('Read');
  await clerk.tap('Back');
  await expect(clerk.control('tab', 'Inbox')).toBeVisible();
});

test('7. a disposition is refused for yesterday, and reaches its staff member for tomorrow', async ({
  office,
  phoneOf,
}) => {
  await office.opsHead.sendLetter({ to: [office.logistics], subject: SUBJECT });
  const head = await phoneOf(office.logHead);
  await head.open(SUBJECT);
  await head.tap('Add disposition');
  await head.tick('Agus Setiawan');
  await head.tick('Follow up');
  await head.tap('Close');
  await head.sees('Discard this?');
  await head.tap('Cancel');
  await head.pickDate('Pick a date', '2024-02-13');
  await head.tap('Send disposition');
  await head.sees('Must be today or later');

  await head.tick('Tomorrow');
  await head.tap('Send disposition');
  await head.sees('Disposed');
  const staff = await phoneOf(office.logStaff);
  await staff.choose('Disposed to me');
  await staff.sees('Due: Tomorrow · Follow up');
  await staff.sees(SUBJECT);
});

test("8. a link to another unit's letter gives the access-denied message", async ({
  office,
  phoneOf,
}) => {
  const letter = await office.logClerk.registerLetter({ subject: SUBJECT });
  const stranger = await phoneOf(null, { path: `/letters/${letter.id}` });
  await stranger.trySignIn(office.opsClerk.username);
  await stranger.sees('You do not have access to this letter.');
  await stranger.seesNo(SUBJECT);
});

test('9. a 25 MB PDF is rejected with a size message', async ({ office, phoneOf }) => {
  const clerk = await phoneOf(office.opsClerk);
  await composeToLogistics(clerk, SUBJECT);
  await clerk.hand('Attach a file', somePdf('besar', 25 * 1024 * 1024));
  await clerk.sees(/^The file is larger than 20 MB/);
  await expect(clerk.button('Remove scan.pdf')).toHaveCount(0);
  await expect(clerk.field('Subject')).toHaveValue(SUBJECT);
});

test('10. an archived letter leaves the Inbox and is found in Archive', async ({
  office,
  phoneOf,
}) => {
  await office.opsHead.sendLetter({ to: [office.logistics], subject: SUBJECT });
  await office.logClerk.archive(
    await office.logClerk.registerLetter({ subject: 'Surat lain' }),
    office.category,
  );
  const clerk = await phoneOf(office.logClerk);
  await clerk.open(SUBJECT);
  await clerk.tap('Archive');
  await clerk.choose(/^OPS\.1/);
  await clerk.tap('Archive');
  await clerk.sees('Archived');
  await clerk.tap('Back');
  await clerk.sees('No incoming mail yet.');

  await clerk.tab('Archive');
  await clerk.type('Search the archive', SUBJECT);
  await clerk.sees(/^Found in the subject/);
  await clerk.sees(SUBJECT);
  await clerk.seesNo('Surat lain');
});

test('11. offline, a letter never opened is readable and cannot be archived', async ({
  office,
  phoneOf,
}) => {
  const letter = await office.opsHead.sendLetter({
    to: [office.logistics],
    subject: SUBJECT,
    body: 'Mohon dua belas kendaraan.',
  });
  const clerk = await phoneOf(office.logClerk);
  await clerk.stores(letter.id);
  await clerk.goOffline();

  await clerk.open(SUBJECT);
  await clerk.sees('Mohon dua belas kendaraan.');
  await clerk.sees('Offline – showing saved data');
  await expect(clerk.button('Archive')).toBeDisabled();
});

test('12. two heads who approve at the same time get consecutive numbers', async ({
  office,
  phoneOf,
}) => {
  const heads = [];
  for (const head of [office.opsHead, await office.addUser('wakil', 'head', office.ops)]) {
    await office.opsClerk.submitLetter({
      to: [office.logistics],
      subject: `Untuk ${head.username}`,
    });
    const phone = await phoneOf(head);
    await phone.tab('Outbox');
    await phone.open(`Untuk ${head.username}`);
    await phone.tap('Approve and send');
    heads.push(phone);
  }
  await Promise.all(heads.map((phone) => phone.tap('Send')));
  const numbers = await Promise.all(heads.map((phone) => phone.text(/^\d{4}\/OPS/).textContent()));
  expect(numbers.sort()).toEqual(['0001/OPS/II/2024', '0002/OPS/II/2024']);
});

test('one letter goes the whole way: composed with a PDF, returned, approved and read', async ({
  office,
  phoneOf,
}) => {
  const [clerk, head, recipient] = [
    await phoneOf(office.opsClerk),
    await phoneOf(office.opsHead),
    await phoneOf(office.logClerk),
  ];
  await composeToLogistics(clerk, SUBJECT);
  await clerk.hand('Attach a file', somePdf());
  await clerk.sees('scan.pdf');
  await clerk.tap('Submit for approval');
  await clerk.sees('Submitted');

  await head.open('To approve');
  await head.open(SUBJECT);
  await head.tap('Return with a note');
  await head.type('Note', 'Tambahkan jumlahnya');
  await head.tap('Return the letter');

  await clerk.tap('Edit');
  await clerk.sees('Tambahkan jumlahnya');
  await clerk.type('Body', 'Dua belas kendaraan.');
  await clerk.tap('Submit for approval');
  await head.sees('Dua belas kendaraan.');
  await recipient.sees('No incoming mail yet.');
  await approve(head);

  await expect(recipient.control('tab', 'Inbox, 1 unread')).toBeVisible();
  await recipient.open('0001/OPS/II/2024');
  await recipient.sees('scan.pdf');
  await recipient.sees('Read');
  await recipient.seesNo('Tambahkan jumlahnya');
  await recipient.tap('Back');
  await expect(recipient.control('tab', 'Inbox')).toBeVisible();

  const [letter] = await office.logClerk.list('inbox');
  const [file] = (await office.logClerk.open(letter)).attachments;
  expect(await office.logClerk.download(file)).toEqual(somePdf().bytes);
});
