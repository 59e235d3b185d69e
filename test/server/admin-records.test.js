import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { emptyServer, office } from '../support/office.js';
import { outcomes, refused, times } from '../support/outcomes.js';
import { makeCall, officeWithRoutes } from '../support/routes.js';
import { firstAdmin } from '../support/staff.js';

const codes = (records) => records.map((record) => record.code);

test('a fresh organization is empty, and its overview follows the setting up', async () => {
  const admin = await firstAdmin(await emptyServer());
  expect(await admin.get('/admin/overview')).toEqual({
    units: 0,
    categories: 0,
    users: 0,
    has_letterhead: false,
  });

  const unit = await admin.post('/admin/units', { code: 'OPS', name: 'Biro Operasi' });
  await admin.post('/admin/categories', { code: '005', name: 'Undangan', retention_years: 2 });
  await admin.post('/admin/users', {
    username: 'sari',
    full_name: 'Sari',
    email: 'sari@polda.example',
    role: 'clerk',
    unit_id: unit.id,
  });
  await admin.patch('/admin/organization', { letterhead: ['KEPOLISIAN DAERAH'] });
  expect(await admin.get('/admin/overview')).toEqual({
    units: 1,
    categories: 1,
    users: 1,
    has_letterhead: true,
  });
});

test('a bad record is refused on each of its bad fields', async () => {
  const { admin, addUnit, ops, opsClerk, category } = await office();
  await refused(addUnit('ops'), { code: 'taken' });
  await refused(addUnit('SEBELASHRF1', ' '), { code: 'too_long:10', name: 'required' });
  await refused(addUnit('TIK', 'Bid TIK', { parent_id: randomUUID() }), { parent_id: 'unknown' });
  await refused(admin.patch(`/admin/units/${ops.id}`, { code: 'LOG' }), { code: 'taken' });
  await refused(admin.patch(`/admin/units/${randomUUID()}`, {}), 'not_found');

  const changeClerk = (fields) => admin.patch(`/admin/users/${opsClerk.id}`, fields);
  await refused(changeClerk({ email: 'sari', role: 'chief' }), {
    email: 'bad_email',
    role: 'malformed',
  });
  await refused(changeClerk({ unit_id: randomUUID() }), { unit_id: 'unknown' });

  const keepFor = (retention_years) =>
    admin.patch(`/admin/categories/${category.id}`, { retention_years });
  await refused(keepFor(0), { retention_years: 'too_low:1' });
  await refused(keepFor(100), { retention_years: 'too_high:99' });
  expect(await keepFor(99)).toEqual({ ...category, retention_years: 99 });
});

test('a unit cannot come under itself, even by two changes at once', async () => {
  const { admin, addUnit, ops, logistics, sdm } = await office();
  const put = (unit, parent) => admin.patch(`/admin/units/${unit.id}`, { parent_id: parent.id });
  const child = await addUnit('BINOPS', 'Bagbinops', { parent_id: ops.id });
  const grandchild = await addUnit('RENMIN', 'Subbagrenmin', { parent_id: child.id });

  for (const parent of [ops, child, grandchild])
    await refused(put(ops, parent), { parent_id: 'own_ancestor' });
  expect(await outcomes([put(logistics, sdm), put(sdm, logistics)])).toEqual({ ok: 1, invalid: 1 });
});

test('the last admin stays, and admins do not change their own role or unit', async () => {
  const { admin, addUser, ops } = await office();
  const self = `/admin/users/${admin.id}`;
  await refused(admin.patch(self, { active: false }), 'last_admin');
  await refused(admin.patch(self, { role: 'head' }), 'last_admin');
  await refused(admin.delete(self), 'last_admin');

  const deputy = await addUser('deputy', 'admin');
  await refused(admin.patch(self, { role: 'head' }), 'own_account');
  await refused(admin.patch(self, { unit_id: ops.id }), 'own_account');
  await refused(admin.post(`${self}/invite`), 'own_account');
  expect(await admin.patch(self, { rank: 'AKP' })).toMatchObject({ rank: 'AKP' });

  const eachOther = [
    admin.patch(`/admin/users/${deputy.id}`, { active: false }),
    deputy.patch(self, { active: false }),
  ];
  expect((await outcomes(eachOther)).ok).toBe(1);
});

test('a record that anything refers to is deactivated, and any other is deleted', async () => {
  const { admin, addUnit, opsClerk, opsStaff, logClerk, ops, category } = await office();
  const letter = await opsClerk.archive(await opsClerk.registerLetter(), category);
  const spareCategory = await admin.post('/admin/categories', {
    code: 'X',
    name: 'X',
    retention_years: 1,
  });

  for (const [kind, used, unused] of [
    ['categories', category, spareCategory],
    ['users', opsClerk, logClerk],
    ['units', ops, await addUnit('TIK')],
  ]) {
    expect(await admin.delete(`/admin/${kind}/${used.id}`)).toMatchObject({
      deleted: false,
      active: false,
    });
    expect(await admin.delete(`/admin/${kind}/${unused.id}`)).toMatchObject({ deleted: true });
    const left = (await admin.all(`/admin/${kind}`)).map(({ id }) => id);
    expect(left).toContain(used.id);
    expect(left).not.toContain(unused.id);
  }
  expect(codes(await admin.all('/units'))).toEqual(['LOG', 'SDM']);
  expect(await admin.all('/categories')).toEqual([]);
  expect((await opsStaff.open(letter)).category.code).toBe('OPS.1');
  for (const gone of [opsClerk, logClerk]) await refused(gone.get('/me'), 'no_session');
});

test("the organization's number format is checked, and numbers the next letter", async () => {
  const { admin, opsHead, logistics } = await office();
  const set = (fields) => admin.patch('/admin/organization', fields);
  await refused(set({ number_format: '{seq}/{year}' }), { number_format: 'format_incomplete' });
  await refused(set({ letterhead: ['A', 'B', 'C', 'D'], paper_size: 'A3' }), {
    letterhead: 'too_many:3',
    paper_size: 'malformed',
  });

  const settings = { letterhead: ['POLDA "A", {B}', 'NULL'], city: 'Denpasar', paper_size: 'F4' };
  await set(settings);
  await set({ number_format: '{class}/{seq}/{roman}/{year}/{unit}' });
  expect(await admin.get('/admin/organization')).toMatchObject(settings);
  expect((await opsHead.sendLetter({ to: [logistics] })).number).toBe('B/1/II/2024/OPS');
});

test('a counter can be raised to go on from a paper book, and never lowered', async () => {
  const { admin, opsHead, ops, logistics } = await office();
  const counters = `/admin/units/${ops.id}/counters`;
  await opsHead.sendLetter({ to: [logistics] });
  expect(await admin.get(counters)).toEqual({
    year: 2024,
    next_letter_number: 2,
    next_agenda_number: 1,
  });

  await admin.patch(counters, { next_letter_number: 10_000, next_agenda_number: 310 });
  expect((await opsHead.sendLetter({ to: [logistics] })).number).toBe('10000/OPS/II/2024');
  expect((await opsHead.registerLetter()).agenda_number).toBe(310);

  await refused(admin.patch(counters, { next_letter_number: 20_000, next_agenda_number: 310 }), {
    next_agenda_number: 'too_low:311',
  });
  expect(await admin.get(counters)).toMatchObject({ next_letter_number: 10_001 });
});

test('users come a page at a time, each once, and are found by any word', async () => {
  const { admin, addUser, sdm } = await office();
  const longest = '公'.repeat(120);
  for (const username of times(45, (index) => `nrp${index}`))
    await addUser(username, 'staff', sdm, { full_name: longest });
  const found = async (q) => (await admin.all('/admin/users', { q })).map((user) => user.username);

  expect((await admin.get('/admin/users')).items).toHaveLength(25);
  const everyone = await found();
  expect([everyone.length, new Set(everyone).size]).toEqual([55, 55]);
  expect(await found('logistik  HENDRA')).toEqual(['logHead']);
  expect(await found('nrp')).toHaveLength(45);
  expect(await found('%')).toEqual([]);
  expect(JSON.stringify(await admin.get('/admin/users'))).not.toMatch(/hash|argon/);
});

test('categories come in the order of their codes, which are text', async () => {
  const { admin, opsClerk } = await office();
  const added = ['000.1', '000.10', ...times(30, (index) => `0${index + 10}`)];
  for (const code of added)
    await admin.post('/admin/categories', { code, name: `Urusan_${code}`, retention_years: 5 });

  expect(codes(await opsClerk.all('/categories'))).toEqual([...added, 'OPS.1']);
  expect(codes(await opsClerk.all('/categories', { q: 'urusan_000' }))).toEqual([
    '000.1',
    '000.10',
  ]);
  expect(await admin.all('/admin/categories', { q: 'operasi_' })).toEqual([]);
});

test("a head is refused every admin's call, and an admin every call about letters", async () => {
  const { routes, admin, opsHead } = await officeWithRoutes();
  for (const route of routes.keys()) {
    if (/ \/(health|auth|me|units|categories)\b/.test(route)) continue;
    const as = / \/(admin|imports\/(users|categories))/.test(route) ? opsHead : admin;
    expect((await makeCall(route, { as })).status, route).toBe(403);
  }
});
