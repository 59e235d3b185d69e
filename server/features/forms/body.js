import { widthOf, wrap } from './type.js';

const INDENT_AND_MARKER = /^( *)(?:(\d{1,2}[.)]|[a-z][.)]|\(\w{1,2}\)|[-•*]) +)?(.*)$/;
const MARKER_WIDTH = 22;
/** "hari, tanggal : Senin": typists pad such lines to bring their colons under one another. */
const LABELLED = /^(\p{L}(?:[\p{L},/. ]{0,16}[\p{L}.])?) +: *(.*)$/u;
const LABEL_WIDTH = 90;
const COLON_WIDTH = 9;
const MOST_STRETCH = 0.18;

/** A paragraph's `text`, the `x` of its lines, and the `leads` that stand before the first of them. */
function layOut(paper, paragraph, style) {
  const [, spaces, marker, rest] = INDENT_AND_MARKER.exec(paragraph);
  const [, label, text = rest] = LABELLED.exec(rest) ?? [];
  const leads = [];
  let x = paper.left + Math.min(widthOf(spaces, style), paper.width / 3);

  for (const [lead, width] of [
    [marker, MARKER_WIDTH],
    [label, LABEL_WIDTH],
    [label && ':', COLON_WIDTH],
  ]) {
    if (!lead) continue;
    leads.push({ lead, x });
    x += Math.max(width, widthOf(`${lead} `, style));
  }
  return { leads, x, text };
}

/** A letter's text, justified. The lines of a numbered paragraph hang beside its number. */
export function drawBody(paper, body) {
  const style = { size: paper.size };
  const step = paper.size * 1.4;

  for (const paragraph of body.replaceAll('\t', ' '.repeat(7)).split('\n')) {
    if (!paragraph.trim()) {
      paper.y += step * 0.7;
      continue;
    }
    const { leads, x, text } = layOut(paper, paragraph, style);
    const width = paper.right - x;
    const lines = wrap(text, width, style);

    lines.forEach((line, index) => {
      const left = lines.length - index;
      // Neither a paragraph's first line nor its last stands alone on a page.
      paper.need(step * (left === 2 || (index === 0 && left > 1) ? 2 : 1));
      if (index === 0) for (const each of leads) paper.write(each.lead, each.x, paper.y);
      const stretches =
        left > 1 && !line.includes('  ') && widthOf(line, style) > width * (1 - MOST_STRETCH);
      paper.write(line, x, paper.y, { stretchTo: stretches && width });
      paper.y += step;
    });
  }
}
