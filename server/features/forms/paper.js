import PDFDocument from 'pdfkit';
import { runsOf, widthOf, wrap } from './type.js';

export const MM = 72 / 25.4;
export const GREY = '#555555';
export const SHADE = '#eeeeee';
const SIZES = { A4: [210 * MM, 297 * MM], F4: [215 * MM, 330 * MM] };
const LEADING = 1.3;
const PADDING = 4;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

/**
 * A PDF that is written from the top down, with `y` as the place reached. A style is
 * `{ size, bold, color, align }`, and a cell is a style with `text`, `width` and perhaps `fill`.
 * `onPage` draws what every page has.
 */
export class Paper {
  page = 0;

  constructor({ paperSize, landscape, margins, size, title, onPage }) {
    const [width, height] = landscape ? SIZES[paperSize].toReversed() : SIZES[paperSize];
    const [top, right, bottom, left] = margins.map((millimetres) => millimetres * MM);
    Object.assign(this, { top, left, right: width - right, bottom: height - bottom, size, onPage });
    this.width = this.right - left;
    this.doc = new PDFDocument({
      size: [width, height],
      margin: 0,
      autoFirstPage: false,
      font: null,
      lang: 'id',
      info: { Title: title, Creator: 'Warkat' },
    });
  }

  newPage() {
    this.doc.addPage();
    this.page += 1;
    this.y = this.top;
    this.onPage(this);
  }

  /** Turns the page unless this much fits on it. */
  need(height) {
    if (this.y + height > this.bottom) this.newPage();
  }

  /** One line, which starts, is centred or ends at `x`. With `stretchTo` its spaces grow to that width. */
  write(line, x, y, { size = this.size, bold, color = 'black', align = 'left', stretchTo } = {}) {
    const style = { size, bold };
    const spacesIn = (text) => text.split(' ').length - 1;
    const width = widthOf(line, style);
    const wordSpacing = stretchTo && spacesIn(line) ? (stretchTo - width) / spacesIn(line) : 0;
    let start = x - width * SHARE_BEFORE[align];

    for (const { face, text } of runsOf(line, style)) {
      this.doc
        .registerFont(face.name, face.bytes)
        .font(face.name, size)
        .fillColor(color)
        .text(text, start, y + size, {
          lineBreak: false,
          baseline: 'alphabetic',
          wordSpacing,
          features: { kern: false, liga: false },
        });
      start += widthOf(text, style) + wordSpacing * spacesIn(text);
    }
  }

  rule(x, y, width, { color = 'black', weight = 0.6 } = {}) {
    this.doc
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(weight)
      .stroke(color);
  }

  box(x, y, width, height, fill) {
    this.doc.rect(x, y, width, height).lineWidth(0.5);
    if (fill) this.doc.fillAndStroke(fill, 'black');
    else this.doc.stroke('black');
  }

  #set(cells, { boxed, size = this.size, padding = boxed ? PADDING : 0 } = {}) {
    const columns = cells.map((cell) => {
      const style = { size, ...cell };
      return { ...style, lines: wrap(String(cell.text ?? ''), cell.width - 2 * padding, style) };
    });
    const count = Math.max(...columns.map(({ lines }) => lines.length));
    const step = size * LEADING;
    return { columns, count, step, padding, height: count * step + 2 * padding };
  }

  heightOf = (cells, options) => this.#set(cells, options).height;

  /** Cells side by side, from `x` on. Only a tall row is split between pages. */
  row(cells, { x = this.left, ...options } = {}) {
    const { columns, count, step, padding, height } = this.#set(cells, options);
    this.need(count > 12 ? 3 * step + 2 * padding : height);

    for (let done = 0; done < count;) {
      if (done) this.newPage();
      const room = Math.floor((this.bottom - this.y - 2 * padding) / step + 1e-6);
      const taken = Math.min(count - done, room);
      let left = x;
      for (const { lines, width, fill, ...style } of columns) {
        if (options.boxed) this.box(left, this.y, width, taken * step + 2 * padding, fill);
        const anchor = left + padding + (width - 2 * padding) * SHARE_BEFORE[style.align ?? 'left'];
        lines
          .slice(done, done + taken)
          .forEach((line, index) =>
            this.write(line, anchor, this.y + padding + index * step, style),
          );
        left += width;
      }
      this.y += taken * step + 2 * padding;
      done += taken;
    }
  }

  /** Ends the document, and gives it as a stream. */
  finish() {
    this.doc.end();
    return this.doc;
  }
}
