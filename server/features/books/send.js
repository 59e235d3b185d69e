import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { SECOND } from '@warkat/rules';
import { access } from '../../http/access.js';
import { asDownload } from '../../http/download.js';
import { onThreads } from '../../worker-pool.js';
import { readBook } from './entries.js';

/** The options of a route that makes a file. HEAD would do all the work, and record a printing. */
export const fileRoute = { ...access('member'), compress: false, exposeHeadRoute: false };

const BOOKS_AT_ONCE = 2;
// Each user waits for their own downloads only, so that a slow line holds up no one else.
const turns = new Map();
const THREADS = {
  maxThreads: 64,
  idleTimeout: 10 * SECOND,
  resourceLimits: { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 12 },
};

/**
 * Makes the function that answers with a book as a file. `writer` is a module that exports a
 * bookWriter, which turns the entries into bytes no faster than the client takes them.
 */
export function bookSender(app, writer, mime) {
  const write = onThreads(app, writer, THREADS);

  return function sendBook({ user }, reply, { book, facts, name }) {
    const { readable, writable: file } = new TransformStream();
    const output = Readable.fromWeb(readable);
    const fail = (error) => output.destroy(error);
    if (!turns.has(user.id)) turns.set(user.id, pLimit(BOOKS_AT_ONCE));
    const inTurn = turns.get(user.id);

    inTurn(async () => {
      if (output.destroyed) return;
      const entries = Readable.from(await readBook(app.database, user, book));
      // Heard here, since an error loses its code on the way through the thread.
      const batches = ReadableStream.from(entries.on('error', fail));
      await write({ batches, facts, file }, { transferList: [batches, file] });
    }).catch(fail);
    return asDownload(reply, { name, mime }).send(output);
  };
}
