import { Person } from '../../dev/person.js';
import { sql } from '../../server/database/sql.js';
import { hashPassword } from '../../server/features/accounts/passwords.js';
import { openSession } from '../../server/features/accounts/sessions.js';
import { appointAdmin } from '../../server/features/admin/users.js';

export const PASSWORD = 'kopi tubruk di beranda timur';
const passwordHash = hashPassword(PASSWORD);

export const UNITS = { OPS: 'Biro Operasi', LOG: 'Biro Logistik', SDM: 'Biro SDM' };
export const PEOPLE = {
  opsClerk: ['OPS', 'clerk', 'Sari Wulandari'],
  opsHead: ['OPS', 'head', 'Bambang Prakoso'],
  opsStaff: ['OPS', 'staff', 'Dimas Nugraha'],
  logClerk: ['LOG', 'clerk', 'Rina Marlina'],
  logHead: ['LOG', 'head', 'Hendra Gunawan'],
  logStaff: ['LOG', 'staff', 'Agus Setiawan'],
  logStaff2: ['LOG', 'staff', 'Putri Anggraini'],
  sdmClerk: ['SDM', 'clerk', 'Wayan Sudarma'],
  sdmHead: ['SDM', 'head', 'Lestari Handayani'],
};

/** Signs a user in with PASSWORD as theirs, without the hashing that activation's own tests cover. */
async function admit({ app, database, visitor }, username) {
  const { id } = await database.one(sql`
    update users set password_hash = ${await passwordHash}, activation_hash = null, activation_expires_at = null
    where username = ${username} returning id`);
  return new Person(visitor.send, await openSession(database, id, null, app.time()));
}

export async function firstAdmin(server) {
  await appointAdmin(
    server.database,
    { username: 'admin', full_name: 'Yusuf Hakim', email: 'admin@polda.example' },
    server.clock(),
  );
  return admit(server, 'admin');
}

/** How people come by a session on the real server. */
const storedAccounts = (server) => ({
  firstAdmin: () => firstAdmin(server),
  admit: (invited) => admit(server, invited.username),
  renew: (person) => openSession(server.database, person.id, null, server.app.time()),
});

/** The office of a `roster`: `{ sessions, ops, logistics, sdm, category }`, all plain data. */
export function officeOf(
  server,
  { sessions, ...records },
  { language = 'id', accounts = storedAccounts(server) } = {},
) {
  const people = Object.entries(sessions).map(([name, session]) => [
    name,
    new Person(server.visitor.send, session),
  ]);
  const everyone = people.map(([, person]) => person);
  const [admin] = everyone;
  const addUnit = (code, name = code, more) => admin.post('/admin/units', { code, name, ...more });

  async function addUser(username, role, unit, more) {
    const email = `${username}@polda.example`;
    const invited = await admin.post('/admin/users', {
      username,
      full_name: username,
      email,
      role,
      unit_id: unit?.id,
      language,
      ...more,
    });
    const person = await accounts.admit(invited);
    everyone.push(person);
    return person;
  }

  /** Moves the clock, and gives everyone a session that holds then. */
  async function travelTo(instant) {
    server.clock.set(instant);
    for (const person of everyone) person.session = await accounts.renew(person);
  }

  return { ...server, ...records, ...Object.fromEntries(people), addUnit, addUser, travelTo };
}

/** Fills a server with three units, the PEOPLE in them and a category. Gives their roster. */
export async function hire(server, options = {}) {
  const { accounts = storedAccounts(server) } = options;
  const sessions = { admin: (await accounts.firstAdmin()).session };
  const { admin, addUnit, addUser } = officeOf(server, { sessions }, options);
  const units = {};
  for (const [code, name] of Object.entries(UNITS)) units[code] = await addUnit(code, name);
  for (const [username, [code, role, full_name]] of Object.entries(PEOPLE)) {
    const title = role === 'head' ? { rank: 'Kombes Pol', post: `Kepala ${UNITS[code]}` } : {};
    const person = await addUser(username, role, units[code], { full_name, ...title });
    sessions[username] = person.session;
  }
  const category = await admin.post('/admin/categories', {
    code: 'OPS.1',
    name: 'Operasi kepolisian',
    retention_years: 5,
  });
  return { sessions, ops: units.OPS, logistics: units.LOG, sdm: units.SDM, category };
}

export const staffOffice = async (server, options) =>
  officeOf(server, await hire(server, options), options);
