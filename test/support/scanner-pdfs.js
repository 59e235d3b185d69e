// Tiny PDFs in the codings that office scanners write. Every page shows one picture of 64 by 64
// pixels, whose top left quarter is black, so a blank, inverted or turned page is told apart.
import { concatTransformationMatrix, drawObject, PDFDocument } from '@cantoo/pdf-lib';

/** The share of dark pixels in the top left, top right, bottom left and bottom right quarter. */
export const SCANNED_INK = [1, 0, 0, 0];
export const PDF_PASSWORD = 'kunci surat';

const SIDE = 64;
const [WIDTH, HEIGHT] = [595, 842];

const GROUP_4 = Buffer.from('JqDV///////////////4/////4AIAIA=', 'base64');
const JPEG_2000 = Buffer.from(
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAQAAAAEAAAQcHAAAAAAAPY29s' +
    'cgEAAAAAABEAAALlanAyY/9P/1EAKQAAAAAAQAAAAEAAAAAAAAAAAAAAAEAAAABAAAAAAAAAAAAAAQcBAf9SAAwAAAAB' +
    'AAAEBAAB/1wABEBA/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAACcwAB/5Pfh0wg' +
    'EVBUrJxn7IYmbZa72cg8KuF7/KwzblIEDyoK7mtlt46AAAAAAAMJCX//UgSAAAAAAAAYSEu11IAGEhLwSbAADCQl4AtA' +
    'ABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCXgC0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCXgC0A' +
    'AGEhLwBaAADCQl/+EngAAAAAAADCQl2upAAwkJeCTYAAYSEvAFoAAMJCXgC0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwk' +
    'JeALQAAYSEvAFoAAMJCXgC0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCX/cJPAAAAAAAAGEhLt' +
    'dSABhIS8EmwAAwkJeALQAAYSEvAFoAAMJCXgC0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCXgC' +
    '0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEv/wSeAAAAAAAAMJCXa6kADCQl4JNgABhIS8AWgAAwkJeALQAA' +
    'YSEvAFoAAMJCXgC0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCXgC0AAGEhLwBaAADCQl4AtAAB' +
    'hIS8AWgAAwkJf/hJ4AAAAAAAAwkJdrqQAMJCXgk2AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCX' +
    'gC0AAGEhLwBaAADCQl4AtAABhIS8AWgAAwkJeALQAAYSEvAFoAAMJCXgC0AAGEhLwBaAADCQl/9//9k=',
  'base64',
);

const words = (...numbers) => numbers.flatMap((number) => [0, 0, number >> 8, number & 255]);
const segment = (number, type, data) => [
  ...words(number),
  type,
  0,
  1,
  ...words(data.length),
  ...data,
];

// A page, then one generic region. JBIG2 allows the region to be coded as Group 4.
const JBIG2 = Buffer.from([
  ...segment(0, 48, [...words(SIDE, SIDE, 0, 0), 0, 0, 0]),
  ...segment(1, 38, [...words(SIDE, SIDE, 0, 0), 0, 1, ...GROUP_4]),
]);

const CCITT = {
  bytes: GROUP_4,
  Filter: 'CCITTFaxDecode',
  DecodeParms: { K: -1, Columns: SIDE, Rows: SIDE },
};

async function scannedPdf({ bytes, ...coding }, { pageCount = 1, password } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const picture = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: SIDE,
    Height: SIDE,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    ...coding,
  };
  for (let count = 0; count < pageCount; count += 1) {
    const page = pdf.addPage([WIDTH, HEIGHT]);
    const image = pdf.context.register(pdf.context.stream(Uint8Array.from(bytes), picture));
    page.pushOperators(
      concatTransformationMatrix(WIDTH, 0, 0, HEIGHT, 0, 0),
      drawObject(page.node.newXObject('Scan', image)),
    );
  }
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return Buffer.from(await pdf.save());
}

export const ccittPdf = () => scannedPdf(CCITT);
export const jbig2Pdf = () => scannedPdf({ bytes: JBIG2, Filter: 'JBIG2Decode' });
export const jpeg2000Pdf = () =>
  scannedPdf({ bytes: JPEG_2000, Filter: 'JPXDecode', BitsPerComponent: 8 });
export const passwordPdf = () => scannedPdf(CCITT, { password: PDF_PASSWORD });
export const longPdf = (pageCount = 200) => scannedPdf(CCITT, { pageCount });

/** The ink on a Playwright locator's canvas, in the form of SCANNED_INK, to one decimal. */
export const inkByQuarter = (locator) =>
  locator.evaluate((canvas) => {
    const [width, height] = [canvas.width >> 1, canvas.height >> 1];
    const inkAt = (x, y) => {
      const { data } = canvas.getContext('2d').getImageData(x, y, width, height);
      let dark = 0;
      for (let at = 0; at < data.length; at += 4) if (data[at] < 128 && data[at + 3]) dark += 1;
      return Math.round((10 * dark) / (width * height)) / 10;
    };
    return [inkAt(0, 0), inkAt(width, 0), inkAt(0, height), inkAt(width, height)];
  });
