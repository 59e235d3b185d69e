import { parseArgs } from 'node:util';
import { openDatabase } from '../database/database.js';
import { readSettings } from '../settings.js';
import { OperatorError } from './operator-error.js';

/** Runs `work({ database, folder })` on the database and the attachments that the settings name. */
export async function withStorage(env, work) {
  const { DATABASE_URL, FILES_DIR } = readSettings(env);
  const database = openDatabase(DATABASE_URL);
  try {
    return await work({ database, folder: FILES_DIR });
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
