// States that take a very full office, or very bad luck.
import { turnedPhoto } from '../support/steps.js';
import { expect, test } from '../support/test.js';
import { counted, NARROWEST, SERVER_FAULT, texts, walker } from '../support/walker.js';

const { actions, common, errors, fields, tabs } = texts;
const SCAN_PAGES = 60;

test.use(NARROWEST);

test("an acting head's very full Inbox", async ({ office, phoneOf }) => {
  const { logClerk, logHead } = office;
  const days = { from_date: '2024-02-14', to_date: '2024-02-15' };
  await logHead.post('/unit/acting-heads', { user_id: logClerk.id, ...days });
  for (let n = 1; n <= 26; n += 1) await logClerk.registerLetter({ subject: `Perihal ke-${n}` });
  const counts = Object.keys(await logClerk.counts()).map((name) => [name, 1234]);
  const json = { ...Object.fromEntries(counts), log_flags: 0 };
  const phone = await walker({ office, phoneOf }, logClerk, {
    prepare: ({ context }) =>
      Promise.all([
        context.route('**/counts', (route) => route.fulfill({ json })),
        context.route(/cursor=/, (route) => route.fulfill(SERVER_FAULT)),
      ]),
  });
  await phone.stop('inbox-acting', '999+');

  const { mouse } = phone.page;
  const { x, y } = await phone.text('Perihal ke-26').boundingBox();
  await mouse.move(x + 180, y);
  await mouse.down();
  await mouse.move(x + 40, y, { steps: 6 });
  await phone.page.screenshot({ path: `${process.env.SCREENSHOTS}/swipe.png` });
  await mouse.up();

  await expect(async () => {
    await mouse.wheel(0, 3000);
    await expect(phone.button(common.retry)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await phone.stop('next-page-failed', errors.server_fault);
});

test('a second draft, a letter that is stuck, and a full scan', async ({ office, phoneOf }) => {
  const draft = await office.logClerk.draftLetter({ subject: 'Asli' });
  const phone = await walker({ office, phoneOf }, office.logClerk);
  await phone.tab(tabs.Outbox);
  await phone.open('Asli');
  await phone.tap(actions.edit);
  await phone.type(fields.subject, 'Dari ponsel');
  await office.logHead.edit(draft, { subject: 'Dari pimpinan' });
  await phone.tap(texts.compose.save);
  await phone.visit(null, 'second-draft', texts.unsent.secondDraft);
  await phone.back();

  await phone.context.route('**/api/letters', (route) => route.fulfill(SERVER_FAULT));
  await phone.tap(texts.compose.title);
  await phone.type(fields.subject, 'Laporan bulanan');
  await phone.tap(texts.compose.save);
  await expect(async () => {
    await phone.context.clock.fastForward(10_000);
    await expect(phone.text(texts.unsent.stuck)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await phone.stop('outbox-stuck');
  await phone.open('Laporan bulanan');
  await phone.declines(phone.tap(common.discard), 'discardUnsent');

  await phone.tap(texts.scan.title);
  const { bytes } = await turnedPhoto();
  const photos = Array.from({ length: SCAN_PAGES }, (_, n) => ({ name: `${n}.jpg`, bytes }));
  await phone.hand(texts.scan.gallery, ...photos);
  await phone.button(counted(texts.scan.finish, SCAN_PAGES)).waitFor({ timeout: 120_000 });
  await phone.stop('scan-full');
});
