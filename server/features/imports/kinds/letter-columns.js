import { cleanLine, foldText } from '@warkat/rules';
import { code, day, Fault, lookUp, mostly, orDash, text, whole, word } from '../tables/cells.js';
import { names } from '../tables/headers.js';

// Longer words first, and within a field the stronger meaning first.
const MARKINGS = [
  [
    /\b(sangat rahasia|rahasia|rhs|sr|r|konfidensial|confidential)\b/g,
    { classification: 'confidential' },
  ],
  [/\b(terbatas|t|restricted)\b/g, { classification: 'restricted' }],
  [
    /\b(sangat segera|amat segera|sangat penting|kilat|very.urgent)\b/g,
    { priority: 'very_urgent' },
  ],
  [/\b(segera|penting|urgent)\b/g, { priority: 'urgent' }],
  [/\b(biasa|b|umum|terbuka|ordinary|normal|dan)\b/g, {}],
];

/** Offices write secrecy and urgency in either column, or both in one: "Rahasia/Segera". */
function markings(cell) {
  let rest = foldText(String(cell));
  let found = {};
  for (const [pattern, meaning] of MARKINGS) {
    const without = rest.replace(pattern, '');
    if (without !== rest) found = { ...meaning, ...found };
    rest = without;
  }
  return /[^\s\p{P}]/u.test(rest) ? new Fault('unknown_word') : found;
}

const CLOSING_DATE =
  /,? (?:[/-] |(?:tgl|tanggal)[.: ]*)?(\d\d?[-/. ](?:\d\d?|[a-z]+)[-/. ]\d{2,4})$/i;

/** "B/12/I/2024 tgl. 2 Januari 2024" */
function numberAndDate(cell, context) {
  const line = cleanLine(String(cell));
  const found = CLOSING_DATE.exec(line);
  const letter_date = found ? day(found[1], context) : new Fault('unreadable_date');
  return letter_date instanceof Fault
    ? letter_date
    : { number: line.slice(0, found.index), letter_date };
}

const box = word([
  ['inbox', 'surat masuk, masuk, inbox, incoming'],
  ['outbox', 'surat keluar, keluar, outbox, outgoing'],
]);

// A name that two fields share goes to the first that has found no better one.
export const LETTER_COLUMNS = {
  box: { names: names('buku, masuk/keluar, arah, box'), read: box },
  agenda_number: {
    names: names('nomor agenda, agenda, nomor urut, nomor register, agenda number'),
    read: whole,
  },
  number: {
    names: names(
      'nomor surat, nomor surat masuk, nomor surat keluar, nomor naskah, nomor dan tanggal surat nomor, letter number, number',
    ),
    vague: names('nomor'),
    fits: mostly((value) => value.includes('/')),
    read: code,
  },
  number_and_date: {
    names: names('nomor dan tanggal surat, nomor/tanggal surat, nomor dan tanggal, nomor/tanggal'),
    read: numberAndDate,
  },
  letter_date: {
    names: names(
      'tanggal surat, tanggal naskah, tertanggal, nomor dan tanggal surat tanggal, letter date, tanggal, tanggal kirim, tanggal keluar, date',
    ),
    read: day,
  },
  received_date: {
    names:
      names(`tanggal diterima, tanggal terima, tanggal datang, tanggal masuk, tanggal penerimaan, tanggal terima surat,
      tanggal surat diterima, tanggal surat masuk, tanggal agenda, received date, received, diterima, tanggal`),
    read: day,
  },
  sender_external: {
    names:
      names(`pengirim, asal surat, dari, surat dari, asal, nama pengirim, pengirim surat, instansi pengirim, asal instansi,
      terima dari, diterima dari, alamat pengirim, sender, sender external, from`),
    read: text,
  },
  external_addressee: {
    names:
      names(`kepada, tujuan, tujuan surat, ditujukan kepada, dikirim kepada, kepada yth, alamat tujuan, penerima,
      addressee, external addressee, recipient, to`),
    read: text,
  },
  subject: {
    names: names(
      'perihal, hal, perihal surat, subject, isi singkat, isi ringkas, uraian, isi surat, isi, tentang, ringkasan',
    ),
    read: text,
  },
  summary: {
    names: names(
      'isi ringkas, isi singkat, ringkasan, ringkasan isi, summary, uraian, isi surat, keterangan, ket',
    ),
    read: text,
  },
  category_id: {
    names: names('kode arsip, kode klasifikasi, kode klasifikasi arsip, kode, category code'),
    vague: names('klasifikasi'),
    fits: (values) =>
      mostly((value) => /\d/.test(value))(values) &&
      !values.some((value) => markings(value).classification),
    read: lookUp('categories'),
  },
  classification: {
    names: names(
      'klasifikasi keamanan, klasifikasi, klasifikasi surat, kerahasiaan, tingkat keamanan, classification, sifat, sifat surat',
    ),
    read: orDash(markings),
  },
  priority: {
    names: names('derajat, derajat surat, prioritas, priority, sifat, sifat surat'),
    read: orDash(markings),
  },
};
