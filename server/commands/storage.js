import { parseArgs } from 'node:util';
import { openDatabase } from '../database/database.js';
import { readSettings } from '../settings.js';
import { OperatorError } from './operator-error.js';

/** Connects once first, since pg's own words for a wrong address or certificate name no setting. */
export async function reachDatabase({ DATABASE_URL }) {
  const database = openDatabase(DATABASE_URL);
  await database
    .withClient(() => {})
    .catch(({ message, code }) => {
      throw new OperatorError(`PostgreSQL cannot be reached at DATABASE_URL: ${message || code}`);
    });
  return database;
}

/** Runs `work({ database, folder })` on the database and the attachments that the settings name. */
export async function withStorage(env, work) {
  const settings = readSettings(env);
  const database = await reachDatabase(settings);
  try {
    return await work({ database, folder: settings.FILES_DIR });
  } finally {
    await database.close();
  }
}

/** The arguments of a command that takes a backup's folder: `{ place, ...options }`. */
export function backupArguments(args, options) {
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1) throw new OperatorError('Name one folder for the backup.');
  return { place: positionals[0], ...values };
}
