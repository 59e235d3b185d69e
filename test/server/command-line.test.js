import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { expect, test } from 'vitest';
import { Person } from '../../dev/person.js';
import { readSettings } from '../../server/settings.js';
import { certificateFor } from '../support/certificates.js';
import { bareStorage, runSql } from '../support/database.js';
import { anotherServer, halfUpload, liveSocket, officeOfToday } from '../support/network.js';
import { somePdf } from '../support/office.js';
import { fails, filesIn, refused, soon, times } from '../support/outcomes.js';
import { runCommand } from '../support/process.js';
import { PASSWORD } from '../support/staff.js';

const createAdmin = (storage, username, email = 'yusuf@polda.example') =>
  runCommand(storage, [
    'create-admin',
    '--username',
    username,
    '--name',
    'Yusuf Hakim',
    '--email',
    email,
  ]);
const lastLine = ({ stdout }) => stdout.trimEnd().split('\n').at(-1);

test('create-admin starts an empty organization, and lets a locked-out admin back in', async () => {
  const storage = await bareStorage();
  const code = lastLine(await createAdmin(storage, 'yusuf'));
  const visitor = new Person((await anotherServer(storage)).send);
  const admin = await visitor.activate('yusuf', code, PASSWORD);
  expect(await admin.all('/admin/users')).toMatchObject([{ username: 'yusuf', role: 'admin' }]);
  expect(await admin.all('/admin/units')).toEqual([]);

  await admin.post('/admin/users', {
    username: 'sari',
    full_name: 'Sari',
    email: 'sari@polda.example',
    role: 'clerk',
  });
  const [again] = await Promise.all([
    createAdmin(storage, 'YUSUF'),
    fails(createAdmin(storage, 'sari'), 'username is already in use'),
    fails(createAdmin(storage, 'made', 'made'), 'not an e-mail address'),
  ]);
  await refused(admin.get('/me'), 'no_session');
  expect((await visitor.activate('yusuf', lastLine(again), PASSWORD)).id).toBe(admin.id);
});

test('with a certificate the server speaks TLS 1.2 and 1.3 only, and sends HSTS', async () => {
  const storage = await bareStorage();
  const pems = await certificateFor('127.0.0.1');
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) =>
    path.join(storage.folder, name),
  );
  await Promise.all([writeFile(TLS_CERT_FILE, pems.cert), writeFile(TLS_KEY_FILE, pems.key)]);
  const { address } = await anotherServer(storage, {
    TLS_CERT_FILE,
    TLS_KEY_FILE,
    TRUST_PROXY: '',
    NODE_OPTIONS: '--tls-min-v1.0',
  });

  async function askOver(version) {
    const only = { minVersion: version, maxVersion: version, ciphers: 'DEFAULT@SECLEVEL=0' };
    const [answer] = await once(
      https.get(`${address}/health`, { ca: pems.cert, agent: false, ...only }),
      'response',
    );
    return [answer.resume().statusCode, answer.headers['strict-transport-security']];
  }
  for (const version of ['TLSv1.2', 'TLSv1.3'])
    expect(await askOver(version)).toEqual([200, 'max-age=31536000']);
  for (const version of ['TLSv1', 'TLSv1.1'])
    await expect(askOver(version)).rejects.toThrow('alert protocol version');
  await expect(fetch(`${address.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
});

test('a wrong setting or command is explained, and nothing is served', async () => {
  const storage = await bareStorage();
  const serve = (settings) => runCommand(storage, [], { TRUST_PROXY: '127.0.0.1', ...settings });
  const notes = path.join(storage.folder, 'notes.txt');
  await writeFile(notes, 'not a certificate');
  await Promise.all([
    fails(serve({ TRUST_PROXY: '' }), 'HTTPS only'),
    fails(serve({ TLS_CERT_FILE: notes }), 'TLS_KEY_FILE'),
    fails(serve({ TLS_CERT_FILE: notes, TLS_KEY_FILE: notes }), 'TLS_CERT_FILE'),
    fails(serve({ DATABASE_URL: '' }), 'DATABASE_URL'),
    fails(
      serve({ DATABASE_URL: `postgresql:///warkat?host=${storage.folder}` }),
      'cannot be reached at DATABASE_URL',
    ),
    fails(serve({ FILES_DIR: notes }), 'FILES_DIR'),
    fails(runCommand(storage, ['help']), 'create-admin --username'),
  ]);
});

test.each([
  ['DATABASE_URL', 'postgresql://warkat:kata#sandi@127.0.0.1/warkat'],
  ['SMTP_URL', 'smtp://surat:2024#polda@127.0.0.1'],
  ['SMTP_URL', 'smtp://surat:2024/polda@127.0.0.1'],
  ['SMTP_URL', '127.0.0.1:25'],
  ['TIME_ZONE', 'WIB'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  const sound = { DATABASE_URL: 'postgresql://warkat@/warkat?host=/run', FILES_DIR: 'files' };
  expect(() => readSettings({ ...sound, [name]: value })).toThrow(new RegExp(`^${name} must.*$`));
});

test('behind a proxy the server answers only what came through it over HTTPS', async () => {
  const { opsClerk, storage } = await officeOfToday();
  const [ours, elsewhere] = await Promise.all(
    ['10.0.0.1, 127.0.0.0/8', '10.0.0.1'].map((TRUST_PROXY) =>
      anotherServer(storage, { TRUST_PROXY }),
    ),
  );
  const ask = (server, scheme) =>
    opsClerk.via(server.send).call('GET', '/me', undefined, { 'x-forwarded-proto': scheme });

  expect((await ask(ours, 'https')).id).toBe(opsClerk.id);
  await refused(ask(ours, 'http'), 'https_required');
  await refused(ask(elsewhere, 'https'), 'https_required');
  await expect(liveSocket(elsewhere.address, opsClerk)).rejects.toThrow('websocket error');
  expect(await new Person(elsewhere.send).get('/health')).toEqual({ status: 'ok' });
});

test('on SIGTERM the server closes its sockets, finishes the call under way and exits cleanly', async () => {
  const { opsClerk, storage } = await officeOfToday();
  const server = await anotherServer(storage);
  const draft = await opsClerk.via(server.send).draftLetter();
  const socket = await liveSocket(server.address, opsClerk);
  const upload = halfUpload(server.address, opsClerk, draft, somePdf('lambat', 500_000));
  await soon(() => filesIn(storage.folder)).toHaveLength(1);

  const closing = new Promise((resolve) => socket.on('disconnect', resolve));
  const ended = server.stop();
  // For this reason, unlike "io server disconnect", a client connects again by itself.
  expect(await closing).toBe('transport close');
  expect(await upload.finish()).toMatchObject({ status: 200, body: { state: 'stored' } });
  expect(await ended).toMatchObject({ exitCode: 0, stderr: '' });
});

test('servers that start at once migrate once, and an older one refuses a newer database', async () => {
  const storage = await bareStorage();
  const servers = await Promise.all(times(3, () => anotherServer(storage)));
  for (const { send } of servers)
    expect(await new Person(send).get('/health')).toEqual({ status: 'ok' });
  expect(await runSql(storage, 'select from organization')).toHaveLength(1);

  await runSql(storage, 'insert into schemaversion (version) values (999)');
  await fails(runCommand(storage, [], { TRUST_PROXY: '127.0.0.1' }), 'A newer Warkat');
});
