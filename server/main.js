import { OperatorError } from './commands/operator-error.js';
import { isDatabaseAway } from './http/errors.js';

// Each is loaded only when asked for, and exports run(args, env).
const COMMANDS = {
  serve: { usage: '', load: () => import('./commands/serve.js') },
  'create-admin': {
    usage: '--username U --name N --email E',
    load: () => import('./commands/create-admin.js'),
  },
  backup: { usage: 'DIR [--skip-damaged]', load: () => import('./commands/backup.js') },
  restore: { usage: 'DIR', load: () => import('./commands/restore.js') },
  check: { usage: '[DIR]', load: () => import('./commands/check.js') },
};

const [name = 'serve', ...args] = process.argv.slice(2);

try {
  if (!Object.hasOwn(COMMANDS, name)) {
    const lines = Object.entries(COMMANDS).map(([command, { usage }]) => `  ${command} ${usage}`);
    throw new OperatorError(['The commands are:', ...lines].join('\n'));
  }
  const { run } = await COMMANDS[name].load();
  await run(args, process.env);
} catch (error) {
  // An error with a code comes from PostgreSQL, the system or the arguments, and explains itself.
  const isPlain = error instanceof OperatorError || error.code || isDatabaseAway(error);
  console.error(isPlain ? error.message || error.code : error.stack);
  process.exit(1);
}
