import { OperatorError } from '../../commands/operator-error.js';
import { migrate, migrationsOn } from '../../database/migrate.js';
import { copyFiles, verifyFiles } from './files.js';
import {
  filesOf,
  inspectBackup,
  madeByNewer,
  readManifest,
  readPart,
  tablePart,
} from './folder.js';
import { holdsData, loadTables } from './tables.js';

function refuseIfAny(problems) {
  if (problems.length)
    throw new OperatorError(
      [...problems, 'The backup is damaged, and was not restored.'].join('\n'),
    );
}

/** Files that are already there and sound, as after an earlier try, are not copied again. */
async function restoreFiles(place, folder) {
  const { checksums, problems } = await inspectBackup(place);
  refuseIfAny(problems);
  const wanting = await verifyFiles(folder, checksums);
  refuseIfAny([...(await copyFiles(filesOf(place), folder, [...wanting.keys()])).values()]);
}

/**
 * Builds the schema that the backup was made under, fills it and migrates on, all in one
 * transaction: a failure leaves the database as it was. Gives the backup's manifest.
 */
export async function restore({ database, folder }, place) {
  const manifest = await readManifest(place);
  await migrate(database, async (client, version) => {
    const migrations = migrationsOn(client);
    if (manifest.schema_version > (await migrations.getMaxVersion())) throw madeByNewer();
    if (await holdsData(client))
      throw new OperatorError(
        'This database holds data, which restore never overwrites. Name an empty one.',
      );
    if (version > manifest.schema_version)
      throw new OperatorError(
        "This database's tables are newer than the backup. Name a newly created one.",
      );

    await restoreFiles(place, folder);
    await migrations.migrate(String(manifest.schema_version));
    await loadTables(client, manifest, (table, rows) =>
      readPart(place, manifest, tablePart(table), rows),
    );
  });
  return manifest;
}
