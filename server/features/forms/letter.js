import { CLASSIFICATION_WORDS, dateAndTime, longDate, PRIORITY_WORDS } from '../books/words.js';
import { drawBody } from './body.js';
import { GREY, MM, Paper } from './paper.js';
import { attachmentWords, drawFooter, drawLetterhead, markClassification, SMALL } from './parts.js';
import { widthOf } from './type.js';

/** More addressees than this go on a list of their own, after the letter. */
const ADDRESSEES_ON_FRONT = 8;
const RIGHT_BLOCK = 75 * MM;
const GAP = 6 * MM;

const namesOf = (letter, kind) =>
  letter.recipients.filter((unit) => unit.kind === kind).map((unit) => unit.name);

function markDraft(paper) {
  const { doc } = paper;
  const centre = [doc.page.width / 2, doc.page.height / 2];
  doc.save().rotate(-45, { origin: centre });
  paper.write('KONSEP', centre[0], centre[1] - 80, {
    size: 120,
    bold: true,
    color: '#e4e4e4',
    align: 'center',
  });
  doc.restore();
  paper.write('KONSEP (DRAFT) – belum disetujui', paper.right, 8 * MM, {
    size: 9,
    bold: true,
    align: 'right',
  });
}

function drawNames(paper, names, { x, width, size = paper.size }) {
  const numberWidth = names.length > 1 ? widthOf(`${names.length}.  `, { size }) : 0;
  names.forEach((text, index) => {
    const number = { text: numberWidth ? `${index + 1}.` : '', width: numberWidth };
    paper.row([number, { text, width: width - numberWidth }], { x, size });
  });
}

function drawParticulars(paper, letter) {
  const particulars = {
    Nomor: letter.number ?? '-',
    Klasifikasi: CLASSIFICATION_WORDS[letter.classification],
    ...(letter.priority !== 'normal' && { Derajat: PRIORITY_WORDS[letter.priority] }),
    Lampiran: attachmentWords(letter),
    Perihal: letter.subject,
  };
  for (const [label, text] of Object.entries(particulars)) {
    paper.row([
      { text: label, width: 21 * MM },
      { text: ':', width: 3 * MM },
      { text, width: 95 * MM, bold: label === 'Perihal' },
    ]);
  }
}

function drawAddress(paper, names) {
  const x = paper.right - RIGHT_BLOCK + 10 * MM;
  const width = paper.right - x;
  paper.need(30 * MM);
  paper.row([{ text: 'Kepada', width }], { x });
  paper.y += 3;
  paper.write('Yth.', x - 10 * MM, paper.y);
  drawNames(paper, names, { x, width });
  paper.y += 3;
  paper.row([{ text: 'di Tempat', width }], { x });
}

function drawSigner(paper, letter, timeZone) {
  const x = paper.right - RIGHT_BLOCK;
  const centred = (text, style) => [{ text, width: RIGHT_BLOCK, align: 'center', ...style }];
  const title = letter.signer_post ?? `Pimpinan ${letter.sender_unit_name}`;
  const post = centred(letter.signer_acting ? `Plh. ${title}` : title, { bold: true });
  const name = centred(letter.signer_name, { bold: true });
  const rank = centred(letter.signer_rank);
  const approval = `Disetujui melalui Warkat\n${dateAndTime(letter.sent_at, timeZone)}`;

  paper.need([post, name, rank].reduce((sum, cells) => sum + paper.heightOf(cells), 22 * MM));
  paper.row(post, { x });
  paper.y += GAP;
  paper.row(centred(approval, SMALL), { x, size: SMALL.size });
  paper.y += GAP;
  paper.row(name, { x });
  const widths = [name, rank].map(([{ text, bold }]) =>
    widthOf(text ?? '', { size: paper.size, bold }),
  );
  const ruled = Math.min(RIGHT_BLOCK, Math.max(...widths));
  paper.rule(x + (RIGHT_BLOCK - ruled) / 2, paper.y + 1, ruled);
  paper.y += 2;
  paper.row(rank, { x });
}

function drawCopies(paper, names) {
  const size = 10;
  paper.need(16 * MM);
  paper.row([{ text: 'Tembusan:', width: paper.width, bold: true }], { size });
  paper.y += 2;
  drawNames(paper, names, { x: paper.left, width: paper.width, size });
}

function drawAddressList(paper, letter, office, names) {
  const centred = (text, style) =>
    paper.row([{ text, width: paper.width, align: 'center', ...style }]);
  paper.newPage();
  drawLetterhead(paper, office, 105 * MM);
  paper.y += GAP;
  centred('DAFTAR ALAMAT', { bold: true });
  if (letter.number) centred(`Surat Nomor ${letter.number}`, { size: 10, color: GREY });
  paper.y += GAP / 2;

  const half = Math.ceil(names.length / 2);
  const entry = (index) => [
    { text: names[index] && index + 1, width: 10 * MM, align: 'right' },
    { text: names[index], width: paper.width / 2 - 10 * MM },
  ];
  for (let index = 0; index < half; index += 1) {
    paper.row([...entry(index), ...entry(index + half)], { boxed: true, size: 9, padding: 2.5 });
  }
}

/** An outgoing letter as a PDF. `office` is the organization's settings, `unitName` and `timeZone`. */
export function drawLetter(letter, office) {
  const sent = Boolean(letter.number);
  const sender = { ...office, unitName: letter.sender_unit_name ?? office.unitName };
  const addressees = letter.external_addressee
    ? [letter.external_addressee]
    : namesOf(letter, 'to');
  const listed = addressees.length > ADDRESSEES_ON_FRONT;
  const copies = namesOf(letter, 'copy');
  const paper = new Paper({
    paperSize: office.paper_size,
    margins: [20, 20, 25, 25],
    size: 11,
    title: sent ? `Surat ${letter.number}` : 'Konsep surat',
    onPage() {
      if (!sent) markDraft(paper);
      markClassification(paper, letter);
      drawFooter(paper, `${sender.unitName} · ${letter.number ?? 'Konsep'}`);
    },
  });

  paper.newPage();
  drawLetterhead(paper, sender, 105 * MM);
  const placeAndDate = [office.city, longDate(letter.letter_date)].filter(Boolean).join(', ');
  paper.y += 4;
  paper.row([{ text: placeAndDate, width: paper.width, align: 'right' }]);
  paper.y += 4;
  drawParticulars(paper, letter);
  paper.y += GAP;
  if (listed) drawAddress(paper, [`${addressees.length} satuan kerja\n(daftar alamat terlampir)`]);
  else drawAddress(paper, addressees.length ? addressees : ['-']);
  paper.y += GAP;
  drawBody(paper, letter.body ?? '');
  paper.y += GAP;
  if (sent) drawSigner(paper, letter, office.timeZone);
  paper.y += GAP;
  if (copies.length) drawCopies(paper, copies);
  if (listed) drawAddressList(paper, letter, sender, addressees);
  return paper.finish();
}
