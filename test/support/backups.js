import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { office, somePdf } from './office.js';

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'warkat-backup-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Flips one byte of a file. Doing it again undoes it. */
export async function flipByte(file) {
  const bytes = await readFile(file);
  bytes[bytes.length >> 1] ^= 1;
  await writeFile(file, bytes);
}

/** An office with something of every kind in it. `scans` are the attachments of its three letters. */
export async function busyOffice(options) {
  const place = await office(options);
  const { admin, opsClerk, opsHead, opsStaff, logHead, logStaff, sdm, category } = place;
  await admin.patch('/admin/organization', { letterhead: ['POLDA "NTT"', '\\N'], city: 'Kupang' });
  await admin.patch(`/admin/units/${opsHead.unit_id}/counters`, {
    next_letter_number: 42,
    next_agenda_number: 7,
  });
  await opsHead.post('/unit/acting-heads', {
    user_id: opsStaff.id,
    from_date: '2024-03-01',
    to_date: '2024-03-02',
  });

  const letters = [
    await opsClerk.draftLetter({ to: [logHead.unit], body: 'Satu\n\\.\n\tdua \\N "公文" 🙂' }),
    await opsHead.registerLetter({ classification: 'confidential' }),
    await opsClerk.draftLetter(),
  ];
  const scans = await Promise.all(
    letters.map((letter) => opsHead.attach(letter, somePdf(letter.id, 300_000))),
  );
  const sent = await opsHead.approve(await opsClerk.submit(await opsClerk.open(letters[0])));
  await logHead.dispose(sent, { people: [logStaff], units: [sdm] });
  await logHead.sendLetter({ to: [opsHead.unit], reply_to_id: sent.id, subject: 'Balasan' });
  await opsClerk.archive(sent, category);
  return { ...place, sent, draft: letters[2], scans };
}
