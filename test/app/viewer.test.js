import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { PDFDocument } from '@cantoo/pdf-lib';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import buildViewerPage from '../../plugins/build-viewer-page.js';
import { buildScanPdf } from '../../src/features/Scan/buildScanPdf.js';
import { chromiumOptions } from '../support/chromium.js';
import * as scans from '../support/scanner-pdfs.js';

const { inkByQuarter, SCANNED_INK } = scans;
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

let browser, context, site;

beforeAll(async () => {
  buildViewerPage();
  const entryPoints = [`${import.meta.dirname}/viewer-harness.jsx`];
  const [harness] = buildSync({
    entryPoints,
    bundle: true,
    write: false,
    jsx: 'automatic',
  }).outputFiles;
  const page =
    '<div style="position: fixed; inset: 0; display: flex"></div><script src="harness.js"></script>';
  site = createServer(({ url }, response) =>
    response.end(url.endsWith('.js') ? harness.contents : page),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  browser = await chromium.launch(chromiumOptions());
  context = await browser.newContext({
    viewport: { width: 390, height: 780 },
    hasTouch: true,
  });
});
afterAll(() => browser?.close().then(() => site.close()));

async function view(pdf, props) {
  const page = await context.newPage();
  onTestFinished(() => page.close());
  await page.goto(`http://127.0.0.1:${site.address().port}/`);
  const frame = page.frameLocator('iframe');
  const show = (changes) => page.evaluate((given) => window.show(given), changes);
  const open = (bytes) => show({ base64: Buffer.from(bytes).toString('base64'), ...props });
  await open(pdf);
  return {
    page,
    frame,
    show,
    open,
    sheet: (number) => frame.locator(`canvas[data-page="${number}"]`),
    reports: (status) => eventually(() => page.evaluate('window.reported')).toMatchObject(status),
    scrollTo: (number) =>
      frame
        .locator('section')
        .nth(number - 1)
        .evaluate((section) => section.scrollIntoView()),
  };
}

const pixelsWide = (sheet) => sheet.evaluate((canvas) => canvas.width);

test.each(['ccittPdf', 'jbig2Pdf', 'jpeg2000Pdf'])('%s shows its ink upright', async (kind) => {
  const { reports, sheet } = await view(await scans[kind]());
  await reports({ state: 'ready', page: 1, pageCount: 1 });
  expect(await inkByQuarter(sheet(1))).toEqual(SCANNED_INK);
});

test('a font that the file does not hold is drawn, and a screen reader gets the text', async () => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([200, 200]);
  page.drawText('■', { font: await pdf.embedFont('ZapfDingbats'), size: 100, x: 10, y: 115 });
  page.drawText('Undangan', { size: 4, x: 10, y: 10 });
  const { sheet } = await view(await pdf.save());
  expect(await inkByQuarter(sheet(1))).toEqual([0.5, 0, 0, 0]);
  expect(await sheet(1).textContent()).toContain('Undangan');
});

test('a locked file asks for its password until it gets the right one', async () => {
  const { reports, show, sheet } = await view(await scans.passwordPdf());
  await reports({ state: 'needs_password' });
  await show({ password: 'salah' });
  await reports({ state: 'wrong_password' });
  await show({ password: scans.PDF_PASSWORD });
  await reports({ state: 'ready' });
  expect(await inkByQuarter(sheet(1))).toEqual(SCANNED_INK);
});

test('of 200 pages, only those near the screen are drawn', async () => {
  const { reports, frame, sheet, scrollTo } = await view(await scans.longPdf());
  await reports({ state: 'ready', page: 1, pageCount: 200 });
  for (const page of [2, 100, 200, 1]) {
    await scrollTo(page);
    await reports({ page });
    expect(await inkByQuarter(sheet(page))).toEqual(SCANNED_INK);
    expect(await frame.locator('canvas').count()).toBeLessThanOrEqual(6);
  }
});

test('a zoom draws the page anew, up to a bound, and keeps the place', async () => {
  const { reports, show, sheet, scrollTo } = await view(await scans.longPdf(20));
  await scrollTo(5);
  const fitted = await pixelsWide(sheet(5));
  await show({ zoom: 2 });
  await eventually(() => pixelsWide(sheet(5))).toBeCloseTo(fitted * 2, -1);
  await show({ zoom: 50 });
  await reports({ page: 5, zoom: 4 });
});

test('a pinch zooms', async () => {
  const { page, reports, sheet } = await view(await scans.longPdf(3));
  await reports({ state: 'ready' });
  const fitted = await pixelsWide(sheet(1));
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 300 })) });
  await touch('touchStart', 150, 250);
  await touch('touchMove', 100, 300);
  await touch('touchEnd');
  await reports({ zoom: 2 });
  await eventually(() => pixelsWide(sheet(1))).toBeCloseTo(fitted * 2, -1);
});

test('a file of many pieces arrives whole, and another file takes its place', async () => {
  const pdf = await PDFDocument.load(await scans.longPdf(2));
  pdf.context.register(pdf.context.stream(randomBytes(3_000_001)));
  const { reports, sheet, open } = await view(await pdf.save());
  expect(await inkByQuarter(sheet(2))).toEqual(SCANNED_INK);
  await open(await scans.longPdf(7));
  await reports({ state: 'ready', page: 1, pageCount: 7 });
});

test.each(['', '%PDF-1.7 terpotong'])('a file that holds only %j fails', async (content) => {
  const { reports } = await view(Buffer.from(content));
  await reports({ state: 'failed' });
});

test('a frame that the system ends is started again with its password, twice at most', async () => {
  const { page, reports } = await view(await scans.passwordPdf(), { password: scans.PDF_PASSWORD });
  for (let crashes = 0; crashes < 3; crashes += 1) {
    await reports({ state: 'ready' });
    await page.evaluate('crash()');
  }
  await reports({ state: 'failed' });
});

test('the page cannot reach a server', async () => {
  const requests = [];
  const server = createServer((request, response) => response.end(`${requests.push(request)}`));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const { sheet } = await view(await scans.ccittPdf());
  const refusedBy = await sheet(1).evaluate(
    (_canvas, url) =>
      new Promise((resolve) => {
        document.onsecuritypolicyviolation = (event) => resolve(event.effectiveDirective);
        fetch(url, { mode: 'no-cors' }).then(resolve, () => {});
      }),
    `http://127.0.0.1:${server.address().port}/`,
  );
  expect({ refusedBy, requests }).toEqual({ refusedBy: 'connect-src', requests: [] });
});

test('the pages of a scan show in order, each turned clockwise as asked', async () => {
  const bytes = await sharp({ create: { width: 48, height: 64, channels: 3, background: 'black' } })
    .extend({ right: 48, bottom: 64, background: 'white' })
    .jpeg()
    .toBuffer();
  const pages = [0, 1, 2, -1, 5].map((turns) => ({ bytes, width: 96, height: 128, turns }));
  const { sheet, scrollTo } = await view(await buildScanPdf(pages));
  const inkedQuarters = [];
  for (const number of [1, 2, 3, 4, 5]) {
    await scrollTo(number);
    inkedQuarters.push((await inkByQuarter(sheet(number))).indexOf(1));
  }
  expect(inkedQuarters).toEqual([0, 1, 3, 2, 1]);
});
