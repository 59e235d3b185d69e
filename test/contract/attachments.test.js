import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { onBoth } from '../support/backends.js';
import { somePdf } from '../support/office.js';
import { refused } from '../support/outcomes.js';
import { deniedAccess, refusedAs } from '../support/refusals.js';

const TWENTY_MB = 20 * 1024 * 1024;
const announced = () => ({ id: randomUUID(), file_name: 'scan.pdf' });

onBoth((office) => {
  test('a file reaches the recipient byte for byte, whole or in part, and no one else', async () => {
    const { opsHead, logClerk, sdmHead, logistics } = await office();
    const file = {
      ...somePdf(),
      name: 'Surat, No. 5 "ré" 公文.pdf',
      type: 'application/octet-stream',
    };
    const draft = await opsHead.draftLetter({ to: [logistics] });
    const attachment = await opsHead.attach(draft, file);
    expect(attachment).toMatchObject({
      file_name: file.name,
      mime: 'application/pdf',
      size_bytes: 17,
    });
    await deniedAccess(logClerk.download(attachment));

    const sent = await opsHead.approve(draft);
    expect(await logClerk.download(attachment)).toEqual(file.bytes);
    const part = (range) =>
      logClerk.attempt('GET', `/attachments/${attachment.id}`, undefined, { range });
    expect(await part('bytes=1-3')).toMatchObject({
      status: 206,
      headers: { 'content-range': 'bytes 1-3/17' },
      bytes: file.bytes.slice(1, 4),
    });
    expect((await part('bytes=-2')).bytes).toEqual(file.bytes.slice(-2));
    expect((await part('bytes=17-')).status).toBe(416);
    await deniedAccess(sdmHead.download(attachment));
    await refusedAs(opsHead.attach(sent, file), 409, 'wrong_state');
  });

  test('a letter takes ten files of up to 20 MB that are what they should be', async () => {
    const { opsClerk } = await office();
    const draft = await opsClerk.draftLetter();
    const attach = (file) => opsClerk.attach(draft, file);
    await refusedAs(attach(somePdf('besar', TWENTY_MB + 1)), 413, 'file_too_large');
    await refusedAs(attach({ bytes: new Uint8Array() }), 400, 'file_empty');
    await refusedAs(
      attach({ bytes: 'PK\x03\x04', name: 'foto.jpg', type: 'image/jpeg' }),
      415,
      'file_type',
    );
    expect((await attach(somePdf('besar', TWENTY_MB))).size_bytes).toBe(TWENTY_MB);

    const uploads = await Promise.allSettled(
      Array.from({ length: 11 }, (_, page) => attach(somePdf(page))),
    );
    expect(uploads.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'too_many_files',
      'too_many_files',
    ]);
    await refusedAs(
      opsClerk.edit(draft, { subject: 'Lain', coming_files: [announced()] }),
      409,
      'too_many_files',
    );
    const after = await opsClerk.open(draft);
    expect([after.subject, after.attachments.length]).toEqual([draft.subject, 10]);
  });

  test('a letter waits until its announced files have come or been removed', async () => {
    const { opsClerk, logistics } = await office();
    const [first, second] = [announced(), announced()];
    const draft = await opsClerk.draftLetter({ to: [logistics], coming_files: [first, second] });
    const stored = await opsClerk.attach(draft, somePdf(), first);
    expect((await opsClerk.attach(draft, somePdf(), first)).sha256).toBe(stored.sha256);
    await refused(opsClerk.attach(draft, somePdf('lain'), first), { id: 'taken' });
    await refusedAs(opsClerk.submit(draft), 409, 'uploads_unfinished');

    const ready = await opsClerk.delete(`/letters/${draft.id}/attachments/${second.id}`);
    expect((await opsClerk.submit(ready)).attachments).toMatchObject([
      { id: first.id, state: 'stored' },
    ]);
  });

  test('an announced file that was removed before it came is not attached again', async () => {
    const { opsClerk } = await office();
    for (const write of [opsClerk.draftLetter, opsClerk.registerLetter]) {
      const [kept, removed] = [announced(), announced()];
      const letter = await write({ coming_files: [kept, removed] });
      const upload = ({ id }) => opsClerk.attach(letter, somePdf(), { id, announced: 'true' });
      await opsClerk.delete(`/letters/${letter.id}/attachments/${removed.id}`);
      await upload(kept);
      await refusedAs(upload(removed), 409, 'file_removed');
      expect((await opsClerk.open(letter)).attachments).toMatchObject([
        { id: kept.id, state: 'stored' },
      ]);
    }
  });

  test('a wrong scan stays on record, and no longer opens', async () => {
    const { logClerk } = await office();
    const letter = await logClerk.registerLetter();
    const scan = await logClerk.attach(letter, somePdf());
    const { attachments } = await logClerk.delete(`/letters/${letter.id}/attachments/${scan.id}`);
    expect(attachments).toMatchObject([{ id: scan.id, state: 'withdrawn' }]);
    await deniedAccess(logClerk.download(scan));
  });

  test('a scan announced later gives the letter a new revision in every unit', async () => {
    const { logHead, sdmClerk, sdm } = await office();
    const letter = await logHead.dispose(await logHead.registerLetter(), { units: [sdm] });
    const { revision, events } = await sdmClerk.open(letter);
    await logHead.edit(letter, { coming_files: [announced()] });
    expect(await sdmClerk.open(letter)).toMatchObject({ revision: revision + 1, events });
  });

  test('only the unit that registered a letter supplies its announced scan', async () => {
    const { logHead, sdmClerk, sdm } = await office();
    const scan = announced();
    const letter = await logHead.dispose(await logHead.registerLetter({ coming_files: [scan] }), {
      units: [sdm],
    });
    await refusedAs(sdmClerk.attach(letter, somePdf('palsu'), scan), 409, 'wrong_state');
    expect(await sdmClerk.download(await logHead.attach(letter, somePdf(), scan))).toEqual(
      somePdf().bytes,
    );
  });
});
