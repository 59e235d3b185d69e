import { widthOf, wrap } from './type.js';

const INDENT_AND_MARKER = /^( *)(?:(\d{1,2}[.)]|[a-z][.)]|\(\w{1,2}\)|[-•*]) +)?(.*)$/;
const MARKER_WIDTH = 22;
const MOST_STRETCH = 0.18;

/** A letter's text, justified. The lines of a numbered paragraph hang beside its number. */
export function drawBody(paper, body) {
  const style = { size: paper.size };
  const step = paper.size * 1.4;

  for (const paragraph of body.replaceAll('\t', ' '.repeat(7)).split('\n')) {
    const [, spaces, marker, text] = INDENT_AND_MARKER.exec(paragraph);
    if (!marker && !text) {
      paper.y += step * 0.7;
      continue;
    }
    const indent = paper.left + Math.min(widthOf(spaces, style), paper.width / 2);
    const x = indent + (marker ? Math.max(MARKER_WIDTH, widthOf(`${marker} `, style)) : 0);
    const width = paper.right - x;
    const lines = wrap(text, width, style);

    lines.forEach((line, index) => {
      const left = lines.length - index;
      // Neither a paragraph's first line nor its last stands alone on a page.
      paper.need(step * (left === 2 || (index === 0 && left > 1) ? 2 : 1));
      if (marker && index === 0) paper.write(marker, indent, paper.y);
      const stretches =
        left > 1 && !line.includes('  ') && widthOf(line, style) > width * (1 - MOST_STRETCH);
      paper.write(line, x, paper.y, { stretchTo: stretches && width });
      paper.y += step;
    });
  }
}
