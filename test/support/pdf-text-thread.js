import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export default async function readPdf(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const page = await document.getPage(number);
    const { items } = await page.getTextContent();
    const [width, height] = page.view.slice(2);
    pages.push({
      text: items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' '),
      links: (await page.getAnnotations()).map((link) => link.unsafeUrl),
      size: [width, height].map((points) => Math.round((points * 25.4) / 72)),
      overflows: items.some(
        ({ str, transform: [, , , , x, y], width: length }) =>
          str.trim() && str !== 'KONSEP' && (x + length > width - 20 || y < 10),
      ),
    });
  }
  await document.destroy();
  return { pages, text: pages.map((page) => page.text).join(' ') };
}
