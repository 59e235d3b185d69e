import path from 'node:path';
import { storagePath } from '../attachments/file-store.js';
import { listFiles, verifyFiles } from './files.js';
import { isUnrecorded, recordedFiles, whileFilesStay, withTheirLetters } from './holdings.js';
import { numberProblems } from './numbers.js';

async function findOrphans(client, folder, recorded) {
  const strangers = await listFiles(folder);
  for (const sha256 of recorded) strangers.delete(storagePath(sha256));

  const orphans = [];
  for (const file of strangers) {
    const name = path.basename(file);
    const mayBeAnUpload = /^[0-9a-f]{64}$/.test(name) && file === storagePath(name);
    if (!mayBeAnUpload || (await isUnrecorded(client, name)))
      orphans.push(`Orphan file: ${path.join(folder, file)}`);
  }
  return orphans;
}

/** Every problem with an organization's files and numbers. Changes nothing. */
export const checkStorage = ({ database, folder }) =>
  whileFilesStay(database, async (client) => {
    const recorded = await recordedFiles(client);
    return [
      ...(await withTheirLetters(client, await verifyFiles(folder, recorded))),
      ...(await findOrphans(client, folder, recorded)),
      ...(await numberProblems(database)),
    ];
  });
