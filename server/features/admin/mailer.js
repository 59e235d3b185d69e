import nodemailer from 'nodemailer';
import { invitationMail, SECOND } from '@warkat/rules';

// Short enough that the admin hears of a dead mail server before the app gives up on the call.
const PATIENCE = 15 * SECOND;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** Sends invitations through the organization's own mail server. None leaves this machine unencrypted. */
export function openMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }, patience = PATIENCE) {
  const url = new URL(SMTP_URL);
  if (!THIS_MACHINE.includes(url.hostname)) url.searchParams.set('requireTLS', true);
  const transport = nodemailer.createTransport(url.href);
  return {
    invite: (user, code) =>
      transport.sendMail({
        from: MAIL_FROM ?? `Warkat <warkat@${user.email.split('@').at(-1)}>`,
        ...invitationMail(user, code, PUBLIC_URL),
        signal: AbortSignal.timeout(patience),
      }),
  };
}

function faultOf({ code, command, syscall, responseCode }) {
  if (code === 'EAUTH') return 'login';
  // A socket that fails with no system call to blame has failed in its TLS handshake.
  if (code === 'ETLS' || (code === 'ESOCKET' && !syscall)) return 'encryption';
  if (command === 'RCPT TO') return 'address';
  return responseCode ? 'refused' : 'no_answer';
}

/** Mails a code that has been committed or, with no mail server, shows it. Gives the admin's answer. */
export async function deliverInvitation({ mailer, log }, { user, code }) {
  if (!mailer) return { ...user, invitation: 'shown', activation_code: code };
  try {
    await mailer.invite(user, code);
    return { ...user, invitation: 'mailed' };
  } catch (err) {
    const mail_fault = faultOf(err);
    log.error({ err, mail_fault, cause: err.originalCode ?? err.responseCode }, 'mail_failed');
    return { ...user, invitation: 'mail_failed', mail_fault };
  }
}
