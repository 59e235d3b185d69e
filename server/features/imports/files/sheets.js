import { Refusal } from '@warkat/rules';
import { readCsv } from './csv.js';
import { readWorkbook } from './workbook.js';

/** A file's sheets. Its kind comes from its first bytes and never its name. */
export async function readSheets(bytes, rateHeader) {
  const start = bytes.toString('latin1', 0, 4);
  if (start === 'PK\x03\x04') return readWorkbook(bytes);
  if (start === '%PDF') throw new Refusal('import_file_type');
  return readCsv(bytes, rateHeader);
}
