import { backUp } from '../features/backup/back-up.js';
import { backupArguments, withStorage } from './storage.js';

export async function run(args, env) {
  const { place, 'skip-damaged': skipDamaged } = backupArguments(args, {
    'skip-damaged': { type: 'boolean' },
  });
  const { files, copied, skipped } = await withStorage(env, (storage) =>
    backUp(storage, place, { skipDamaged }),
  );
  for (const problem of skipped) console.log(`Left out. ${problem}`);
  console.log(`The backup in ${place} is complete. Files: ${files}, of which new: ${copied}.`);
}
