import {
  browseSchema,
  categorySchema,
  DAY,
  invalid,
  later,
  LIMITS,
  parse,
  parseChanges,
  Refusal,
  unitSchema,
  userSchema,
} from '@warkat/rules';
import { admin } from './access.js';
import { describeUser, endSessions } from './accounts.js';
import { risingPage, sortedBy, wholeList } from './answers.js';
import { newId } from './store.js';

function checkUnit({ store }, before, { parent_id }) {
  if (parent_id) store.units.named('parent_id', [parent_id]);
  for (let above = parent_id; above; above = store.units.get(above).parent_id) {
    if (above === before?.id) throw invalid({ parent_id: 'own_ancestor' });
  }
}

function checkUser({ store, user }, before, after) {
  const administers = ({ role, active }) => role === 'admin' && active;
  if (![after, ...store.users.all((each) => each !== before)].some(administers))
    throw new Refusal('last_admin');
  if (
    before &&
    before.id === user.id &&
    (after.role !== user.role || after.unit_id !== user.unit_id)
  ) {
    throw new Refusal('own_account');
  }
  if (after.unit_id) store.units.named('unit_id', [after.unit_id]);
}

function settleUser({ store }, before, after) {
  if (!after.active) endSessions(store, before);
  if (['role', 'unit_id', 'active'].every((field) => before[field] === after[field])) return;
  for (const naming of store.namings.all())
    naming.ended ||= [naming.head_id, naming.user_id].includes(before.id);
}

function showUnit(store, unit) {
  const { name = null, code = null } = store.units.get(unit.parent_id) ?? {};
  return { ...unit, parent_name: name, parent_code: code };
}

const showUser = (store, user) => ({
  ...describeUser(store, user),
  activated: Boolean(user.password),
  activation_expires_at: user.activation_expires_at,
});

const UNITS = { table: 'units', schema: unitSchema, key: 'code', show: showUnit, check: checkUnit };
const USERS = {
  table: 'users',
  schema: userSchema,
  key: 'username',
  show: showUser,
  check: checkUser,
  settle: settleUser,
};
const CATEGORIES = {
  table: 'categories',
  schema: categorySchema,
  key: 'code',
  show: (_store, category) => category,
};

/** Stores `fields` in the record `before`, or in a new one. */
function save(call, { table, key, check, settle }, before, fields) {
  const records = call.store[table];
  check?.(call, before, fields);
  const rival = (record) =>
    record !== before && record[key].toLowerCase() === fields[key].toLowerCase();
  if (records.all().some(rival)) throw invalid({ [key]: 'taken' });
  if (!before) return records.add(fields);
  settle?.(call, before, fields);
  return Object.assign(before, fields);
}

function isReferredTo({ units, users, namings, letters }, record) {
  const others = [units, users, namings, letters].map((table) =>
    table.all((each) => each !== record),
  );
  return JSON.stringify(others).includes(record.id);
}

function remove(call, type, record) {
  type.check?.(call, record, {});
  const deleted = !isReferredTo(call.store, record);
  if (deleted) {
    type.settle?.(call, record, {});
    call.store[type.table].delete(record.id);
  } else {
    save(call, type, record, { ...record, active: false });
  }
  return { ...type.show(call.store, record), deleted };
}

function invite({ store, now }, user) {
  const code = newId().slice(9, 23).toUpperCase();
  Object.assign(user, {
    code,
    password: null,
    activation_expires_at: later(now, LIMITS.activationDays * DAY),
  });
  endSessions(store, user);
  return { ...showUser(store, user), invitation: 'shown', activation_code: code };
}

export const inviteUser = (call, fields) =>
  invite(call, save(call, USERS, null, { ...fields, auth_subject: newId() }));

/** A page of the records in whose text each word of the search stands. */
function browse(records, query, textOf, cursorOf) {
  const { q, cursor } = parse(browseSchema, query);
  const words = q?.toLowerCase().split(' ') ?? [];
  const found = records.filter((record) =>
    words.every((word) => textOf(record).join(' ').toLowerCase().includes(word)),
  );
  return risingPage(
    found.map((record) => ({ ...record, cursor: cursorOf(record).toLowerCase() })),
    cursor,
  );
}

export const browseCategories = ({ store, query }, wanted) =>
  browse(
    store.categories.all(wanted),
    query,
    ({ code, name }) => [code, name],
    ({ code }) => code,
  );

export const unitsByName = (store) => sortedBy(store.units.all(), ({ name }) => name.toLowerCase());

const onRecord = (type, work) =>
  admin((call) => {
    const record = call.store[type.table].get(call.params.id);
    if (!record) throw new Refusal('not_found');
    return work(call, record);
  });

const changesOf = (type) => ({
  [`PATCH /admin/${type.table}/:id`]: onRecord(type, (call, record) =>
    type.show(call.store, save(call, type, record, parseChanges(type.schema, record, call.body))),
  ),
  [`DELETE /admin/${type.table}/:id`]: onRecord(type, (call, record) => remove(call, type, record)),
});

export const adminCalls = {
  ...changesOf(UNITS),
  'GET /admin/units': admin(({ store }) =>
    wholeList(unitsByName(store).map((unit) => showUnit(store, unit))),
  ),
  'POST /admin/units': admin((call) =>
    showUnit(
      call.store,
      save(call, UNITS, null, { ...parse(unitSchema, call.body), created_at: call.now }),
    ),
  ),

  ...changesOf(USERS),
  'GET /admin/users': admin(({ store, query }) =>
    browse(
      store.users.all().map((user) => showUser(store, user)),
      query,
      (user) => [
        user.full_name,
        user.username,
        user.email,
        user.post,
        user.unit_name,
        user.unit_code,
      ],
      (user) => `${user.full_name}\t${user.id}`,
    ),
  ),
  'POST /admin/users': admin((call) => inviteUser(call, parse(userSchema, call.body))),
  'POST /admin/users/:id/invite': onRecord(USERS, (call, user) => {
    if (user.id === call.user.id) throw new Refusal('own_account');
    return invite(call, user);
  }),
  'POST /admin/users/:id/end-sessions': onRecord(USERS, ({ store }, user) => {
    endSessions(store, user);
    return showUser(store, user);
  }),

  ...changesOf(CATEGORIES),
  'GET /admin/categories': admin(browseCategories),
  'POST /admin/categories': admin((call) =>
    save(call, CATEGORIES, null, parse(categorySchema, call.body)),
  ),

  'GET /admin/overview': admin(({ store }) => {
    const count = (table) => table.all(({ active, role }) => active && role !== 'admin').length;
    return {
      units: count(store.units),
      categories: count(store.categories),
      users: count(store.users),
      has_letterhead: false,
    };
  }),
};
