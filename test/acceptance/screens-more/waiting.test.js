// Each screen and sheet while the server is slow, failing or out of reach.
import { ccittPdf } from '../../support/scanner-pdfs.js';
import { csv } from '../../support/spreadsheets.js';
import { test } from '../support/test.js';
import { counted, NARROWEST, SERVER_FAULT, texts, walker } from '../support/walker.js';

const { actions, common, errors, tabs } = texts;

test.use(NARROWEST);

/** Stops three times where `go` leads, which needs `url`: loading, failed and offline. */
async function throughSetbacks(phone, name, url, go, leave = phone.back) {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await phone.context.route(url, async (route) => {
    await failing;
    await route.fulfill(SERVER_FAULT);
  });
  await go();
  await phone.stop(`${name}-loading`);
  fail();
  await phone.stop(`${name}-error`, errors.server_fault);
  await phone.context.unroute(url);
  await phone.goOffline();
  if (await phone.button(common.retry).count()) await phone.tap(common.retry);
  await phone.stop(`${name}-unreachable`);
  await phone.goOnline();
  await phone.seesNo(texts.offline.banner);
  await leave?.();
}

test('lists of letters', async ({ office, phoneOf }) => {
  const phone = await walker({ office, phoneOf }, office.logHead);
  for (const [box, tab] of [
    ['archive', tabs.Archive],
    ['outbox', tabs.Outbox],
    ['inbox', tabs.Inbox],
  ]) {
    await phone.tab(tab);
    const search = (words) => () => phone.type(texts[box].search, words);
    await throughSetbacks(phone, `${box}-search`, /q=rapat/, search('rapat'), search(''));
  }
  await throughSetbacks(phone, 'today', /filter=today/, () => phone.open(texts.today.today));
  await throughSetbacks(phone, 'given', /\/dispositions/, () => phone.open(texts.given.title));
  await phone.tap(texts.agenda.title);
  await throughSetbacks(phone, 'agenda', /agenda\.pdf/, () => phone.tap(texts.agenda.pdf));

  await phone.tab(tabs.Profile);
  await throughSetbacks(phone, 'acting', /acting-heads/, () => phone.open(texts.acting.title));
  await throughSetbacks(phone, 'unit-log', /unit\/log/, () => phone.open(texts.log.unitTitle));
  await throughSetbacks(phone, 'devices', /me\/sessions/, () => phone.open(texts.devices.title));
});

test('a letter and its sheets', async ({ office, phoneOf }) => {
  const letter = await office.logHead.registerLetter({ classification: 'confidential' });
  await office.logHead.attach(letter, { bytes: await ccittPdf() });
  const phone = await walker({ office, phoneOf }, office.logHead, {
    prepare: ({ context }) => context.route(/api\/units/, (route) => route.fulfill(SERVER_FAULT)),
  });
  const inSheet = (name, url, go) => throughSetbacks(phone, name, url, go, phone.close);

  await throughSetbacks(phone, 'letter', `**/${letter.id}`, () => phone.open(letter.subject), null);
  await throughSetbacks(phone, 'viewer', /api\/attachments/, () => phone.open(/^scan\.pdf/));
  await inSheet('dispose', /colleagues/, () => phone.tap(actions.dispose));
  await inSheet('archiving', /categories/, () => phone.tap(actions.archive));
  await inSheet('openings', /openings/, () => phone.menu(common.more, actions.openings));
  await phone.tap(actions.reply);
  await inSheet('units-choice', /api\/units/, () => phone.open(texts.units.choose));
});

test("an admin's lists", async ({ office, phoneOf }) => {
  const phone = await walker({ office, phoneOf }, office.admin);
  for (const part of ['units', 'users', 'categories', 'organization', 'log'])
    await throughSetbacks(phone, part, new RegExp(`admin/${part}`), () =>
      phone.open(texts[part].title),
    );
  await phone.open(texts.units.title);
  await phone.open('Biro SDM');
  await throughSetbacks(
    phone,
    'counters',
    /counters/,
    () => phone.open(texts.counters.title),
    null,
  );
});

const answerEmpty = (phone, url) =>
  phone.context.route(url, (route) => route.fulfill({ json: { items: [] } }));

test("an admin's overview, empty log and import", async ({ office, phoneOf }) => {
  const phone = await walker({ office, phoneOf }, office.admin);
  await throughSetbacks(phone, 'overview', /overview/, () => phone.restart(), null);
  await answerEmpty(phone, /admin\/log/);
  await phone.visit(phone.open(texts.log.title), 'log-empty', texts.log.empty);

  await phone.open(texts.users.title);
  await phone.tap(texts.import.open);
  const file = csv('NRP;Nama;Email;Peran', '001;Tono;tono@polda.example;staf');
  const hand = () => phone.hand(texts.import.choose, file);
  await throughSetbacks(phone, 'import', /imports/, hand, () => phone.tap(common.retry));
  await phone.tap(counted(texts.import.take, 1));
  await phone.stop('ask-import', texts.questions.import.message);
  await phone.tap(texts.questions.import.action);
  await phone.declines(phone.tap(common.done), 'leaveInvitations');
});

test('sheets with nothing to choose from', async ({ office, phoneOf }) => {
  const letter = await office.logClerk.registerLetter();
  const phone = await walker({ office, phoneOf }, office.logClerk);
  await answerEmpty(phone, /api\/(categories|units)/);
  await phone.open(letter.subject);
  await phone.visit(
    phone.tap(actions.archive),
    'archiving-empty',
    texts.categories.askAdmin,
    phone.close,
  );
  await phone.tap(actions.reply);
  await phone.open(texts.units.choose);
  await phone.stop('units-choice-empty', texts.units.askAdmin);
});
