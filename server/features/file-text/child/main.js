// The process that reads files. It answers each request with `{ text, pageCount, pagesRead }`.
import { Worker } from 'node:worker_threads';
import { cleanLine, LIMITS, SECOND } from '@warkat/rules';
import { openPages } from './pages.js';

// A long scan is read in turns, so that other files need not wait and a restart loses little.
const TURN = 10 * SECOND;

async function readTurn(file) {
  const { pageCount, readPage, close } = await openPages(file);
  const turnEnds = Date.now() + TURN;
  let { pagesRead } = file;
  let text = '';
  while (pagesRead < pageCount && text.length < LIMITS.fileText && Date.now() < turnEnds) {
    pagesRead += 1;
    text += ` ${await readPage(pagesRead).catch(() => '')}`;
  }
  await close();
  return {
    text: cleanLine(text.normalize('NFKC').slice(0, LIMITS.fileText)),
    pageCount,
    pagesRead,
  };
}

const DAMAGED_OR_LOCKED = { text: '', pageCount: null, pagesRead: 0 };

new Worker(new URL('./watchdog.js', import.meta.url), { workerData: Number(process.argv[2]) });
process.on('message', async (file) =>
  process.send(await readTurn(file).catch(() => DAMAGED_OR_LOCKED)),
);
process.on('disconnect', () => process.exit());
// A server that was killed while this process loaded its libraries has already disconnected.
if (!process.connected) process.exit();
