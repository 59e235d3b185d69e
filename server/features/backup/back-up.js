import path from 'node:path';
import { OperatorError } from '../../commands/operator-error.js';
import { schemaVersion } from '../../database/migrate.js';
import { storagePath } from '../attachments/file-store.js';
import { listTables, readSequences } from './catalog.js';
import { copyFiles, listFiles } from './files.js';
import { beginSnapshot, claimFolder, filesOf, tablePart } from './folder.js';
import { recordedFiles, whileFilesStay, withTheirLetters } from './holdings.js';
import { dumpTables } from './tables.js';

const isWithin = (place, folder) => path.relative(folder, place).split(path.sep)[0] !== '..';

async function refuseIfRunning(client) {
  const { rows } = await client.query(`select pg_try_advisory_lock(hashtext('backup')) as free`);
  if (!rows[0].free) throw new OperatorError('Another backup of this database is running.');
}

/** Sequences only grow. Without this, a nightly job on a rebuilt server would wipe the backup that it needs. */
async function refuseIfBehind(client, earlier) {
  const now = await readSequences(client);
  if (Object.entries(earlier.sequences).some(([name, value]) => (now[name] ?? 0) < value)) {
    throw new OperatorError(
      'The backup in this folder holds work that this database lacks. Name another folder.',
    );
  }
}

/** Copies all rows as they stand at one instant. */
async function copyRows(client, snapshot) {
  await client.query('begin isolation level repeatable read, read only');
  const facts = {
    made_at: new Date().toISOString(),
    schema_version: await schemaVersion(client),
    tables: await listTables(client),
    sequences: await readSequences(client),
  };
  await dumpTables(client, facts.tables, (table, rows) => snapshot.addPart(tablePart(table), rows));
  const recorded = await recordedFiles(client);
  await client.query('commit');
  return { facts, recorded };
}

export const backUp = ({ database, folder }, place, { skipDamaged } = {}) =>
  whileFilesStay(database, async (client) => {
    if (isWithin(place, folder) || isWithin(folder, place))
      throw new OperatorError(
        'Keep the backup apart from FILES_DIR: neither may lie in the other.',
      );
    await refuseIfRunning(client);
    const earlier = await claimFolder(place);
    if (earlier) await refuseIfBehind(client, earlier);

    const snapshot = await beginSnapshot(place, earlier);
    const { facts, recorded } = await copyRows(client, snapshot);
    const present = await listFiles(filesOf(place));
    const fresh = recorded.filter((sha256) => !present.has(storagePath(sha256)));
    const problems = await copyFiles(folder, filesOf(place), fresh);
    const skipped = await withTheirLetters(client, problems);
    if (skipped.length && !skipDamaged) {
      throw new OperatorError(
        [
          ...skipped,
          'No backup was made. Put these files back, or add --skip-damaged to go on without them.',
        ].join('\n'),
      );
    }

    const held = recorded.filter((sha256) => !problems.has(sha256));
    await snapshot.publish(facts, held);
    return { files: held.length, copied: fresh.length - problems.size, skipped };
  });
