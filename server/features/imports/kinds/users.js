import pMap from 'p-map';
import { foldText, userSchema } from '@warkat/rules';
import { findAll } from '../../../database/references.js';
import { sql } from '../../../database/sql.js';
import { administer } from '../../admin/change.js';
import { inviteUser } from '../../admin/users.js';
import { queueInvitations } from '../invitations.js';
import { ACTIVE_COLUMN, code, lookUp, orDash, text, word } from '../tables/cells.js';
import { names } from '../tables/headers.js';

const activeUnits = sql`select id, code, name from units where active`;

const role = word([
  [
    'clerk',
    'clerk, tata usaha, tu, staf tata usaha, staf tu, petugas tata usaha, operator, agendaris',
  ],
  ['head', 'head, pimpinan, kepala, kasatker, kepala satker'],
  ['staff', 'staff, staf, anggota, pelaksana'],
  ['admin', 'admin, administrator'],
]);
const language = word([
  ['id', 'id, indonesia, bahasa indonesia, indonesian'],
  ['en', 'en, inggris, bahasa inggris, english'],
]);

export const users = {
  columns: {
    username: {
      names: names('username, user name, nama pengguna, nrp, nrp/nip, nomor nrp, nip, akun'),
      read: code,
    },
    full_name: {
      names: names(
        'nama lengkap, nama, nama personel, nama anggota, nama pegawai, full name, name',
      ),
      read: text,
    },
    email: {
      names: names(
        'email, e-mail, alamat email, alamat e-mail, email dinas, surel, pos-el, email address',
      ),
      read: text,
    },
    rank: { names: names('pangkat, pangkat/golongan, pangkat/gol, rank'), read: orDash(text) },
    post: { names: names('jabatan, post, position'), read: orDash(text) },
    role: { names: names('peran, role, hak akses, level'), read: role },
    unit_id: {
      names: names(
        'kode satker, kode unit, unit code, satker, satuan kerja, nama satker, unit kerja, unit, kesatuan, unit id',
      ),
      read: lookUp('units'),
    },
    language: { names: names('bahasa, language'), read: language },
    active: ACTIVE_COLUMN,
  },
  required: () => ['username', 'full_name', 'email'],
  isRecord: ({ username, full_name, email }) =>
    /@/.test(email) || Boolean(/^[\w.]+$/.test(username) && full_name),
  needed: { role: 'staff' },
  transact: administer,

  async prepare({ db, options }) {
    await findAll(db, 'unit_id', [options.unit_id].filter(Boolean), activeUnits);
    const stored = await db.all(activeUnits);
    const units = new Map();
    // A name that two units share means neither.
    for (const { id, name } of stored)
      units.set(name.toLowerCase(), units.has(name.toLowerCase()) ? null : id);
    for (const unit of stored) units.set(unit.code.toLowerCase(), unit.id).set(unit.id, unit.id);
    return { units };
  },

  complete(fields, { options }) {
    const user = { ...fields, role: fields.role ?? options.role };
    return { ...user, unit_id: user.unit_id ?? (user.role === 'admin' ? null : options.unit_id) };
  },
  schemaOf: () => userSchema,
  identity: { field: 'username', of: (user) => user.username.toLowerCase() },

  async compare({ db }, records) {
    const stored = await db.all(sql`select username, full_name, email from users`);
    const byUsername = new Map(stored.map((user) => [this.identity.of(user), user]));
    return records.map((user) => {
      const known = byUsername.get(this.identity.of(user));
      if (!known) return 'new';
      const same = ['full_name', 'email'].some(
        (field) => foldText(known[field]) === foldText(user[field]),
      );
      return same ? 'already' : 'taken';
    });
  },

  // One by one, as an admin would, so that each has a line in the log and a flag for the unit's heads.
  async add(change, records) {
    const invited = await pMap(records, (user) => inviteUser(change, user), { concurrency: 100 });
    if (change.mails) await queueInvitations(change, invited);
    return { invited };
  },
};
