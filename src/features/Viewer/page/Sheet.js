// About 350 dpi on A4. iOS leaves a canvas blank beyond 16 million pixels.
const MOST_PIXELS = 12_000_000;
const LONGEST_SIDE = 16_000;
// Small print needs two pixels a point, even where the screen has fewer.
const DENSITY = Math.max(2, devicePixelRatio);

// iOS frees a canvas's memory at once only when it is emptied.
function discard(canvas) {
  canvas.remove();
  canvas.width = canvas.height = 0;
}

async function textOf(page) {
  const reader = page.streamTextContent().getReader();
  let text = '';
  // getTextContent() iterates the stream with `for await`, which older WebKit cannot.
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    for (const { str, hasEOL } of part.value.items) text += hasEOL ? `${str}\n` : str;
  }
  return text;
}

/** The place of one page. It holds a canvas only while it is drawn. */
export class Sheet {
  element = document.createElement('section');
  #drawnWidth = null;
  #page;

  constructor(pdf, number) {
    this.pdf = pdf;
    this.number = number;
  }

  get isSharp() {
    return this.#drawnWidth === this.element.clientWidth;
  }

  async #measure() {
    this.#page = await this.pdf.getPage(this.number);
    const { width, height } = this.#page.getViewport({ scale: 1 });
    this.element.style.aspectRatio = width / height;
    return { width, height };
  }

  async draw() {
    this.#drawnWidth = this.element.clientWidth;
    try {
      const canvas = await this.#paint(this.#drawnWidth * DENSITY);
      // The old picture stays, stretched, until the sharp one is whole.
      this.element.querySelectorAll('canvas').forEach(discard);
      this.element.append(canvas);
    } catch {
      this.element.className = 'damaged';
    }
  }

  erase() {
    this.#drawnWidth = null;
    this.element.querySelectorAll('canvas').forEach(discard);
    this.#page?.cleanup();
  }

  async #paint(pixelsWide) {
    const { width, height } = await this.#measure();
    const scale = Math.min(
      Math.max(1, pixelsWide) / width,
      Math.sqrt(MOST_PIXELS / (width * height)),
      LONGEST_SIDE / height,
    );
    const viewport = this.#page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(viewport.width));
    canvas.height = Math.max(1, Math.round(viewport.height));
    canvas.dataset.page = this.number;
    await this.#page.render({ canvas, viewport }).promise;
    // A screen reader reads what a canvas holds.
    canvas.textContent = await textOf(this.#page).catch(() => '');
    return canvas;
  }
}
