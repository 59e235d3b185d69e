import { LIMITS } from './limits.js';

const TEXTS = {
  id: {
    subject: 'Undangan ke Warkat',
    greeting: 'Yth.',
    steps: 'Buka aplikasi Warkat, ketuk "Punya kode aktivasi?", lalu isi:',
    server: 'Alamat server',
    username: 'Nama pengguna',
    code: 'Kode aktivasi',
    validity: `Kode ini berlaku ${LIMITS.activationDays} hari dan hanya dapat dipakai sekali.`,
  },
  en: {
    subject: 'Your invitation to Warkat',
    greeting: 'Dear',
    steps: 'Open the Warkat app, tap "Have an activation code?" and enter:',
    server: 'Server address',
    username: 'Username',
    code: 'Activation code',
    validity: `The code lasts ${LIMITS.activationDays} days and works once.`,
  },
};

/** The invitation in its reader's language, whether the server mails it or an admin does. */
export function invitationMail(user, code, serverAddress) {
  const words = TEXTS[user.language];
  const entries = Object.entries({ server: serverAddress, username: user.username, code })
    .filter(([, value]) => value)
    .map(([name, value]) => `${words[name]}: ${value}`);
  const text = [
    `${words.greeting} ${user.full_name},`,
    words.steps,
    entries.join('\n'),
    words.validity,
  ];
  return { to: user.email, subject: words.subject, text: text.join('\n\n') };
}
