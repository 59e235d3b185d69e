import { read, utils, write } from '@e965/xlsx';

/** Lines of text as a file to upload. */
export const csv = (...lines) => ({ bytes: Buffer.from(lines.join('\r\n')), name: 'daftar.csv' });

/** `{ sheet name: rows }` as a file to upload. `merges` are ranges on the first sheet. */
export function xlsx(sheets, { merges = [] } = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  workbook.Sheets[workbook.SheetNames[0]]['!merges'] = merges.map(utils.decode_range);
  return { bytes: write(workbook, { type: 'buffer', compression: true }), name: 'daftar.xlsx' };
}

/** A number in a cell with a format. */
export const formatted = (value, format) => ({ t: 'n', v: value, z: format });

export function firstSheet(bytes) {
  const { Sheets, SheetNames } = read(bytes, { cellNF: true });
  return Sheets[SheetNames[0]];
}

/** The rows of a workbook as a spreadsheet shows them, by header. */
export const shownRows = (bytes) => utils.sheet_to_json(firstSheet(bytes), { raw: false });
