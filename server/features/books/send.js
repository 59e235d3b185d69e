import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { access } from '../../http/access.js';
import { asDownload } from '../../http/download.js';
import { readBook } from './entries.js';

/** The options of a route that makes a file. HEAD would do all the work, and record a printing. */
export const fileRoute = { ...access('member'), compress: false, exposeHeadRoute: false };

const BOOKS_AT_ONCE = 2;
// Each user waits for their own downloads only, so that a slow line holds up no one else.
const turns = new Map();

async function write(output, lines, writer, workerData) {
  const worker = new Worker(writer, {
    workerData,
    stdin: true,
    stdout: true,
    resourceLimits: { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 12 },
  });
  try {
    worker.stdout.pipe(output, { end: false });
    await Promise.race([
      Promise.all([pipeline(lines, worker.stdin), finished(worker.stdout), once(worker, 'exit')]),
      once(output, 'close'),
    ]);
    // Only now, or a book that failed halfway would look whole.
    output.end();
  } finally {
    worker.stdin.destroy();
    await worker.terminate();
  }
}

/**
 * Answers with a book as a file. `writer` is a module that runs on a thread of its own, with `facts`
 * as its workerData, and turns the entries into bytes no faster than the client takes them.
 */
export function sendBook(request, reply, { book, writer, facts, name, mime }) {
  const { user, server } = request;
  const output = new PassThrough();
  if (!turns.has(user.id)) turns.set(user.id, pLimit(BOOKS_AT_ONCE));
  const inTurn = turns.get(user.id);

  inTurn(async () => {
    const lines = !output.destroyed && (await readBook(server.database, user, book));
    if (!output.destroyed) await write(output, lines, writer, facts);
  }).catch((error) => output.destroy(error));
  return asDownload(reply, { name, mime }).send(output);
}
