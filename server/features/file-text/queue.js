// Which files are owed a reading stands in `files`, and so in every backup. The queue only hands
// each of them to one server at a time, and takes it back from a server that has died.
import PgBoss from 'pg-boss';
import { later, SECOND } from '@warkat/rules';
import { TURN_LIMIT } from './reader.js';
import { fileIfOwed, filesOwed, giveUpOn, saveTurn } from './store.js';

const QUEUE = 'file-text';
const A_ROUND = 50;
const TRIES = 3;

async function openQueue({ database, log }) {
  const boss = new PgBoss({
    connectionString: database.url,
    max: 1,
    schedule: false,
    maintenanceIntervalSeconds: 20,
  });
  boss.on('error', (err) => log.error({ err }, 'queue_failed'));
  // Servers that start together take turns, since the library's own set-up can deadlock.
  await database.withClient(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [QUEUE]);
    await boss.start();
    await boss.createQueue(QUEUE, { retryLimit: 100, expireInSeconds: TURN_LIMIT / SECOND + 20 });
  });
  return boss;
}

// A job's id comes from its file, so queueing a file again adds nothing.
const jobFor = ({ sha256, tries = 0 }) => ({
  name: QUEUE,
  id: sha256.slice(0, 32),
  data: { sha256, tries },
});

/** Reads the text of new attachments in the background, with the `textReader` handed in. */
export async function readFileTexts(app, { textReader }) {
  const { database, files, log } = app;
  const boss = await openQueue(app);
  // Closing runs the hooks in reverse, so the queue outlasts the chore below.
  app.addHook('onClose', () => boss.stop({ graceful: false }));
  let closing = false;

  async function readTurn(sha256) {
    const file = await fileIfOwed(database, sha256);
    if (!file || closing) return;
    const { mime, pages_read: pagesRead } = file;
    await saveTurn(
      database,
      file,
      await textReader.read({ path: files.pathOf(sha256), mime, pagesRead }),
    );
  }

  async function work({ id, data: { sha256, tries } }) {
    // A new process, so that memory left by another file cannot fail this one again.
    if (tries) textReader.stop();
    const start = Date.now();
    const err = await readTurn(sha256).catch((error) => error);
    await boss.deleteJob(QUEUE, id);
    if (!err || closing) return;

    log.warn({ err }, 'reading_failed');
    if (tries + 1 === TRIES) return giveUpOn(database, sha256);
    // A turn also runs out of time when the machine is busy, so the next try lets that pass.
    const startAfter = later(new Date(), 5 * (Date.now() - start));
    await boss.insert([{ ...jobFor({ sha256, tries: tries + 1 }), startAfter }]);
  }

  app.every(SECOND, async () => {
    const owed = await filesOwed(database, A_ROUND);
    if (!owed.length) return;
    await boss.insert(owed.map(jobFor));
    while (!closing) {
      const [job] = await boss.fetch(QUEUE);
      if (!job) return;
      await work(job);
    }
  });

  app.addHook('preClose', async () => {
    closing = true;
    textReader.stop();
  });
}
