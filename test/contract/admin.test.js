import { expect, test } from 'vitest';
import { onBoth } from '../support/backends.js';
import { refused } from '../support/outcomes.js';
import { deniedAccess, refusedAs } from '../support/refusals.js';

const codes = (records) => records.map(({ code }) => code);

onBoth((office) => {
  test('units have unique codes, and form a tree', async () => {
    const { admin, opsHead, ops, addUnit } = await office();
    await refused(addUnit('ops'), { code: 'taken' });
    await refused(addUnit('DITRESKRIMUM'), { code: 'too_long:10' });
    await refused(addUnit('DAL', 'Dalops', { parent_id: admin.id }), { parent_id: 'unknown' });
    const child = await addUnit('DAL', 'Dalops', { parent_id: ops.id });
    expect(child).toMatchObject({ parent_name: 'Biro Operasi', active: true });
    await refused(admin.patch(`/admin/units/${ops.id}`, { parent_id: child.id }), {
      parent_id: 'own_ancestor',
    });

    expect(codes(await admin.all('/admin/units'))).toEqual(['LOG', 'OPS', 'SDM', 'DAL']);
    expect(codes((await opsHead.all('/units')).filter((unit) => !unit.has_head))).toEqual(['DAL']);
    await refusedAs(opsHead.get('/admin/units'), 403, 'not_allowed');
  });

  test('what is referred to is deactivated, the rest is deleted, and the pickers offer neither', async () => {
    const { admin, logClerk, logHead, logStaff, sdm, category, addUnit } = await office();
    await logClerk.archive(await logClerk.registerLetter(), category);
    const remove = (kind, { id }) => admin.delete(`/admin/${kind}/${id}`);
    for (const [kind, record] of Object.entries({
      units: sdm,
      users: logClerk,
      categories: category,
    })) {
      expect(await remove(kind, record)).toMatchObject({ deleted: false, active: false });
    }
    expect(await remove('units', await addUnit('BARU'))).toMatchObject({ deleted: true });
    expect(await remove('users', logStaff)).toMatchObject({ deleted: true });
    await refusedAs(remove('users', logStaff), 404, 'not_found');
    await refusedAs(logStaff.get('/me'), 401, 'no_session');

    expect(codes(await logHead.all('/units'))).toEqual(['LOG', 'OPS']);
    expect(await logHead.all('/categories')).toEqual([]);
    expect(await logHead.all('/colleagues')).toMatchObject([
      { full_name: 'Hendra Gunawan' },
      { full_name: 'Putri Anggraini' },
    ]);
    expect(await admin.get('/admin/overview')).toEqual({
      units: 2,
      categories: 0,
      users: 7,
      has_letterhead: false,
    });
  });

  test('the last admin stays, and no admin changes their own role or unit', async () => {
    const { admin, ops, addUser } = await office();
    const self = `/admin/users/${admin.id}`;
    await refusedAs(admin.patch(self, { active: false }), 409, 'last_admin');
    await refusedAs(admin.delete(self), 409, 'last_admin');
    await addUser('wakil', 'admin');
    await refusedAs(admin.patch(self, { role: 'head' }), 403, 'own_account');
    await refusedAs(admin.patch(self, { unit_id: ops.id }), 403, 'own_account');
    await refusedAs(admin.post(`${self}/invite`), 403, 'own_account');
    await refused(addUser('WAKIL', 'staff'), { username: 'taken' });
  });

  test('a new role or unit holds from the next call', async () => {
    const { admin, logClerk, ops } = await office();
    const letter = await logClerk.registerLetter();
    await admin.patch(`/admin/users/${logClerk.id}`, { role: 'staff' });
    await refusedAs(logClerk.registerLetter(), 403, 'not_allowed');
    await admin.patch(`/admin/users/${logClerk.id}`, { unit_id: ops.id });
    await deniedAccess(logClerk.open(letter));
    await admin.post(`/admin/users/${logClerk.id}/end-sessions`);
    await refusedAs(logClerk.counts(), 401, 'no_session');
  });

  test('categories and users are searched and paged', async () => {
    const { admin, opsClerk } = await office();
    const add = (code, retention_years = 2) =>
      admin.post('/admin/categories', { code, name: 'Keuangan 100%', retention_years });
    await refused(add('KEU', 0), { retention_years: 'too_low:1' });
    await refused(add('KEU', 100), { retention_years: 'too_high:99' });
    const added = Array.from({ length: 30 }, (_, index) => `KEU${index + 10}`);
    for (const code of added) await add(code);

    expect((await opsClerk.get('/categories')).items).toHaveLength(25);
    expect(codes(await opsClerk.all('/categories', { q: '% keu' }))).toEqual(added);
    expect(codes(await admin.all('/admin/categories'))).toEqual([...added, 'OPS.1']);
    expect(await admin.all('/admin/users', { q: 'logistik HENDRA' })).toMatchObject([
      { username: 'logHead', activated: true },
    ]);
  });

  test('a head names a colleague to act, and ends it', async () => {
    const { opsHead, opsStaff, logStaff } = await office();
    const name = (head, { id }, from_date = '2024-02-14') =>
      head.post('/unit/acting-heads', { user_id: id, from_date, to_date: '2024-02-16' });
    await refused(name(opsHead, logStaff), { user_id: 'unknown' });
    await refused(name(opsHead, opsStaff, '2024-02-13'), { from_date: 'past_date' });
    const naming = await name(opsHead, opsStaff);
    expect(await opsHead.all('/unit/acting-heads')).toEqual([naming]);
    expect(await opsStaff.get('/me')).toMatchObject({ acting: true });
    await refusedAs(name(opsStaff, opsStaff), 403, 'not_allowed');

    await opsHead.delete(`/unit/acting-heads/${naming.id}`);
    expect(await opsStaff.get('/me')).toMatchObject({ acting: false });
  });
});
