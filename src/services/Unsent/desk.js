// What the Compose, Register and Scan screens do to unsent work.
import { attachmentType, cleanLine, LIMITS } from '@warkat/rules';
import { quietly } from '../../utils/quietly';
import {
  asSaved,
  newEntry,
  rebased,
  withoutFile,
  withoutFiles,
  withoutNewestWork,
  withTyping,
} from './entry';

/** The end of an overlong name is kept, since it holds the file's extension. */
const tidyName = (name) => [...cleanLine(name)].slice(-LIMITS.fileName).join('') || '-';

export function openDesk({ tray, courier, device, user }) {
  async function seal(bytes) {
    const blob = device.randomId();
    await tray.writeBlob(blob, bytes);
    return blob;
  }

  async function sealFile({ name, bytes }) {
    const mime = attachmentType(bytes, bytes.length);
    const blob = await seal(bytes);
    return {
      id: blob,
      blob,
      file_name: tidyName(name),
      size_bytes: bytes.length,
      mime,
      stage: 'typed',
    };
  }

  const set = (id, fields) => tray.update(id, (entry) => ({ ...entry, ...fields(entry) }));
  const dropFiles = (id, chosen) => tray.update(id, (entry) => withoutFiles(entry, chosen));

  /** Adds a photographed page to the scan, or puts it in the place of the page `retaken`. */
  async function addPage(id, { bytes, width, height }, retaken) {
    const page = { blob: await seal(bytes), width, height, turns: 0 };
    await set(id, ({ pages }) => ({
      pages: pages.some(({ blob }) => blob === retaken)
        ? pages.map((old) => (old.blob === retaken ? page : old))
        : [...pages, page],
    }));
  }

  return {
    hold: tray.hold,
    get: tray.get,
    readBlob: tray.readBlob,
    retryFile: courier.retryFile,
    addPage,

    /** The work on a letter: what is already there, or else a start from `{ version, values }`. */
    entryFor(letterId, start) {
      const known = tray.all().find((entry) => entry.letterId === letterId);
      if (known)
        quietly(tray.update(known.id, (entry) => rebased(entry, start), { announce: false }));
      return tray.get(known?.id) ?? newEntry({ id: device.randomId(), letterId, ...start });
    },

    type: (id, values) =>
      tray.update(id, (entry) => withTyping(entry, { values }), { announce: false }),
    removeFile: (id, fileId) => tray.update(id, (entry) => withoutFile(entry, fileId)),
    discard: (id) => tray.update(id, withoutNewestWork),
    dropUpload: (id, fileId) => dropFiles(id, (file) => file.id === fileId),
    /** For a draft that the user has deleted. */
    dropUploadsOf: (letterId) =>
      Promise.all(
        tray
          .all()
          .map(({ id }) =>
            dropFiles(id, (file) => file.stage === 'announced' && file.letterId === letterId),
          ),
      ),
    dismissReceipt: (id) => set(id, () => ({ receipt: null })),
    arrangePages: (id, arrange) => set(id, ({ pages }) => ({ pages: arrange(pages) })),

    async addFile(id, file, alsoSet) {
      const sealed = await sealFile(file);
      await set(id, ({ files }) => ({ files: [...files, sealed], ...alsoSet }));
    },

    /** Android may end the app while the camera is open, so the photo's place is noted first. */
    async photograph(id, retaken = null) {
      await set(id, () => ({ atCamera: { retaken } }));
      try {
        const photo = await device.takePhoto();
        if (photo) await addPage(id, photo, retaken);
      } finally {
        await set(id, () => ({ atCamera: null }));
      }
    },

    async placeRecoveredPhoto(photo) {
      for (const { id, atCamera } of tray.all().filter((entry) => entry.atCamera)) {
        if (photo) await addPage(id, photo, atCamera.retaken);
        await set(id, () => ({ atCamera: null }));
      }
    },

    /** Saves the form, calls `onSafe` once it is on the disk, and gives the outcome of the courier's first try. */
    async save(id, values, onSafe) {
      // Behind all others, also when the phone's clock has been set back.
      const at = Math.max(Date.now(), ...tray.all().map((entry) => entry.at + 1));
      const release = tray.hold(tray.get(id));
      try {
        await tray.update(id, (entry) =>
          asSaved(withTyping(entry, { values }), { unitId: user().unit_id, at }),
        );
        onSafe?.();
        return await courier.send(id);
      } catch (failure) {
        // It shows as waiting, so it must go once the phone has room for it.
        courier.resume();
        throw failure;
      } finally {
        release();
      }
    },
  };
}
