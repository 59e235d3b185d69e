import { lastNumbers } from '../features/backup/numbers.js';
import { restore } from '../features/backup/restore.js';
import { backupArguments, withStorage } from './storage.js';

export async function run(args, env) {
  const { place } = backupArguments(args);
  await withStorage(env, async (storage) => {
    const { made_at } = await restore(storage, place);
    console.log(`Restored the backup of ${made_at}.`);
    const counters = await lastNumbers(storage.database);
    if (counters.length)
      console.log(
        'Numbers given since then would be given again. Have an admin raise any that were passed:',
      );
    for (const { unit, year, letter, agenda } of counters)
      console.log(`  ${unit} ${year}: last letter number ${letter}, last agenda number ${agenda}`);
  });
}
