import { once } from 'node:events';
import { promisify } from 'node:util';
import { read, SSF } from '@e965/xlsx';
import yauzl from 'yauzl';
import { LIMITS, Refusal } from '@warkat/rules';
import { DateCell, MOST_FILLED_ROWS, toRow } from './rows.js';

const FILLED_ROW_END = /<\/(?:v|is)><\/c><\/row>/g;
/** A spreadsheet keeps fifteen digits of a number. */
const FIRST_INEXACT = 1e15;

/** Goes through the zip without keeping it, so that one past a limit never reaches the parser. */
async function checkZip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await once(
    zip.on('entry', (entry) => entries.push(entry)),
    'end',
  );
  if (
    entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > LIMITS.importUnpackedBytes
  ) {
    throw new Refusal('import_unpacks_too_large');
  }
  if (!entries.some(({ fileName }) => fileName.startsWith('xl/')))
    throw new Refusal('import_file_type');

  for (const entry of entries) {
    let rows = 0;
    // The stream fails as soon as an entry outgrows the size that it declares.
    for await (const chunk of await promisify(zip.openReadStream).call(zip, entry)) {
      rows += chunk.toString('latin1').match(FILLED_ROW_END)?.length ?? 0;
      if (rows > MOST_FILLED_ROWS) throw new Refusal('import_too_many_rows');
    }
  }
}

function numberCell({ v: value, z: format = '' }, date1904) {
  const date = SSF.is_date(format) && SSF.parse_date_code(value, { date1904 });
  if (date)
    return new DateCell(
      [date.y, date.m, date.d].map((part) => String(part).padStart(2, '0')).join('-'),
    );
  if (value >= FIRST_INEXACT) return value.toExponential();
  // A format of zeros is how a spreadsheet shows 7 as the code 007.
  const [zeros, decimals = ''] = /^0+(?:\.(0{1,15}))?$/.exec(format) ?? [];
  if (zeros) return value.toFixed(decimals.length).padStart(zeros.length, '0');
  return String(Number(value.toPrecision(15)));
}

function cellOf(cell, date1904) {
  if (cell?.t === 'e' || (cell?.f && cell.v === undefined)) return '#VALUE!';
  return cell?.t === 'n' ? numberCell(cell, date1904) : String(cell?.v ?? '').trim();
}

/** A cell that is merged down over several rows holds for each of them. */
function fillMerged(rows, merges = []) {
  const byIndex = new Map(rows.map(({ number, cells }) => [number - 1, cells]));
  for (const { s: start, e: end } of merges) {
    const value = byIndex.get(start.r)?.[start.c];
    for (
      let index = start.r + 1;
      value && index <= end.r && index < rows.at(-1).number;
      index += 1
    ) {
      const cells = byIndex.get(index);
      while (cells?.length <= start.c) cells.push('');
      if (cells) cells[start.c] = value;
    }
  }
}

function sheetsOf(bytes) {
  const { Workbook, SheetNames, Sheets } = read(bytes, {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
  });
  const date1904 = Workbook.WBProps?.date1904;
  return SheetNames.filter((_name, index) => !Workbook.Sheets[index].Hidden).map((name) => {
    const rows = (Sheets[name]['!data'] ?? []).flatMap((cells, index) =>
      toRow(index + 1, cells, (cell) => cellOf(cell, date1904)),
    );
    fillMerged(rows, Sheets[name]['!merges']);
    return { name, rows };
  });
}

/** The sheets that an XLSX file shows. */
export async function readWorkbook(bytes) {
  try {
    await checkZip(bytes);
    return sheetsOf(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable');
  }
}
