import { readPdf } from '../support/pdf-text.js';
import { approve } from './support/steps.js';
import { expect, test } from './support/test.js';

test("a head's morning: approve, return, dispose and follow up, while a colleague's screen changes", async ({
  office,
  phoneOf,
}) => {
  const { logClerk, opsClerk, opsHead, ops, logistics } = office;
  await logClerk.submitLetter({ to: [ops], subject: 'Belum lengkap' });
  const ready = await logClerk.submitLetter({ to: [ops, office.sdm], subject: 'Siap dikirim' });
  await opsHead.sendLetter({ to: [logistics], subject: 'Dukungan kendaraan' });
  const [head, staff] = [await phoneOf(office.logHead), await phoneOf(office.logStaff)];

  await head.tap('2 To approve');
  await head.open('Siap dikirim');
  await approve(head);
  await head.sees('Read by 0 of 2');
  await opsClerk.read(ready);
  await head.sees('Read by 1 of 2');

  await head.tap('Next letter');
  await head.tap('Return with a note');
  await head.type('Note', 'Lampirkan daftarnya');
  await head.tap('Return the letter');
  await head.sees('Returned');
  await head.tap('Back');
  await head.sees('Nothing awaits your approval.');
  await head.tap('Back');

  await head.open('Dukungan kendaraan');
  await head.tap('Add disposition');
  await head.tick('Agus Setiawan');
  await head.tick('Report the result');
  await head.tap('Send disposition');

  await staff.tap('1 My tasks');
  await staff.open('Dukungan kendaraan');
  // The sheet's own button rises under the second tap.
  await staff.button('Mark done').dblclick({ delay: 100 });
  await staff.type('Report', 'Dua belas kendaraan siap');
  await staff.context.setOffline(true);
  await expect(staff.control('dialog', 'Mark done')).toContainText('need a connection');
  await staff.goOnline();
  await staff.tap('Mark done');
  await head.sees('Dua belas kendaraan siap');

  await head.menu('Print', 'Disposition sheet');
  await head.sees('Page 1 of 1');
  expect((await readPdf((await head.receive(() => head.tap('Print'))).bytes)).text).toContain(
    'Report the result',
  );
  await head.tap('Back');
  await head.tap('Back');
  await head.open('Dispositions given');
  await head.choose('Done');
  await head.sees('Dua belas kendaraan siap');
});

test('a head is stopped from approving a letter that changed under the question', async ({
  office,
  phoneOf,
}) => {
  const { opsClerk } = office;
  const letter = await opsClerk.submitLetter({ to: [office.logistics], subject: 'Versi pertama' });
  const head = await phoneOf(office.opsHead);
  await head.tab('Outbox');
  await head.open('Versi pertama');
  await head.tap('Approve and send');
  await opsClerk.submit(
    await opsClerk.edit(await opsClerk.act('take-back', letter), { subject: 'Versi kedua' }),
  );
  await head.tap('Send');
  await head.sees(/^The letter has changed since you opened it/);
  await head.sees('Versi kedua');
  expect((await opsClerk.open(letter)).number).toBeNull();
});

test("another unit's head passes a disposition on; archiving asks first, and a task can be withdrawn", async ({
  office,
  phoneOf,
}) => {
  const letter = await office.opsClerk.registerLetter({ subject: 'Bantuan tenda' });
  await office.opsHead.dispose(letter, { units: [office.logistics] });
  const head = await phoneOf(office.logHead);
  await head.choose('Disposed to me');
  await head.open('Bantuan tenda');
  await head.tap('Add disposition');
  await head.tick('Putri Anggraini');
  await head.tap('Find a person or unit');
  await head.type('Find a person or unit', 'sdm');
  await head.tick(/^Biro SDM/);
  await head.type('Extra note', 'Hitung stoknya');
  await head.tap('Send disposition');

  await head.control('group', 'Biro SDM').getByRole('button', { name: 'Withdraw' }).click();
  await head.tap('Withdraw');
  await head.sees('Withdrawn');
  await head.tap('Archive');
  await head.tap('Archive anyway');
  await head.choose(/^OPS\.1/);
  await head.tap('Archive');
  await head.tap('Unarchive');
  await head.sees('Unarchived');
  expect(
    (await office.logHead.open(letter)).dispositions.map(
      ({ to_name, state }) => `${to_name} ${state}`,
    ),
  ).toEqual(['Biro Logistik open', 'Putri Anggraini open', 'Biro SDM withdrawn']);
});

test('a head names an acting head, who approves as Plh., and reviews what the admin did', async ({
  office,
  phoneOf,
}) => {
  await office.opsClerk.submitLetter({ to: [office.logistics], subject: 'Apel pagi' });
  const [head, staff] = [await phoneOf(office.opsHead), await phoneOf(office.opsStaff)];
  await head.tab('Profile');
  await head.open('Acting head');
  await head.select('Colleague', 'Dimas Nugraha');
  await head.tap('Name as acting head');

  await staff.tap('1 To approve');
  await staff.open('Apel pagi');
  await approve(staff);
  await staff.sees('Dimas Nugraha · Plh.');

  await head.tap('Back');
  await office.addUser('penyusup', 'head', office.ops);
  await head.open('3 new');
  await head.sees('New head');
  await head.tap('Mark as reviewed (3)');
  await head.seesNo('New head');
});
