import QRCode from 'qrcode';
import { letterLink } from '@warkat/rules';
import { CLASSIFICATION_WORDS, dateAndTime, longDate, PRIORITY_WORDS } from '../books/words.js';
import { MM, Paper, SHADE } from './paper.js';
import {
  attachmentWords,
  drawFooter,
  drawLetterhead,
  HEADING,
  markClassification,
  SMALL,
} from './parts.js';

const STOCK_INSTRUCTIONS = [
  'Tindak lanjuti',
  'Pelajari',
  'Untuk diketahui',
  'Koordinasikan',
  'Hadiri',
  'Wakili',
  'Siapkan jawaban',
  'Siapkan bahan',
  'Laporkan hasilnya',
  'Pedomani',
  'Edarkan',
  'Arsipkan',
];
const BOXED = { boxed: true };
const CODE_SIDE = 24 * MM;
const LABEL = 32 * MM;
const SIDE_COLUMN = 48 * MM;
const TICK_STEP = 5.6 * MM;
const WRITING_LINE = 8 * MM;
const GAP = 4 * MM;

function drawCode(paper, link) {
  const { modules } = QRCode.create(link);
  const dot = CODE_SIDE / modules.size;
  const left = paper.right - CODE_SIDE;
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column))
        paper.doc.rect(left + column * dot, paper.top + row * dot, dot, dot);
    }
  }
  paper.doc.fill('black').link(left, paper.top, CODE_SIDE, CODE_SIDE, link);
  paper.write('Buka di Warkat', left + CODE_SIDE / 2, paper.top + CODE_SIDE + 6, {
    ...SMALL,
    align: 'center',
  });
}

function drawParticulars(paper, letter) {
  const rows = [
    {
      'Nomor agenda': letter.agenda_number ?? '-',
      'Tanggal diterima': longDate(letter.received_date),
    },
    {
      Klasifikasi: CLASSIFICATION_WORDS[letter.classification],
      Derajat: PRIORITY_WORDS[letter.priority],
    },
    { Pengirim: letter.sender_external ?? letter.sender_unit_name },
    { 'Nomor surat': letter.number },
    { 'Tanggal surat': longDate(letter.letter_date), Lampiran: attachmentWords(letter) },
    { Perihal: letter.subject },
    ...(letter.summary ? [{ 'Isi ringkas': letter.summary }] : []),
  ];
  for (const pairs of rows.map(Object.entries)) {
    const width = paper.width / pairs.length - LABEL;
    const cells = pairs.flatMap(([label, text]) => [
      { text: label, width: LABEL, fill: SHADE },
      { text, width, bold: ['Nomor agenda', 'Perihal'].includes(label) },
    ]);
    paper.row(cells, BOXED);
  }
}

/** The dispositions that stand, with those that were given in one go as one. */
function instructionsOf({ dispositions }) {
  const given = new Map();
  for (const task of dispositions.filter(({ state }) => state !== 'withdrawn')) {
    const key = [task.from_user, task.created_at, task.due_date, task.instruction].join();
    if (!given.has(key)) given.set(key, { ...task, names: [] });
    given.get(key).names.push(task.state === 'done' ? `${task.to_name} (selesai)` : task.to_name);
  }
  return [...given.values()];
}

function drawInstructions(paper, instructions, timeZone) {
  const widths = [SIDE_COLUMN, SIDE_COLUMN, paper.width - 2 * SIDE_COLUMN];
  const cells = (texts, style) =>
    texts.map((text, index) => ({ text, width: widths[index], ...style }));
  const rows = instructions.map(({ from_name, created_at, names, instruction, due_date }) =>
    cells([
      `${from_name}\n${dateAndTime(created_at, timeZone)}`,
      names.join(names.length > 6 ? '; ' : '\n'),
      due_date ? `${instruction}\nBatas waktu: ${longDate(due_date)}` : instruction,
    ]),
  );
  const options = { ...BOXED, size: 9 };
  paper.need(8 * MM + Math.min(paper.heightOf(rows[0], options), 55 * MM));
  paper.row(cells(['Dari', 'Kepada', 'Isi disposisi'], HEADING), options);
  for (const row of rows) paper.row(row, options);
  paper.y += GAP;
}

/** The rest of the page is for the pen. */
function drawWritingRoom(paper) {
  const [x, width] = [paper.left + SIDE_COLUMN, paper.width - SIDE_COLUMN];
  const style = { size: 9 };
  paper.need(STOCK_INSTRUCTIONS.length * TICK_STEP + 12 * MM);
  paper.row(
    [
      { text: 'Petunjuk', width: SIDE_COLUMN, ...HEADING },
      { text: 'Diteruskan kepada / catatan', width, ...HEADING },
    ],
    { ...BOXED, ...style },
  );
  paper.box(paper.left, paper.y, SIDE_COLUMN, paper.bottom - paper.y);
  paper.box(x, paper.y, width, paper.bottom - paper.y);

  STOCK_INSTRUCTIONS.forEach((text, index) => {
    const y = paper.y + 2.5 * MM + index * TICK_STEP;
    paper.box(paper.left + 3 * MM, y + 1.5, 3 * MM, 3 * MM);
    paper.write(text, paper.left + 8 * MM, y, style);
  });
  const signing = paper.bottom - 16 * MM;
  for (let y = paper.y + WRITING_LINE; y < signing - GAP; y += WRITING_LINE) {
    paper.rule(x + GAP, y, width - 2 * GAP, { color: '#aaaaaa', weight: 0.4 });
  }
  ['Tanggal', 'Paraf'].forEach((label, index) => {
    paper.box(x + (index * width) / 2, signing, width / 2, paper.bottom - signing);
    paper.write(label, x + (index * width) / 2 + 4, signing + 3, style);
  });
}

/** The sheet that is clipped to an incoming letter, as a PDF. */
export function drawDispositionSheet(letter, office) {
  const paper = new Paper({
    paperSize: office.paper_size,
    margins: [16, 16, 25, 20],
    size: 10,
    title: `Lembar disposisi ${letter.number}`,
    onPage() {
      markClassification(paper, letter);
      drawFooter(
        paper,
        `Surat ${letter.number} · Dicetak ${dateAndTime(office.now, office.timeZone)}`,
      );
    },
  });

  paper.newPage();
  drawLetterhead(paper, office, 125 * MM);
  drawCode(paper, letterLink(letter.id));
  paper.y = Math.max(paper.y + GAP, paper.top + CODE_SIDE);
  paper.row([{ text: 'LEMBAR DISPOSISI', width: paper.width, bold: true, align: 'center' }], {
    size: 14,
  });
  paper.y += GAP / 2;
  drawParticulars(paper, letter);
  paper.y += GAP;
  const instructions = instructionsOf(letter);
  if (instructions.length) drawInstructions(paper, instructions, office.timeZone);
  drawWritingRoom(paper);
  return paper.finish();
}
