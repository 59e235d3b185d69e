import nodemailer from 'nodemailer';
import { invitationMail, SECOND } from '@warkat/rules';

// Short enough that the admin hears of a dead mail server before the app gives up on the call.
const PATIENCE = 5 * SECOND;

/** Sends invitations through the organization's own mail server. */
export function openMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  const url = new URL(SMTP_URL);
  for (const wait of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(wait)) url.searchParams.set(wait, PATIENCE);
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    invite: (user, code) =>
      transport.sendMail({
        from: MAIL_FROM ?? `Warkat <warkat@${user.email.split('@').at(-1)}>`,
        ...invitationMail(user, code, PUBLIC_URL),
      }),
  };
}

/** Mails a code that has been committed or, with no mail server, shows it. Gives the admin's answer. */
export async function deliverInvitation({ mailer, log }, { user, code }) {
  if (!mailer) return { ...user, invitation: 'shown', activation_code: code };
  try {
    await mailer.invite(user, code);
    return { ...user, invitation: 'mailed' };
  } catch (err) {
    log.error({ err }, 'mail_failed');
    return { ...user, invitation: 'mail_failed' };
  }
}
