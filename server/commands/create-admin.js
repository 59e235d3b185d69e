import { parseArgs } from 'node:util';
import { LIMITS } from '@warkat/rules';
import { migrate } from '../database/migrate.js';
import { appointAdmin } from '../features/admin/users.js';
import { readSettings } from '../settings.js';
import { OperatorError } from './operator-error.js';
import { reachDatabase } from './storage.js';

const text = { type: 'string' };

export async function run(args, env) {
  const { username, name, email } = parseArgs({
    args,
    options: { username: text, name: text, email: text },
  }).values;
  if (!username || !name || !email)
    throw new OperatorError('create-admin needs --username, --name and --email.');
  const database = await reachDatabase(readSettings(env, ['FILES_DIR']));
  try {
    await migrate(database);
    const code = await appointAdmin(database, { username, full_name: name, email }, new Date());
    console.log(
      `Enter this activation code in the app as ${username} within ${LIMITS.activationDays} days:`,
    );
    console.log(code);
  } finally {
    await database.close();
  }
}
