import indonesian from '@tesseract.js-data/ind';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

/** The longer side at which a page is read: about 220 dots an inch on A4. */
export const PAGE_PIXELS = 2600;
const TURNS = [0, 90, 270, 180];
// Tesseract's confidence, of 100. Text that is not upright stays far below it.
const SURE = 70;
const SAUVOLA = '2';

sharp.cache(false);
sharp.concurrency(1);

async function startEngine() {
  const { code, langPath } = indonesian;
  const worker = await createWorker(code, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  // A threshold for each part of the page copes with the shadows on a photographed one.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, thresholding_method: SAUVOLA });
  return worker;
}
let engine;

/** The text in a picture, whichever way up it is. */
export async function readPicture(picture) {
  const page = await sharp(picture, { failOn: 'none' })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(PAGE_PIXELS, PAGE_PIXELS, { fit: 'inside' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();

  let best = { text: '', confidence: 0 };
  for (const turn of TURNS) {
    const turned = await sharp(page)
      .rotate(turn)
      .toColourspace('b-w')
      .png({ compressionLevel: 0 })
      .toBuffer();
    const { data } = await (
      await (engine ??= startEngine())
    ).recognize(turned, { user_defined_dpi: '220' });
    if (data.text.trim() && data.confidence > best.confidence) best = data;
    if (best.confidence >= SURE) break;
  }
  return best.text;
}
