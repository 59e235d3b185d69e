// Which files are owed a reading stands in `files`, and so in every backup. The queue only hands
// each of them to one server at a time, and takes it back from a server that has died.
import PgBoss from 'pg-boss';
import { SECOND } from '../../durations.js';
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
  await boss.start();
  await boss.createQueue(QUEUE, { retryLimit: 100, expireInSeconds: TURN_LIMIT / SECOND + 20 });
  return boss;
}

// A job's id comes from its file, so queueing a file again adds nothing.
const jobFor = ({ sha256 }) => ({ name: QUEUE, id: sha256.slice(0, 32), data: { sha256 } });

/** Reads the text of new attachments in the background, with the `textReader` handed in. */
export async function readFileTexts(app, { textReader }) {
  const { database, files, log } = app;
  const boss = await openQueue(app);
  // Closing runs the hooks in reverse, so the queue outlasts the chore below.
  app.addHook('onClose', () => boss.stop({ graceful: false }));
  let closing = false;

  async function work(job) {
    const file = await fileIfOwed(database, job.data.sha256);
    try {
      if (file && !closing) {
        const { sha256, mime, pages_read } = file;
        const turn = await textReader.read({
          path: files.pathOf(sha256),
          mime,
          pagesRead: pages_read,
        });
        await saveTurn(database, file, turn);
      }
    } catch (err) {
      if (!closing) {
        log.warn({ err }, 'reading_failed');
        if (job.retryCount + 1 < TRIES) return boss.fail(QUEUE, job.id);
        await giveUpOn(database, file);
      }
    }
    await boss.deleteJob(QUEUE, job.id);
  }

  app.every(SECOND, async () => {
    const owed = await filesOwed(database, A_ROUND);
    if (!owed.length) return;
    await boss.insert(owed.map(jobFor));
    while (!closing) {
      const [job] = await boss.fetch(QUEUE, { includeMetadata: true });
      if (!job) return;
      await work(job);
    }
  });

  app.addHook('preClose', async () => {
    closing = true;
    textReader.stop();
  });
}
