import { checkStorage } from '../features/backup/check.js';
import { inspectBackup } from '../features/backup/folder.js';
import { OperatorError } from './operator-error.js';
import { backupArguments, withStorage } from './storage.js';

export async function run(args, env) {
  const problems = args.length
    ? (await inspectBackup(backupArguments(args).place)).problems
    : await withStorage(env, checkStorage);
  for (const problem of problems) console.log(problem);
  if (problems.length) throw new OperatorError(`Problems found: ${problems.length}.`);
  console.log('No problems found.');
}
