import { pipeline } from 'node:stream/promises';
import { workerData } from 'node:worker_threads';
import { writeXlsxStream } from 'hucre/xlsx';
import { receiveEntries } from '../books/receive.js';
import { BOX_WORDS } from '../books/words.js';
import { COLUMNS } from './columns.js';

// Left to itself a date runs into the text beside it, and a summary shows only its last line.
// Nothing wraps: LibreOffice would keep the rows one line high, and print them over each other.
const style = { alignment: { horizontal: 'left', vertical: 'top' } };
const columns = COLUMNS[workerData.box].map((column) => ({ ...column, style }));

async function* rows() {
  for await (const entry of receiveEntries()) yield columns.map(({ read }) => read(entry));
}

await pipeline(
  writeXlsxStream(rows(), { name: BOX_WORDS[workerData.box], columns, freezePane: { rows: 1 } }),
  process.stdout,
);
