import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PAGE_PIXELS, readPicture } from './ocr.js';

// A scanned page often has a little real text: the scanner app's mark, or a signing service's footer.
const FULL_TEXT_LAYER = 400;

const pdfjsFolder = (name) =>
  fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')));

async function drawPage(pdf, page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_PIXELS / Math.max(width, height) });
  const { canvas } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  return canvas.encode('jpeg', 95);
}

async function openPdf(bytes) {
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    cMapUrl: pdfjsFolder('cmaps'),
    standardFontDataUrl: pdfjsFolder('standard_fonts'),
    wasmUrl: pdfjsFolder('wasm'),
  }).promise;

  async function readPage(number) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const layer = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
    if (layer.length >= FULL_TEXT_LAYER) return layer;
    const picture = await drawPage(pdf, page);
    page.cleanup();
    return `${layer}\n${await readPicture(picture)}`;
  }
  return { pageCount: pdf.numPages, readPage, close: () => pdf.destroy() };
}

/** An attachment as `{ pageCount, readPage(number), close() }`. */
export async function openPages({ path, mime }) {
  const bytes = await readFile(path);
  if (mime === 'application/pdf') return openPdf(bytes);
  return { pageCount: 1, readPage: () => readPicture(bytes), close() {} };
}
