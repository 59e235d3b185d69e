// What the forms have in common.
import { CLASSIFICATION_WORDS } from '../books/words.js';
import { GREY, MM, SHADE } from './paper.js';
import { widthOf, wrap } from './type.js';

export const HEADING = { bold: true, fill: SHADE, align: 'center' };
export const SMALL = { size: 7.5, color: GREY };

/** The kopstuk: centred capitals at the top left, over a rule. */
export function drawLetterhead(paper, { letterhead, unitName }, maxWidth) {
  const style = { size: 10, bold: true, align: 'center' };
  const names = new Set([...letterhead, unitName].map((name) => name.toUpperCase()));
  const lines = wrap([...names].join('\n'), maxWidth, style);
  const width = Math.max(...lines.map((line) => widthOf(line, style))) + 1;
  paper.row([{ text: lines.join('\n'), width, ...style }], { size: style.size });
  paper.rule(paper.left, paper.y + 2, width, { weight: 1 });
  paper.y += 4;
}

export function drawFooter(paper, text) {
  const y = paper.bottom + 4 * MM;
  wrap(text, paper.width - 25 * MM, SMALL).forEach((line, index) =>
    paper.write(line, paper.left, y + index * 9, SMALL),
  );
  paper.write(`Halaman ${paper.page}`, paper.right, y, { ...SMALL, align: 'right' });
}

/** A guarded letter says so at the head and the foot of each page. */
export function markClassification(paper, { classification }) {
  if (classification === 'ordinary') return;
  const { width, height } = paper.doc.page;
  const word = CLASSIFICATION_WORDS[classification].toUpperCase();
  for (const y of [7 * MM, height - 11 * MM]) {
    paper.write(word, width / 2, y, { size: 11, bold: true, align: 'center' });
  }
}

export function attachmentWords({ attachments }) {
  const count = attachments.filter(({ state }) => state !== 'withdrawn').length;
  return count ? `${count} berkas` : '-';
}
