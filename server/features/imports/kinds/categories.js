import { categorySchema, foldText } from '@warkat/rules';
import { sql } from '../../../database/sql.js';
import { administer } from '../../admin/change.js';
import { writeLog } from '../../admin/log.js';
import { ACTIVE_COLUMN, code, text, whole } from '../tables/cells.js';
import { names } from '../tables/headers.js';

const RETENTION = [
  'retensi',
  'masa retensi',
  'retensi arsip',
  'masa simpan',
  'jangka simpan',
  'jangka waktu',
  'jangka waktu simpan',
  'jangka waktu penyimpanan',
];
const retention = (suffix) => RETENTION.map((name) => `${name} ${suffix}`).join();
const LIKE_A_CODE = /^\S*[^\s,:]( [\d.]{1,5})*$/;

export const categories = {
  columns: {
    code: {
      names: names(
        'kode klasifikasi, kode klasifikasi arsip, kode arsip, kode kategori, kode, code',
      ),
      read: code,
    },
    name: {
      names:
        names(`nama, nama klasifikasi, nama kategori, name, uraian, uraian klasifikasi, klasifikasi, kategori,
        jenis arsip, judul, masalah, keterangan`),
      read: text,
    },
    retention_years: {
      names: names(
        `${retention('')}, ${retention('tahun')}, ${retention('aktif')}, retention years, retention`,
      ),
      read: whole,
    },
    inactive_years: { names: names(retention('inaktif')), read: whole },
    active: ACTIVE_COLUMN,
  },
  required: () => ['code', 'name'],
  isRecord: (values) =>
    LIKE_A_CODE.test(values.code) && Boolean(values.name || /\d/.test(values.code)),
  needed: { retention_years: 1 },
  transact: administer,

  /** A retention schedule gives the years in use and the years in storage apart. */
  complete: ({ inactive_years, ...fields }, { options }) => ({
    ...fields,
    retention_years: inactive_years
      ? inactive_years + (fields.retention_years ?? 0)
      : (fields.retention_years ?? options.retention_years),
  }),
  schemaOf: () => categorySchema,
  identity: { field: 'code', of: (category) => category.code.toLowerCase() },

  async compare({ db }, records) {
    const stored = await db.all(sql`select code, name from archive_categories`);
    const byCode = new Map(stored.map((category) => [this.identity.of(category), category]));
    return records.map((category) => {
      const known = byCode.get(this.identity.of(category));
      if (!known) return 'new';
      return foldText(known.name) === foldText(category.name) ? 'already' : 'taken';
    });
  },

  async add(change, records) {
    await change.db.all(sql`
      insert into archive_categories (code, name, retention_years, active)
      select code, name, retention_years, active
      from json_populate_recordset(null::archive_categories, ${JSON.stringify(records)})`);
    await writeLog(change, {
      action: 'imported',
      kind: 'category',
      changes: { rows: { from: null, to: records.length } },
    });
  },
};
