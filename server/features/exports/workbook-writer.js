import { writeXlsxStream } from 'hucre/xlsx';
import { BOX_WORDS } from '../books/words.js';
import { bookWriter } from '../books/writer.js';
import { COLUMNS } from './columns.js';

// Left to itself a date runs into the text beside it, and a summary shows only its last line.
// Nothing wraps: LibreOffice would keep the rows one line high, and print them over each other.
const style = { alignment: { horizontal: 'left', vertical: 'top' } };

async function* rowsOf(entries, columns) {
  for await (const entry of entries) yield columns.map(({ read }) => read(entry));
}

export default bookWriter((entries, { box }) =>
  writeXlsxStream(rowsOf(entries, COLUMNS[box]), {
    name: BOX_WORDS[box],
    columns: COLUMNS[box].map((column) => ({ ...column, style })),
    freezePane: { rows: 1 },
  }),
);
