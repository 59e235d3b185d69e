import sharp from 'sharp';
import {
  inkByQuarter,
  longPdf,
  passwordPdf,
  PDF_PASSWORD,
  SCANNED_INK,
} from '../support/scanner-pdfs.js';
import { turnedPhoto } from './support/steps.js';
import { expect, test } from './support/test.js';

test('a link opens a letter after sign-in, and its locked, long and turned files all show', async ({
  office,
  phoneOf,
}) => {
  const name = 'Surat, No. 5 ré 公文.pdf';
  const letter = await office.logClerk.registerLetter();
  const locked = { name, bytes: await passwordPdf() };
  for (const file of [locked, { name: 'tebal.pdf', bytes: await longPdf() }, await turnedPhoto()])
    await office.logClerk.attach(letter, file);
  const phone = await phoneOf(null, { path: `/letters/${letter.id}` });
  await phone.trySignIn(office.logStaff.username);

  await phone.open(name);
  await phone.type('PDF password', 'salah');
  await phone.tap('Open');
  await phone.sees("That is not the PDF's password.");
  await phone.type('PDF password', PDF_PASSWORD);
  await phone.tap('Open');
  await expect.poll(() => inkByQuarter(phone.pdfPage(1))).toEqual(SCANNED_INK);
  expect(await phone.receive(() => phone.tap('Share'))).toEqual({
    name,
    bytes: Buffer.from(locked.bytes),
  });
  await phone.tap('Back');

  await phone.open('tebal.pdf');
  await phone.sees('Page 1 of 200');
  await phone.tap('Zoom in');
  await expect.poll(async () => (await phone.pdfPage(1).boundingBox())?.width).toBeGreaterThan(500);
  await expect(phone.pdfPage(20)).toHaveCount(0);
  await phone.tap('Back');

  await phone.open('foto.jpg');
  await expect(async () => {
    const picture = phone.control('img', 'foto.jpg');
    const { x, y, width, height } = await picture.boundingBox();
    const middle = await phone.page.screenshot({
      clip: { x: x + width / 2 - 100, y: y + height / 2 - 100, width: 200, height: 200 },
    });
    const quarters = await sharp(middle).removeAlpha().greyscale().resize(2, 2).raw().toBuffer();
    expect([...quarters].map((grey) => Number(grey < 128))).toEqual(SCANNED_INK);
  }).toPass();
});
