import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { openMailer } from '../../server/features/admin/mailer.js';
import { emptyServer } from '../support/office.js';
import { refused } from '../support/outcomes.js';
import { firstAdmin, PASSWORD } from '../support/staff.js';

const KETUT = {
  username: 'ketut',
  full_name: 'Ketut Ariawan',
  email: 'ketut@polda.example',
  role: 'staff',
};
const codeIn = (mail) => /\w{4}-\w{4}-\w{4}/.exec(mail.body)[0];

async function startMailServer(mails, { port = 0, ...behaviour } = {}) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss/word' ? null : new Error('Wrong password'), { user: username }),
    async onData(stream, { envelope }, done) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ from: envelope.mailFrom.address, to, head, body: body.join('\n') });
      done();
    },
    ...behaviour,
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(stop);
  return { port: smtp.server.address().port, stop };
}

async function officeWithMail(behaviour, query = '') {
  const mails = [];
  const smtp = await startMailServer(mails, behaviour);
  const mailer = openMailer({
    SMTP_URL: `smtp://warkat:p%40ss%2Fword@127.0.0.1:${smtp.port}${query}`,
    MAIL_FROM: 'Warkat <surat@polda.example>',
    PUBLIC_URL: 'https://polda.example/surat',
  });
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
  [
    'refuses the address',
    { onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address}`)) },
  ],
  ['never greets', { onConnect: () => {} }, '?greetingTimeout=100'],
])('the admin is told when the mail server %s', async (_name, behaviour, query) => {
  const { admin, log } = await officeWithMail(behaviour, query);
  expect((await admin.post('/admin/users', KETUT)).invitation).toBe('mail_failed');
  expect(log.join()).not.toContain(KETUT.email);
});

test('a code that went to a wrong address ends when the address is corrected', async () => {
  const { admin, visitor, mails } = await officeWithMail();
  const invited = await admin.post('/admin/users', KETUT);
  await admin.patch(`/admin/users/${invited.id}`, { email: 'ariawan@polda.example' });
  await refused(visitor.activate('ketut', codeIn(mails[0]), PASSWORD), 'wrong_activation');
});
