import { degrees, PDFDocument } from '@cantoo/pdf-lib';

const A4_LONG_SIDE = 841.89;

/**
 * One PDF from JPEG pages, `{ bytes, width, height, turns }`, with quarter turns clockwise.
 * The pictures go in as they are, so a turn costs neither time nor sharpness.
 */
export async function buildScanPdf(pages) {
  if (pages.length === 0) throw new Error('A scan needs at least one page.');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { bytes, width, height, turns = 0 } of pages) {
    const scale = A4_LONG_SIDE / Math.max(width, height);
    const page = pdf.addPage([width * scale, height * scale]);
    page.drawImage(await pdf.embedJpg(bytes), page.getSize());
    page.setRotation(degrees((((turns % 4) + 4) % 4) * 90));
  }
  return pdf.save({ useObjectStreams: false });
}
