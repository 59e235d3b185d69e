import {
  BOX_WORDS,
  bookName,
  CLASSIFICATION_WORDS,
  dateAndTime,
  periodWords,
  PRIORITY_WORDS,
  shortDate,
} from '../books/words.js';
import { MM, Paper, SHADE } from './paper.js';
import { drawFooter, drawLetterhead, HEADING, markClassification } from './parts.js';

const BOXED = { boxed: true, padding: 3.5 };
/** A letter to more units than this lists their codes. */
const NAMED_RECIPIENTS = 5;

const column = (heading, millimetres, text, more) => ({
  heading,
  width: millimetres * MM,
  text,
  ...more,
});
const number = (heading) =>
  column(heading, 16, (entry) => entry.agenda_number ?? '-', { align: 'center', bold: true });
const date = (heading, field) =>
  column(heading, 20, (entry) => shortDate(entry[field]), { align: 'center' });

const addressees = ({ party, recipient_count, recipient_codes }) =>
  recipient_count > NAMED_RECIPIENTS
    ? `${recipient_count} satuan kerja: ${recipient_codes}`
    : party;

const LETTER_NUMBER = column('Nomor Surat', 48, (entry) => entry.number);
/** Takes the width that the other columns leave. */
const SUBJECT = column('Perihal', 0, (entry) => entry.subject);
const CLOSING = [
  column('Klasifikasi / Derajat', 24, ({ classification, priority }) =>
    [
      CLASSIFICATION_WORDS[classification],
      ...(priority === 'normal' ? [] : [PRIORITY_WORDS[priority]]),
    ].join('\n'),
  ),
  column('Kode Arsip', 20, (entry) => entry.category_code),
];

// The first two are all that is shown of a letter which the reader may not see.
const COLUMNS = {
  inbox: [
    number('Nomor Agenda'),
    date('Tanggal Diterima', 'day'),
    column('Pengirim', 46, (entry) => entry.party),
    LETTER_NUMBER,
    date('Tanggal Surat', 'letter_date'),
    SUBJECT,
    ...CLOSING,
  ],
  outbox: [
    number('Nomor Urut'),
    date('Tanggal Surat', 'day'),
    LETTER_NUMBER,
    column('Kepada', 62, addressees),
    SUBJECT,
    ...CLOSING,
  ],
};

const widthOfAll = (columns) => columns.reduce((sum, { width }) => sum + width, 0);

function drawTitle(paper, query, office) {
  const centred = { width: paper.width, align: 'center' };
  drawLetterhead(paper, office, 150 * MM);
  paper.y += 3 * MM;
  paper.row(
    [{ text: `BUKU AGENDA ${BOX_WORDS[query.box].toUpperCase()}`, bold: true, ...centred }],
    { size: 13 },
  );
  paper.row([{ text: periodWords(query), ...centred }], { size: 10 });
  paper.y += 3 * MM;
}

/** The agenda book as the pieces of a PDF, each given as soon as its page is full. */
export async function* drawAgendaBook(entries, { query, office }) {
  const printed = `Dicetak ${dateAndTime(office.now, office.timeZone)}`;
  const paper = new Paper({
    paperSize: office.paper_size,
    landscape: true,
    margins: [16, 12, 22, 15],
    size: 8.5,
    title: bookName(query),
    onPage() {
      drawFooter(paper, `${bookName(query)} · ${office.unitName} · ${printed}`);
      if (paper.page === 1) drawTitle(paper, query, office);
      paper.row(
        columns.map(({ heading, width }) => ({ text: heading, width, ...HEADING })),
        BOXED,
      );
    },
  });
  const spare = paper.width - widthOfAll(COLUMNS[query.box]);
  const columns = COLUMNS[query.box].map((each) => ({ ...each, width: each.width || spare }));
  const blank = { width: widthOfAll(columns.slice(2)), fill: SHADE, text: () => '' };
  const withheldColumns = [...columns.slice(0, 2), blank];
  let [count, withheld, markedPage] = [0, 0, 0];

  paper.newPage();
  for await (const entry of entries) {
    const shown = entry.number ? columns : withheldColumns;
    paper.row(
      shown.map((each) => ({ ...each, text: each.text(entry) })),
      BOXED,
    );
    count += 1;
    if (!entry.number) withheld += 1;
    if (entry.classification === 'confidential' && markedPage < paper.page) {
      markClassification(paper, entry);
      markedPage = paper.page;
    }
    if (paper.doc.readableLength) yield paper.doc.read();
  }

  const total = count
    ? `Jumlah: ${count.toLocaleString('id')} surat.`
    : 'Nihil: tidak ada surat pada periode ini.';
  const note = withheld ? ' Isi baris yang diarsir hanya dapat dilihat oleh pimpinan.' : '';
  paper.row([{ text: total + note, width: paper.width, bold: true }], BOXED);
  yield* paper.finish();
}
