// Fills an empty server, real or in memory, through the calls that the app itself makes.
import { addDays, dayAt, MINUTE } from '@warkat/rules';
import { ADMIN, CATEGORIES, PASSWORD, UNITS, USERS } from './people.js';
import { drawScan } from './scans.js';
import { STORIES } from './stories.js';

const textAbout = (subject) =>
  `Sehubungan dengan ${subject[0].toLowerCase()}${subject.slice(1)}, bersama ini kami sampaikan rinciannya sebagaimana terlampir.\n\nMohon tanggapan paling lambat lima hari kerja setelah surat ini diterima. Demikian untuk menjadi maklum.`;

async function setUp(visitor, adminCode) {
  const admin = await visitor.activate(ADMIN.username, adminCode, PASSWORD);
  const [units, people, categories] = [{}, {}, {}];
  for (const [code, name, parent] of UNITS)
    units[code] = await admin.post('/admin/units', { code, name, parent_id: units[parent]?.id });
  for (const [code, name, retention_years] of CATEGORIES)
    categories[code] = await admin.post('/admin/categories', { code, name, retention_years });
  for (const [username, full_name, rank, post] of USERS) {
    const [unit, role] = username.split('.');
    const fields = {
      username,
      full_name,
      rank,
      post,
      role,
      email: `${username}@polda.example`,
      unit_id: units[unit.toUpperCase()].id,
    };
    people[username] = await visitor.activate(
      username,
      (await admin.post('/admin/users', fields)).activation_code,
      PASSWORD,
    );
  }
  // The in-memory stand-in has no printed forms, and so no letterhead.
  await admin.attempt('PATCH', '/admin/organization', {
    letterhead: ['Kepolisian Daerah Contoh'],
    city: 'Tanjung Harapan',
  });
  await admin.post('/auth/sign-out');
  return { units, people, categories };
}

async function register({ people }, { by, from, subject, classification, priority }, today) {
  const number = `${100 + subject.length * 7}/${from.replace(/[^A-Z]/g, '')}/${today.slice(0, 4)}`;
  const dates = { letter_date: addDays(today, -2), received_date: today };
  const letter = await people[by].registerLetter({
    sender_external: from,
    number,
    subject,
    classification,
    priority,
    ...dates,
  });
  await people[by].attach(
    letter,
    await drawScan({ sender: from, number, subject, text: textAbout(subject) }),
  );
  return letter;
}

async function write(
  { people, units },
  { by, to, cc = [], until, subject, classification, priority },
) {
  const [author, head] = [people[by], people[by.replace(/\w+$/, 'head')]];
  const addressing = Array.isArray(to)
    ? { to: to.map((code) => units[code]) }
    : { direction: 'outgoing_external', external_addressee: to };
  const body = textAbout(subject);
  let letter = await author.draftLetter({
    ...addressing,
    copies: cc.map((code) => units[code]),
    subject,
    classification,
    priority,
    body,
  });
  await author.attach(
    letter,
    await drawScan({ sender: author.unit.name, number: 'Lampiran I', subject, text: body }),
  );
  if (until === 'draft') return letter;
  if (author !== head) letter = await author.submit(letter);
  if (until === 'returned')
    return head.returnLetter(letter, 'Lengkapi rinciannya, lalu ajukan lagi.');
  return until ? letter : head.approve(letter);
}

async function handle({ people, categories }, { by, to, then, filed }, letter, today) {
  const unit = to?.[0].toLowerCase() ?? by.split('.')[0];
  const [clerk, head, staff] = ['clerk', 'head', 'staff'].map((role) => people[`${unit}.${role}`]);
  await head.read(letter);
  if (then !== 'read') {
    const { dispositions } = await head.dispose(letter, {
      people: [staff],
      instruction: 'Tindak lanjuti. Laporkan hasilnya',
      due_date: addDays(today, 3),
    });
    if (then === 'done')
      await staff.finish(letter, dispositions[0], 'Sudah dilaksanakan sesuai arahan.');
  }
  if (filed) await clerk.archive(letter, categories[filed]);
}

/** A clock that fillSample can turn back, so that the letters spread over the last two weeks. */
export function turnableClock() {
  const clock = () => new Date(Date.now() - clock.behind);
  clock.behind = 0;
  return clock;
}

/** `appointAdmin(fields)` gives the first admin's activation code. */
export async function fillSample({ visitor, clock, appointAdmin }) {
  const turnBack = (storiesLeft) => (clock.behind = storiesLeft ** 2 * 25 * MINUTE);
  turnBack(STORIES.length);
  const organization = await setUp(visitor, await appointAdmin(ADMIN));
  const everyone = Object.values(organization.people);

  for (const [place, story] of STORIES.entries()) {
    turnBack(STORIES.length - 1 - place);
    await Promise.all(everyone.map((person) => person.refresh()));
    const today = dayAt(clock(), everyone[0].session.user.utc_offset);
    const letter = await (story.from ? register : write)(organization, story, today);
    if (story.then) await handle(organization, story, letter, today);
  }
  await Promise.all(everyone.map((person) => person.post('/auth/sign-out')));
}
