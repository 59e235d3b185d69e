import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildScanPdf } from '../../src/features/Scan/buildScanPdf.js';
import { readPdf } from '../support/pdf-text.js';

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

  const sizes = (await readPdf(file)).pages.map(({ size }) => size);
  expect(sizes).toEqual(Array(30).fill([210, 297]));
});

test('a scan with no page, or with a page that is no JPEG, is refused', async () => {
  await expect(buildScanPdf([])).rejects.toThrow('at least one page');
  const page = { bytes: new Uint8Array(64), width: 8, height: 8 };
  await expect(buildScanPdf([page])).rejects.toThrow('JPEG');
});
