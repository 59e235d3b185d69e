import { isConfidential } from '@warkat/rules';
import { SAVED_FILE_BYTES } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';

const headline = ({ id, subject, number, classification }) => ({
  id,
  subject,
  number,
  classification,
});
export const sizeOfDownloads = (downloads) =>
  downloads.reduce((sum, { attachment }) => sum + attachment.size_bytes, 0);

/** Fetches attachments, and holds those that the user chose to keep. The oldest make room. */
export async function openDownloads({
  section,
  client,
  device,
  openings,
  onChange,
  room = SAVED_FILE_BYTES,
}) {
  const turn = inTurn();
  let kept = (await quietly(section.read('index'))) ?? [];
  let closed = false;
  onChange(kept);

  const has = (id) => kept.some(({ attachment }) => attachment.id === id);

  async function settle(next) {
    onChange((kept = next));
    if (!kept.length) return section.wipe();
    await section.write('index', kept);
    for (const name of await section.listFiles()) if (!has(name)) await section.removeFile(name);
  }

  const drop = (unwanted) =>
    turn(() => kept.some(unwanted) && settle(kept.filter((download) => !unwanted(download))));

  return {
    all: () => kept,
    drop,
    wipe: () => turn(() => settle([])),
    close: () => (closed = true),

    /** An attachment's bytes, from the phone if it has them. */
    async read(attachment, letter, transfer) {
      const own = has(attachment.id) && (await quietly(section.readFile(attachment.id)));
      if (own && isConfidential(letter)) await openings.report(attachment.id);
      const isWhole = async (bytes) => (await device.cipher.digest(bytes)) === attachment.sha256;
      return own || client.download({ url: `/attachments/${attachment.id}`, isWhole, ...transfer });
    },

    keep: (attachment, letter, bytes) =>
      turn(async () => {
        if (closed || has(attachment.id)) return;
        await section.writeFile(attachment.id, bytes);
        const next = [...kept, { attachment, letter: headline(letter) }];
        while (sizeOfDownloads(next) > room) next.shift();
        await settle(next);
      }),

    /** Takes on a letter's present classification, and drops its scans that were withdrawn. */
    follow: ({ id, classification, attachments }) =>
      turn(async () => {
        if (!kept.some(({ letter }) => letter.id === id)) return;
        const stands = (file) =>
          attachments?.some((now) => now.id === file.id && now.state === 'stored') ?? true;
        await settle(
          kept.flatMap(({ attachment, letter }) => {
            if (letter.id !== id) return { attachment, letter };
            return stands(attachment) ? { attachment, letter: { ...letter, classification } } : [];
          }),
        );
      }),
  };
}
