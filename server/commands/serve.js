import { once } from 'node:events';
import { access, constants, readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { buildApp } from '../app.js';
import { migrate } from '../database/migrate.js';
import { openMailer } from '../features/admin/mailer.js';
import { openFileStore } from '../features/attachments/file-store.js';
import { openTextReader } from '../features/file-text/reader.js';
import { readSettings } from '../settings.js';
import { OperatorError } from './operator-error.js';
import { reachDatabase } from './storage.js';

async function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }) {
  if (TLS_CERT_FILE && TLS_KEY_FILE) {
    try {
      const tls = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
      createSecureContext(tls);
      return tls;
    } catch (error) {
      throw new OperatorError(
        `TLS_CERT_FILE and TLS_KEY_FILE must name a certificate and its key, in PEM form: ${error.message}`,
      );
    }
  }
  if (TRUST_PROXY && !TLS_CERT_FILE && !TLS_KEY_FILE) return undefined;
  throw new OperatorError(
    'Warkat serves over HTTPS only. Set both TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of a proxy that ends TLS.',
  );
}

/** The operator hears of a closed folder now, and not from the first clerk who uploads. */
async function openWritableStore(folder) {
  try {
    const files = await openFileStore(folder);
    await access(folder, constants.W_OK);
    return files;
  } catch (error) {
    throw new OperatorError(
      `FILES_DIR must name a folder that Warkat may write to: ${error.message}`,
    );
  }
}

export async function run(_args, env) {
  const settings = readSettings(env);
  const tls = await readCertificate(settings);
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const database = await reachDatabase(settings);
  await migrate(database);
  const app = await buildApp({
    database,
    files: await openWritableStore(settings.FILES_DIR),
    mailer: settings.SMTP_URL && openMailer(settings),
    textReader: openTextReader(),
    timeZone: settings.TIME_ZONE,
    trustProxy: settings.TRUST_PROXY,
    callsPerMinute: settings.CALLS_PER_MINUTE,
    tls,
  });
  console.log(
    `Warkat is serving at ${await app.listen({ host: settings.HOST, port: settings.PORT })}`,
  );
  await stopAsked;
  await app.close();
  await database.close();
}
