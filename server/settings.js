import pg from 'pg';
import { number, object, string, ValidationError } from 'yup';
import { OperatorError } from './commands/operator-error.js';
import { proxiesIn } from './http/transport.js';

/** A test that a setting passes when it is absent, or `use` takes it. */
const suits = (use) => (value) => {
  try {
    return value === undefined || Boolean(use(value));
  } catch {
    return false;
  }
};
const isTimeZone = suits((timeZone) => new Intl.DateTimeFormat('en', { timeZone }));
const isDatabase = suits((connectionString) => new pg.Client({ connectionString }));
// A bare / ? or # in a password ends the host early, and the username would be taken for the host.
const isMailServer = suits((url) => /^smtps?:\/\/[^/?#]+\/?(\?[^@#]*)?$/.test(new URL(url).href));

const count = () => number().typeError('${path} must be a number.').integer().min(0);

const schema = object({
  DATABASE_URL: string()
    .required("Set DATABASE_URL to PostgreSQL's address.")
    .test(
      'database',
      'DATABASE_URL must be a postgresql:// address, with the marks in its password percent-encoded, and any file that it names must be readable.',
      isDatabase,
    ),
  FILES_DIR: string().required('Set FILES_DIR to the folder for attachments.'),
  HOST: string().default('0.0.0.0'),
  PORT: count().max(65535).default(8443),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
  TRUST_PROXY: string().test(
    'proxy',
    'TRUST_PROXY must list IP addresses or ranges, such as 127.0.0.1, 10.0.0.0/24.',
    suits(proxiesIn),
  ),
  TIME_ZONE: string()
    .default('Asia/Jakarta')
    .test('zone', 'TIME_ZONE must be a name such as Asia/Makassar.', isTimeZone),
  SMTP_URL: string().test(
    'smtp',
    'SMTP_URL must be an smtp:// or smtps:// address, with the marks in its password percent-encoded.',
    isMailServer,
  ),
  MAIL_FROM: string(),
  PUBLIC_URL: string(),
  CALLS_PER_MINUTE: count().min(1),
});

/** The settings in `env`, less those named in `unused`. An empty one counts as not set. */
export function readSettings(env, unused = []) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  try {
    return schema.omit(unused).validateSync(given, { stripUnknown: true, abortEarly: false });
  } catch (error) {
    throw ValidationError.isError(error) ? new OperatorError(error.errors.join('\n')) : error;
  }
}
