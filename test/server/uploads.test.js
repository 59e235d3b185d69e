import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import contentDisposition from 'content-disposition';
import { expect, test } from 'vitest';
import { halfUpload, listen } from '../support/network.js';
import { office, somePdf } from '../support/office.js';
import { filesIn, outcomes, refused, soon, times } from '../support/outcomes.js';

const MB = 1024 * 1024;
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const startingWith = (start) => Buffer.concat([Buffer.from(start, 'latin1'), randomBytes(3000)]);

/** A clerk with a draft, on a real connection. */
async function atTheDesk(options) {
  const place = await office(options);
  const { address, send } = await listen(place.app);
  const clerk = place.opsClerk.via(send);
  const onDisk = () => filesIn(place.storage.folder);
  return { ...place, address, clerk, onDisk, draft: await clerk.draftLetter() };
}

test('a file downloads under the name that it came with', async () => {
  const { clerk, draft } = await atTheDesk();
  for (const name of [
    'SCAN 01.PDF',
    'Surat, No. 5 "ré" 公文.pdf',
    'résumé 100%25.pdf',
    `${'p'.repeat(236)}.pdf`,
    '公'.repeat(240),
  ]) {
    const file = await clerk.attach(draft, { ...somePdf(), name });
    const { headers } = await clerk.attempt('GET', `/attachments/${file.id}`);
    expect(file.file_name).toBe(name);
    expect(headers['content-disposition']).toMatch(/^[ -~]+$/);
    expect(contentDisposition.parse(headers['content-disposition']).parameters.filename).toBe(name);
  }

  const form = new FormData();
  form.append('file', new Blob([somePdf().bytes]), 'Surat, No. 5 "ré" 公文.pdf');
  expect((await clerk.post(`/letters/${draft.id}/attachments`, form)).file_name).toBe(
    'Surat, No. 5 "ré" 公文.pdf',
  );
});

test('the type comes from the bytes, which are kept as they came', async () => {
  const { clerk, draft } = await atTheDesk();
  for (const [start, mime] of [
    ['%PDF-1.7\n1 0 obj <</Encrypt 2 0 R /ByteRange [0 9 9 9]>>\r\n--', 'application/pdf'],
    ['\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
    ['\xff\xd8\xff\xe1', 'image/jpeg'],
    ['\x89PNG\r\n\x1a\n', 'image/png'],
  ]) {
    const bytes = startingWith(start);
    const file = await clerk.attach(draft, {
      bytes,
      name: 'a.html',
      type: 'application/octet-stream',
    });
    const answer = await clerk.attempt('GET', `/attachments/${file.id}`);
    expect(file).toMatchObject({ mime, size_bytes: bytes.length, sha256: sha256(bytes) });
    expect(sha256(answer.bytes)).toBe(file.sha256);
    expect(answer.headers).toMatchObject({
      'content-type': mime,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('another kind of file is refused by its cause, whatever its name', async () => {
  const { clerk, draft, onDisk } = await atTheDesk();
  for (const [bytes, status, cause] of [
    [startingWith('\0\0\0\x18ftypheic'), 415, 'HEIC'],
    [startingWith('PK\x03\x04%PDF-'), 415, 'DOCX'],
    [startingWith('<html>'), 415, 'not accepted'],
    [Buffer.alloc(0), 400, 'empty'],
  ]) {
    await expect(
      clerk.attach(draft, { bytes, name: 'foto.jpg', type: 'image/jpeg' }),
    ).rejects.toMatchObject({
      status,
      message: expect.stringMatching(new RegExp(`${cause}.*PDF, JPEG or PNG`)),
    });
  }
  expect(await onDisk()).toEqual([]);
  expect((await clerk.open(draft)).attachments).toEqual([]);
});

test('a file of exactly 20 MB is taken, and one byte more is not', async () => {
  const { clerk, draft, onDisk } = await atTheDesk();
  const largest = somePdf('besar', 20 * MB);
  const file = await clerk.attach(draft, largest);
  expect(sha256(await clerk.download(file))).toBe(sha256(largest.bytes));

  for (const size of [20 * MB + 1, 20.5 * MB, 25 * MB])
    await refused(clerk.attach(draft, somePdf('besar', size)), 'file_too_large');
  expect(await onDisk()).toEqual([file.sha256]);
});

test('of twelve uploads at once ten are kept', async () => {
  const { clerk, draft, onDisk } = await atTheDesk();
  expect(await outcomes(times(12, (page) => clerk.attach(draft, somePdf(page))))).toEqual({
    ok: 10,
    too_many_files: 2,
  });
  const { attachments } = await clerk.open(draft);
  expect(await onDisk()).toEqual(attachments.map((file) => file.sha256).sort());
});

test('an upload cut halfway leaves no half file, and can be made again', async () => {
  const { clerk, address, onDisk, log } = await atTheDesk();
  const [id, scan] = [randomUUID(), somePdf('putus', 2 * MB)];
  const letter = await clerk.draftLetter({ coming_files: [{ id, file_name: 'scan.pdf' }] });

  const upload = halfUpload(address, clerk, letter, scan, id);
  await soon(onDisk).toHaveLength(1);
  upload.cut();
  await soon(onDisk).toEqual([]);
  expect(await halfUpload(address, clerk, letter, scan, id).stopShort()).toMatchObject({
    status: 400,
  });
  expect(
    await halfUpload(address, clerk, letter, somePdf('kecil', 99), id).stopShort(),
  ).toMatchObject({ status: 400 });
  expect((await clerk.open(letter)).attachments).toMatchObject([{ id, state: 'pending' }]);
  await refused(clerk.download({ id }), 'no_access');

  await Promise.all(times(2, () => clerk.attach(letter, scan, { id })));
  await refused(clerk.attach(letter, somePdf('lain'), { id }), { id: 'taken' });
  expect((await clerk.open(letter)).attachments).toMatchObject([{ id, state: 'stored' }]);
  expect(await onDisk()).toEqual([sha256(scan.bytes)]);
  expect(log).toEqual([]);
});

test('a download that was cut goes on from where it stopped', async () => {
  const { clerk, draft, address } = await atTheDesk();
  const bytes = Buffer.concat([somePdf().bytes, randomBytes(8 * MB)]);
  const url = `/attachments/${(await clerk.attach(draft, { bytes })).id}`;
  const part = (range) => clerk.attempt('GET', url, undefined, { range });

  const { body } = await fetch(address + url, {
    headers: { authorization: `Bearer ${clerk.session.access_token}` },
  });
  const reader = body.getReader();
  const { value: start } = await reader.read();
  await reader.cancel();
  const rest = await part(`bytes=${start.length}-`);
  expect(sha256(Buffer.concat([start, rest.bytes]))).toBe(sha256(bytes));

  expect(await part('bytes=1-3')).toMatchObject({
    status: 206,
    headers: { 'content-range': `bytes 1-3/${bytes.length}` },
    bytes: new TextEncoder().encode('PDF'),
  });
  expect(sha256((await part('bytes=-10')).bytes)).toBe(sha256(bytes.subarray(-10)));
  expect(await part(`bytes=${bytes.length}-`)).toMatchObject({
    status: 416,
    headers: { 'content-range': `bytes */${bytes.length}` },
  });
  for (const whole of ['bytes=0-1,5-6', 'pages=1-2', 'nonsense'])
    expect((await part(whole)).status).toBe(200);
});

test('a full disk refuses the upload and keeps the letter', async () => {
  let room = MB;
  async function* untilFull(chunks) {
    for await (const chunk of chunks) {
      if ((room -= chunk.length) < 0)
        throw Object.assign(new Error('no space left'), { code: 'ENOSPC' });
      yield chunk;
    }
  }
  const { clerk, draft, onDisk } = await atTheDesk({
    wrapFiles: (files) => ({
      ...files,
      receive: (chunks, decide) => files.receive(untilFull(chunks), decide),
    }),
  });
  const scan = somePdf('penuh', 15 * MB);

  await expect(clerk.attach(draft, scan)).rejects.toMatchObject({ status: 507, code: 'disk_full' });
  expect(await clerk.open(draft)).toEqual(draft);
  expect(await onDisk()).toEqual([]);
  room = Infinity;
  expect((await clerk.attach(draft, scan)).state).toBe('stored');
});

test('what a killed server left half written is cleared, and an upload under way is not', async () => {
  const { clerk, draft, address, files, onDisk } = await atTheDesk();
  const upload = halfUpload(address, clerk, draft, somePdf('lambat', MB));
  const abandoned = path.join(files.folder, 'arriving', 'abandoned');
  await writeFile(abandoned, '%PDF-');
  await utimes(abandoned, 0, 0);
  await soon(onDisk).toHaveLength(2);

  await files.clearAbandoned();
  const { body: file } = await upload.finish();
  expect(await onDisk()).toEqual([file.sha256]);
});
