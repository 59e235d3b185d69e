// Pages with words on them, as text or as a picture of text.
import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { createRequire } from 'node:module';
import sharp from 'sharp';

const fontfile = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

/** A JPEG of `text`. `turn` is baked into its pixels; `orientation` is its EXIF tag. */
export async function photoOf(text, { turn = 0, orientation } = {}) {
  const ink = {
    text,
    font: 'DejaVu Sans',
    fontfile,
    dpi: 150,
    width: 1000,
    spacing: 12,
    rgba: true,
  };
  const page = await sharp({
    create: { width: 1240, height: 1754, channels: 3, background: '#e8e4da' },
  })
    .composite([{ input: { text: ink }, left: 120, top: 160 }])
    .png()
    .toBuffer();
  return sharp(page).rotate(turn).withMetadata({ orientation }).jpeg().toBuffer();
}

/** A PDF of pages `{ typed, scanned }`: real text, and text that is only a picture. */
export async function pdfOf(...pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { typed, scanned } of pages) {
    const page = pdf.addPage();
    if (scanned) page.drawImage(await pdf.embedJpg(await photoOf(scanned)), page.getSize());
    if (typed)
      page.drawText(typed, { font, x: 50, y: 300, size: 10, lineHeight: 12, maxWidth: 480 });
  }
  return pdf.save();
}
