import { isConfidential } from '@warkat/rules';
import { SAVED_FILE_BYTES } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { same } from '../../utils/records';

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
  onKept,
  room = SAVED_FILE_BYTES,
}) {
  const turn = inTurn();
  const stored = await section.listFiles();
  let kept = ((await quietly(section.read('index'))) ?? []).filter(({ attachment }) =>
    stored.includes(attachment.id),
  );
  const find = (id) => kept.find(({ attachment }) => attachment.id === id);

  // The files go before the index is written, so that a full phone can still be rid of them.
  async function settle(next) {
    onChange((kept = next));
    for (const name of await section.listFiles()) if (!find(name)) await section.removeFile(name);
    await (kept.length ? section.write('index', kept) : section.remove('index'));
  }
  if (stored.length > kept.length) await quietly(settle(kept));
  else onChange(kept);

  const change = (next) => turn(() => same(next(), kept) || settle(next()));
  const drop = (unwanted) => quietly(change(() => kept.filter((download) => !unwanted(download))));

  return {
    all: () => kept,
    drop,
    wipe: () => change(() => []),

    /** An attachment's bytes, from the phone if it has them. */
    async read(attachment, letter, transfer) {
      const download = find(attachment.id);
      const own = download && (await quietly(section.readFile(attachment.id)));
      if (own) {
        const noted = openings.report(attachment.id);
        // On a full phone an ordinary file still opens.
        await ([letter, download.letter].some(isConfidential) ? noted : quietly(noted));
      }
      const isWhole = async (bytes) => (await device.cipher.digest(bytes)) === attachment.sha256;
      return own || client.download({ url: `/attachments/${attachment.id}`, isWhole, ...transfer });
    },

    keep: (attachment, letter, bytes) =>
      turn(async () => {
        if (find(attachment.id)) return;
        await section.writeFile(attachment.id, bytes);
        const next = [...kept, { attachment, letter: headline(letter) }];
        while (sizeOfDownloads(next) > room) next.shift();
        await settle(next);
        onKept(letter.id);
      }).catch(async (failure) => {
        await drop((download) => download.attachment.id === attachment.id);
        throw failure;
      }),

    /** Takes on a letter's present classification, and drops its scans that were withdrawn. */
    async follow({ id, classification, attachments }) {
      if (!kept.some(({ letter }) => letter.id === id)) return;
      const stands = (file) =>
        attachments?.some((now) => now.id === file.id && now.state !== 'withdrawn') ?? true;
      await change(() =>
        kept.flatMap((download) => {
          const { attachment, letter } = download;
          if (letter.id !== id) return download;
          return stands(attachment) ? { attachment, letter: { ...letter, classification } } : [];
        }),
      );
    },
  };
}
