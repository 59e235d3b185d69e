import { expect, test } from 'vitest';
import { office } from '../support/office.js';
import { refused, times } from '../support/outcomes.js';

const unseenBy = async (head) =>
  (await head.all('/unit/log'))
    .filter((entry) => entry.unseen)
    .map((entry) => [entry.flag, entry.target_name]);

async function catchUp(head) {
  const [latest] = await head.all('/unit/log');
  await head.post('/unit/log/seen', { up_to: latest.id });
}

test('every admin change is logged with who, what and the old value, and a refused one is not', async () => {
  const { admin, addUnit, opsClerk, ops, category } = await office();
  const earlier = (await admin.all('/admin/log')).length;
  await admin.delete(`/admin/units/${(await addUnit('TIK')).id}`);
  await admin.patch(`/admin/users/${opsClerk.id}`, { role: 'staff' });
  await admin.post(`/admin/users/${opsClerk.id}/end-sessions`);
  await admin.post(`/admin/users/${opsClerk.id}/invite`);
  await admin.patch(`/admin/categories/${category.id}`, { retention_years: 10 });
  await admin.patch('/admin/organization', { city: 'Kupang' });
  await admin.patch(`/admin/units/${ops.id}/counters`, { next_letter_number: 42 });
  await admin.patch(`/admin/units/${ops.id}`, { name: ops.name });
  await refused(addUnit('OPS'), { code: 'taken' });

  const entries = (await admin.all('/admin/log')).reverse();
  expect(entries[0]).toMatchObject({
    action: 'created',
    target_name: 'Yusuf Hakim',
    actor_name: null,
  });
  expect(entries.slice(earlier)).toMatchObject([
    { action: 'created', target_kind: 'unit', target_name: 'TIK', actor_name: 'Yusuf Hakim' },
    { action: 'deleted', changes: { code: { from: 'TIK', to: null } } },
    {
      action: 'updated',
      target_id: opsClerk.id,
      changes: { role: { from: 'clerk', to: 'staff' } },
    },
    { action: 'sessions_ended' },
    { action: 'invited' },
    { target_kind: 'category', changes: { retention_years: { from: 5, to: 10 } } },
    { target_kind: 'organization', changes: { city: { from: null, to: 'Kupang' } } },
    { action: 'counters_raised', changes: { next_letter_number: { from: 1, to: 42 } } },
  ]);
});

test('the log comes newest first, each entry once', async () => {
  const { admin, addUnit } = await office();
  for (const code of times(40, (index) => `U${index}`)) await addUnit(code);
  const ids = (await admin.all('/admin/log')).map((entry) => entry.id);
  expect(ids).toEqual(times(54, (index) => 54 - index));
});

test("a head reads their own unit's part, a move showing in both units", async () => {
  const { admin, opsHead, opsClerk, opsStaff, logHead, sdmHead } = await office();
  await admin.patch(`/admin/users/${opsStaff.id}`, { unit_id: logHead.unit_id });

  for (const head of [opsHead, logHead])
    expect((await head.all('/unit/log'))[0].changes).toEqual({
      unit_code: { from: 'OPS', to: 'LOG' },
    });
  expect((await sdmHead.all('/unit/log')).map((entry) => entry.target_name)).toEqual([
    'Lestari Handayani',
    'Wayan Sudarma',
    'Biro SDM',
  ]);
  await refused(opsClerk.get('/unit/log'), 'not_allowed');
  await refused(opsHead.get('/admin/log'), 'not_allowed');
});

test('a new head, a new invitation and a changed e-mail are flagged to each head until seen', async () => {
  const { admin, opsHead, opsClerk, opsStaff, logHead } = await office();
  await Promise.all([opsHead, logHead].map(catchUp));
  await admin.patch(`/admin/users/${opsStaff.id}`, { role: 'head' });
  await admin.patch(`/admin/users/${opsClerk.id}`, { rank: 'Bripka' });
  await admin.patch(`/admin/users/${opsClerk.id}`, { email: 'lain@polda.example' });
  await admin.post(`/admin/users/${opsClerk.id}/invite`);
  await catchUp(opsStaff);

  expect(await unseenBy(opsHead)).toEqual([
    ['invitation', 'Sari Wulandari'],
    ['email_changed', 'Sari Wulandari'],
    ['new_head', 'Dimas Nugraha'],
  ]);
  expect((await opsHead.counts()).log_flags).toBe(3);
  expect(await unseenBy(logHead)).toEqual([]);

  await catchUp(opsHead);
  await admin.patch(`/admin/users/${logHead.id}`, { unit_id: opsHead.unit_id });
  expect(await unseenBy(opsHead)).toEqual([['new_head', 'Hendra Gunawan']]);
});

test('a head who was moved aside and back is told so, and finds what happened meanwhile', async () => {
  const { admin, opsHead, opsStaff } = await office();
  const giveRole = (person, role) => admin.patch(`/admin/users/${person.id}`, { role });
  await catchUp(opsHead);
  await giveRole(opsHead, 'staff');
  await giveRole(opsStaff, 'head');
  await giveRole(opsStaff, 'staff');
  await giveRole(opsHead, 'head');

  expect(await unseenBy(opsHead)).toEqual([['new_head', 'Bambang Prakoso']]);
  expect((await opsHead.all('/unit/log'))[2]).toMatchObject({
    flag: 'new_head',
    target_name: 'Dimas Nugraha',
  });
});
