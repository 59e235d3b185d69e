import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { openMailer } from '../../server/features/admin/mailer.js';
import { certificateFor } from '../support/certificates.js';
import { anotherServer, officeOfToday } from '../support/network.js';
import { emptyServer } from '../support/office.js';
import { refused } from '../support/outcomes.js';
import { firstAdmin, PASSWORD } from '../support/staff.js';

const KETUT = {
  username: 'ketut',
  full_name: 'Ketut Ariawan',
  email: 'ketut@polda.example',
  role: 'staff',
};
const LOGIN = 'warkat:p%40ss%2Fword';
// Reaches the mail server on this machine, under a name that the mailer takes for another's.
const ELSEWHERE = '0.0.0.0';
const [ours, anothers] = await Promise.all([ELSEWHERE, '192.0.2.1'].map(certificateFor));

const startTls = (certificate) => ({ ...certificate, disabledCommands: [] });
const refuse = (asked, _session, done) => done(new Error(`No ${asked.address}`));
const codeIn = (mail) => /\w{4}-\w{4}-\w{4}/.exec(mail.body)[0];

async function startMailServer(mails, { port = 0, ...behaviour } = {}) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss/word' ? null : new Error('Wrong password'), { user: username }),
    async onData(stream, { envelope, secure }, done) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ from: envelope.mailFrom.address, to, secure, head, body: body.join('\n') });
      done();
    },
    ...behaviour,
  });
  // A client that refuses the certificate hangs up in the handshake.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(stop);
  return { port: smtp.server.address().port, stop };
}

async function officeWithMail(behaviour, { host = '127.0.0.1', patience } = {}) {
  const mails = [];
  const smtp = await startMailServer(mails, behaviour);
  const mailer = openMailer(
    {
      SMTP_URL: `smtp://${LOGIN}@${host}:${smtp.port}`,
      MAIL_FROM: 'Warkat <surat@polda.example>',
      PUBLIC_URL: 'https://polda.example/surat',
    },
    patience,
  );
  const server = await emptyServer({ mailer });
  return { ...server, admin: await firstAdmin(server), smtp, mails };
}

test("the code goes by mail, in its reader's language, and the admin does not see it", async () => {
  const { admin, visitor, mails } = await officeWithMail();
  const invited = await admin.post('/admin/users', KETUT);
  await admin.post('/admin/users', { ...KETUT, username: 'john', language: 'en' });

  expect(invited.invitation).toBe('mailed');
  expect(JSON.stringify(invited)).not.toContain(codeIn(mails[0]));
  expect(mails).toMatchObject([
    {
      from: 'surat@polda.example',
      to: [KETUT.email],
      head: expect.stringContaining('Undangan ke Warkat'),
    },
    { body: expect.stringContaining('Server address: https://polda.example/surat') },
  ]);
  expect((await visitor.activate('ketut', codeIn(mails[0]), PASSWORD)).id).toBe(invited.id);
});

test('with the mail server down the user is kept, the admin is told, and can invite again', async () => {
  const { admin, visitor, smtp, mails, log } = await officeWithMail();
  await smtp.stop();
  const invited = await admin.post('/admin/users', KETUT);
  expect(invited.invitation).toBe('mail_failed');
  expect(invited).not.toHaveProperty('activation_code');
  expect(log.join()).toContain('mail_failed');

  await startMailServer(mails, { port: smtp.port });
  expect((await admin.post(`/admin/users/${invited.id}/invite`)).invitation).toBe('mailed');
  await visitor.activate('ketut', codeIn(mails[0]), PASSWORD);
});

test.each([
  ['refuses the password', { onAuth: refuse }, 'login'],
  ['refuses the sender', { onMailFrom: refuse }, 'refused'],
  ['refuses the address', { onRcptTo: refuse }, 'address'],
  ['never greets', { onConnect: () => {} }, 'no_answer', { patience: 100 }],
  ['offers no STARTTLS', {}, 'encryption', { host: ELSEWHERE }],
  ['has an unknown authority', startTls(ours), 'encryption', { host: ELSEWHERE }],
])('the admin is told why when the mail server %s', async (_name, behaviour, fault, options) => {
  const { admin, log, mails } = await officeWithMail(behaviour, options);
  expect(await admin.post('/admin/users', KETUT)).toMatchObject({
    invitation: 'mail_failed',
    mail_fault: fault,
  });
  expect(mails).toEqual([]);
  expect(log.join()).toContain(fault);
  expect(log.join()).not.toContain('polda.example');
});

test.each(['smtps', 'smtp'])(
  '%s:// trusts a private authority, for the name on its certificate only',
  async (scheme) => {
    const { admin, storage } = await officeOfToday();
    const mails = [];
    const secure = scheme === 'smtps';
    const smtp = await startMailServer(mails, { ...startTls(anothers), secure });
    const NODE_EXTRA_CA_CERTS = path.join(storage.folder, 'authorities.pem');
    await writeFile(NODE_EXTRA_CA_CERTS, `${ours.cert}\n${anothers.cert}`);
    const { send } = await anotherServer(storage, {
      SMTP_URL: `${scheme}://${LOGIN}@${ELSEWHERE}:${smtp.port}`,
      NODE_EXTRA_CA_CERTS,
    });

    const invited = await admin.via(send).post('/admin/users', KETUT);
    expect(invited.mail_fault).toBe('encryption');
    await smtp.stop();
    await startMailServer(mails, { ...startTls(ours), secure, port: smtp.port });
    await admin.via(send).post(`/admin/users/${invited.id}/invite`);
    expect(mails).toMatchObject([{ to: [KETUT.email], secure: true }]);
  },
);

test('a code that went to a wrong address ends when the address is corrected', async () => {
  const { admin, visitor, mails } = await officeWithMail();
  const invited = await admin.post('/admin/users', KETUT);
  await admin.patch(`/admin/users/${invited.id}`, { email: 'ariawan@polda.example' });
  await refused(visitor.activate('ketut', codeIn(mails[0]), PASSWORD), 'wrong_activation');
});
