import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildScanPdf } from '../../src/features/Scan/buildScanPdf.js';

async function photo(shade) {
  const size = { width: 707, height: 1000 };
  const create = { ...size, channels: 3, background: { r: shade * 8, g: 0, b: 0 } };
  return { ...size, turns: 0, bytes: await sharp({ create }).jpeg().toBuffer() };
}

test('thirty photos become thirty A4 pages, in order, untouched and with little added', async () => {
  const pages = await Promise.all(Array.from({ length: 30 }, (_, index) => photo(index)));
  const file = Buffer.from(await buildScanPdf(pages));

  const places = pages.map(({ bytes }) => file.indexOf(bytes));
  expect(places).not.toContain(-1);
  expect(places).toEqual(places.toSorted((one, other) => one - other));
  const photoBytes = pages.reduce((sum, { bytes }) => sum + bytes.length, 0);
  expect(file.length - photoBytes).toBeLessThan(30 * 1024);

  const pdf = await getDocument({ data: new Uint8Array(file) }).promise;
  expect(pdf.numPages).toBe(30);
  expect((await pdf.getPage(30)).view.map(Math.round)).toEqual([0, 0, 595, 842]);
  await pdf.destroy();
});

test('a scan with no page, or with a page that is no JPEG, is refused', async () => {
  await expect(buildScanPdf([])).rejects.toThrow('at least one page');
  const page = { bytes: new Uint8Array(64), width: 8, height: 8 };
  await expect(buildScanPdf([page])).rejects.toThrow('JPEG');
});
