// The columns of each export. Their headers are ones that the import of letters understands.
import { BOX_WORDS, CLASSIFICATION_WORDS, PRIORITY_WORDS } from '../books/words.js';

// In a workbook _x0041_ stands for "A", so text that looks like that has its underscore escaped.
const literal = (words) => words?.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_') ?? null;

// The text format keeps 0042 and =1+1 as they are also when someone edits the cell.
const text = (header, width, read) => ({
  header,
  width,
  numFmt: '@',
  read: (entry) => literal(read(entry)),
});
const number = (header) => ({ header, width: 15, read: (entry) => entry.agenda_number });

const date = (header, read) => ({
  header,
  width: 17,
  numFmt: 'dd/mm/yyyy',
  read: (entry) => (read(entry) ? new Date(read(entry)) : null),
});

const sender = text('Pengirim', 45, (entry) => (entry.incoming ? entry.party : null));
const addressee = text('Kepada', 45, (entry) => (entry.incoming ? null : entry.party));
const received = date('Tanggal Diterima', (entry) => entry.incoming && entry.day);
const written = date('Tanggal Surat', (entry) => (entry.incoming ? entry.letter_date : entry.day));
const letterNumber = text('Nomor Surat', 44, (entry) => entry.number);
const content = [
  text('Perihal', 75, (entry) => entry.subject),
  text('Klasifikasi', 12, (entry) => CLASSIFICATION_WORDS[entry.classification]),
  text('Derajat', 15, (entry) => PRIORITY_WORDS[entry.priority]),
  text('Isi Ringkas', 60, (entry) => entry.summary),
];

export const COLUMNS = {
  inbox: [number('Nomor Agenda'), received, sender, letterNumber, written, ...content],
  outbox: [number('Nomor Urut'), written, letterNumber, addressee, ...content],
  archive: [
    text('Buku', 13, (entry) => BOX_WORDS[entry.incoming ? 'inbox' : 'outbox']),
    number('Nomor Agenda'),
    text('Kode Arsip', 12, (entry) => entry.category_code),
    letterNumber,
    written,
    received,
    sender,
    addressee,
    ...content,
  ],
};
