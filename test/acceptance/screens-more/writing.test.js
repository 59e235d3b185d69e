// The questions, refusals and rarer states that the main walk passes by.
import { ccittPdf } from '../../support/scanner-pdfs.js';
import { turnedPhoto } from '../support/steps.js';
import { test } from '../support/test.js';
import { counted, LONG_SUBJECT, named, NARROWEST, texts, walker } from '../support/walker.js';

const { actions, common, errors, faults, fields, tabs } = texts;

test.use(NARROWEST);

test('while writing', async ({ office, phoneOf }) => {
  await office.addUnit('SUBDIT', 'Subdirektorat Satu', { parent_id: office.ops.id });
  const letter = await office.logClerk.registerLetter();
  await office.logClerk.attach(letter, { bytes: await ccittPdf() });
  const phone = await walker({ office, phoneOf }, office.logClerk);

  await phone.open(letter.subject);
  await phone.menu(common.more, actions.correct);
  await phone.stop('correct', texts.files.hint);
  const removeScan = () => phone.tap(named(common.remove, 'scan.pdf'));
  await phone.declines(removeScan(), 'withdrawScan');
  await phone.type(fields.subject, LONG_SUBJECT);
  await phone.declines(phone.tap(common.discard), 'discardTyping');
  await phone.tap(common.save);
  await phone.visit(null, 'letter-corrected', texts.events.corrected);

  await phone.tap(texts.register.title);
  for (const field of ['sender_external', 'number', 'subject'])
    await phone.type(fields[field], 'Kejaksaan Tinggi');
  await phone.pickDate(new RegExp(`^${fields.letter_date}`), '2024-02-12');
  await phone.choose(texts.classification.confidential);
  await phone.stop('register-confidential', texts.register.confidentialHint);
  await phone.tap(texts.scan.title);
  await phone.hand(texts.scan.gallery, await turnedPhoto(), await turnedPhoto('dua.jpg'));
  const removePage = phone.tap(`${texts.scan.remove}: ${counted(texts.scan.page, 2)}`);
  await phone.declines(removePage, 'removePage');
  await phone.context.grantPermissions([]);
  await phone.tap(texts.scan.shoot);
  await phone.stop('scan-denied', errors.camera_denied);
  await phone.tap(counted(texts.scan.finish, 2));
  await phone.tap(common.save);
  await phone.stop('receipt', texts.register.noted);

  await phone.tab(tabs.Outbox);
  await phone.tap(texts.compose.title);
  await phone.choose(texts.compose.outgoing_external);
  await phone.tap(actions.submit);
  await phone.stop('compose-faults', faults.required);
  await phone.choose(texts.compose.internal);
  await phone.open(texts.units.choose);
  await phone.tick(new RegExp(`^${texts.units.branch}`));
  await phone.visit(null, 'units-branch', null, phone.close);
  await phone.type(fields.subject, LONG_SUBJECT);
  await phone.choose(texts.classification.confidential);
  await phone.stop('compose-headless');
  await phone.hand(texts.files.choose, { name: 'scan.pdf', bytes: await ccittPdf() });
  await phone.declines(removeScan(), 'removeFile');
  await phone.goOffline();
  await phone.visit(null, 'compose-offline', texts.compose.offline);
  await phone.stop('outbox-offline', texts.unsent.typing);
  await phone.goOnline();
  await phone.seesNo(texts.offline.banner);

  await phone.context.route('**/attachments', (route) =>
    route.fulfill({ status: 413, json: { code: 'too_large' } }),
  );
  await phone.open(texts.unsent.typing);
  await phone.tap(texts.compose.save);
  await phone.sees(texts.letter.timeline);
  await phone.stop('letter-draft', texts.files.retry);
  await phone.declines(phone.menu(common.more, actions.delete), 'delete');
  await phone.back();
  await phone.stop('outbox-upload-failed', texts.files.retry);
  await phone.declines(removeScan(), 'dropUpload');

  await phone.context.route('**/api/letters', (route) =>
    route.fulfill({ status: 409, json: { code: 'unit_changed' } }),
  );
  await phone.tap(texts.compose.title);
  await phone.type(fields.subject, 'Laporan bulanan');
  await phone.visit(phone.tap(texts.compose.save), 'compose-refused', errors.unit_changed);
  await phone.stop('outbox-refused', 'Laporan bulanan');
  await phone.context.route('**/attachments', () => {});
  await phone.tap(texts.files.retry);
  await phone.stop('outbox-uploading', /0%$/);
  await phone.tab(tabs.Profile);
  await phone.sees(counted(texts.storage.waitingCount, 2));
  await phone.declines(phone.tap(texts.profile.signOut), 'signOutWithUnsent');
});
