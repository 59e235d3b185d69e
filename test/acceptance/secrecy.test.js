import { somePdf } from '../support/files.js';
import { ccittPdf } from '../support/scanner-pdfs.js';
import { PASSWORD } from '../support/staff.js';
import { composeToLogistics, fillRegister } from './support/steps.js';
import { expect, test } from './support/test.js';

test("the next user of a phone finds nothing of the last one's, whose unsent work waits for them", async ({
  office,
  phoneOf,
}) => {
  const letter = await office.opsClerk.registerLetter({ subject: 'PENANDA masuk' });
  await office.opsClerk.attach(letter, somePdf());
  const phone = await phoneOf(office.opsClerk);
  await phone.open('PENANDA masuk');
  await phone.tap('Download scan.pdf');
  await phone.sees(/On this phone$/);
  await phone.tap('Back');
  await composeToLogistics(phone, 'PENANDA konsep');
  await phone.tap('Back');
  const stored = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).not.toContain('PENANDA');
  await phone.signOut();
  expect(await stored()).not.toMatch(/\.(saved|downloads|session)\./);

  await phone.signIn(office.sdmClerk.username);
  await phone.sees('No incoming mail yet.');
  await phone.tab('Outbox');
  await phone.sees('No outgoing mail yet.');
  await phone.tab('Profile');
  await phone.open('Nothing is waiting to be sent');
  await phone.sees('Downloaded files: 0');
  expect(await phone.page.content()).not.toContain('PENANDA');
  await phone.tap('Back');
  await phone.signOut();

  await phone.signIn(office.opsClerk.username);
  await phone.tab('Outbox');
  await phone.sees('PENANDA konsep');
});

test('an idle app locks, and opens to the password with its typing intact', async ({
  office,
  phoneOf,
}) => {
  const clerk = await phoneOf(office.opsClerk);
  await composeToLogistics(clerk, 'Setengah jadi');
  await clerk.context.clock.fastForward('16:00');
  await clerk.sees('Warkat is locked');
  await expect(clerk.field('Subject')).toHaveCount(0);
  await clerk.type('Password', 'bukan kata sandinya');
  await clerk.tap('Unlock');
  await clerk.sees('Wrong password');
  await clerk.type('Password', PASSWORD);
  await clerk.tap('Unlock');
  await expect(clerk.field('Subject')).toHaveValue('Setengah jadi');
});

test('a confidential letter gives its clerk a receipt, blocks screenshots and shows who opened it', async ({
  office,
  phoneOf,
}) => {
  const [clerk, head] = [await phoneOf(office.logClerk), await phoneOf(office.logHead)];
  const blocked = (phone) => phone.page.locator('html[data-capture-blocked]');
  await clerk.tap('Register External Letter');
  await fillRegister(clerk, { subject: 'Sasaran operasi' });
  await clerk.choose('Confidential');
  await clerk.hand('Attach a file', { name: 'sasaran.pdf', bytes: await ccittPdf() });
  await clerk.sees('sasaran.pdf');
  await clerk.tap('Save');
  await clerk.sees('Registered under agenda number 1');
  await clerk.tap('Noted');
  await clerk.sees('No incoming mail yet.');

  await expect(blocked(head)).toHaveCount(0);
  await head.open('Sasaran operasi');
  await expect(blocked(head)).toHaveCount(1);
  const [row] = await office.logHead.list('inbox');
  const { dispositions } = await office.logHead.dispose(row, { people: [office.logClerk] });
  await clerk.open('Sasaran operasi');
  await clerk.open('sasaran.pdf');
  await clerk.sees('Page 1 of 1');
  await expect(clerk.button('Share')).toHaveCount(0);
  await office.logHead.withdraw(row, dispositions[0]);
  await clerk.sees('You do not have access to this letter.');

  await head.open('sasaran.pdf');
  await head.receive(() => head.tap('Share'));
  await head.tap('Back');
  await head.sees('Printed or shared');
  await head.menu('More', 'Who opened it');
  await expect(head.page.getByRole('dialog')).toContainText(/Rina Marlinasasaran\.pdf · 1×/);
});

test('Sign-in explains a wrong, disabled or unassigned account, and a user ends a device', async ({
  office,
  phoneOf,
}) => {
  const newcomer = await office.addUser('baru', 'staff');
  await office.admin.patch(`/admin/users/${office.opsStaff.id}`, { active: false });
  const phone = await phoneOf();
  await phone.trySignIn('baru', 'salah');
  await phone.sees('Nama pengguna atau kata sandi salah.');
  await phone.tap('Bahasa: Indonesia');
  await phone.trySignIn(office.opsStaff.username);
  await phone.sees('This account is disabled. Contact your administrator.');
  await phone.open('Change');
  await phone.type('Server address', 'ftp://surat');
  await phone.tap('Save');
  await phone.sees(/^Enter an https address/);
  await phone.type('Server address', ` ${office.address}/api/ `);
  await phone.tap('Save');

  await phone.trySignIn(' BARU ');
  await phone.sees('Account not yet assigned to a work unit');
  await expect(phone.button('Sign out')).toBeVisible();
  await office.admin.patch(`/admin/users/${newcomer.id}`, { unit_id: office.ops.id });
  await phone.tab('Profile');
  await phone.open('Signed-in devices');
  await phone.tap('Sign out Unnamed device');
  await phone.tap('Sign it out');
  await phone.seesNo('Unnamed device');
  await expect(newcomer.get('/me')).rejects.toMatchObject({ status: 401 });

  await phone.tap('Back');
  await phone.open('Change password');
  await phone.type('Current password', PASSWORD);
  await phone.type('New password', 'teh manis di teras belakang');
  await phone.tap('Save');
  await phone.sees(/^Password changed/);
  expect((await office.visitor.signIn('baru', 'teh manis di teras belakang')).id).toBe(newcomer.id);
});
