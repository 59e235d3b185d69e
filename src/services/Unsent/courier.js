// Carries saved work to the server: first the letters, in the order saved, and then their files.
import { MINUTE, SECOND } from '@warkat/rules';
import { backoff } from '../../utils/backoff';
import { inTurn } from '../../utils/inTurn';
import { asFailure, isRefusal } from '../Http/failure';
import { isDue, isStuck, isWaiting } from './entry';
import { asAccepted, asChoked, asRefused, asSending, hasMovedOn } from './sending';
import { startUploads } from './uploads';

const CHOKED = ['server_fault', 'bad_answer'];

/** `on` is `{ letter(letter), secondDraft(), uploaded(letterId, attachment), progress(id, fraction) }`. */
export function startCourier({ tray, client, device, isOnline, on }) {
  const lane = inTurn();
  const again = backoff(resume, 5 * SECOND, 2 * MINUTE);
  // Files have a lane of their own, so that the next letter of a pile never waits for scans.
  const uploads = startUploads({ tray, client, device, isOnline, on: { ...on, requeued: resume } });

  async function carry(id) {
    // On the disk before it is on the wire, so that a killed app repeats it under the same key.
    await tray.update(id, (current) => asSending(current, device.randomId()));
    const entry = tray.get(id);
    // A request that is stuck may be discarded during a try.
    const conclude = (step) => tray.update(id, (now) => (now.sending ? step(now) : now));
    await client.call({ ...entry.sending.request, holds: 'id' }).then(
      (letter) => {
        on.letter(letter);
        return conclude((current) => asAccepted(current, letter));
      },
      async (error) => {
        const failure = asFailure(error);
        if (CHOKED.includes(failure.code)) await conclude(asChoked);
        if (!isRefusal(failure)) throw failure;
        if (entry.version !== null && hasMovedOn(entry, failure)) on.secondDraft();
        return conclude((current) => asRefused(current, failure, device.randomId));
      },
    );
  }

  async function carryAll() {
    const failed = new Set();
    // A pile gets its agenda numbers in order, so only a letter that is stuck may be passed.
    function next() {
      const entry = tray.all().find((due) => isDue(due) && !(failed.has(due.id) && isStuck(due)));
      return isOnline() && !failed.has(entry?.id) && entry;
    }
    for (let entry = next(); entry; entry = next())
      await carry(entry.id).catch(() => failed.add(entry.id));
    if (failed.size) again.failed();
    else if (isOnline()) again.succeeded();
  }

  async function resume() {
    await lane(carryAll);
    await uploads.resume();
  }

  /**
   * Settles when the entry has had its try, with `{ refusal }`, or `{}` if it must wait, or else
   * `{ letter, secondDraft, uploads }`. `letter` has the version that the user saw, and no content.
   * `uploads` settles when its files have had their try.
   */
  async function send(id) {
    const { letterId } = tray.get(id);
    uploads.cutRemoved();
    await lane(carryAll);
    const entry = tray.get(id);
    const ownUploads = uploads.insist(entry);
    uploads.resume();
    if (isWaiting(entry)) return entry.refusal ? { refusal: entry.refusal } : {};
    return {
      letter: { ...entry.answer, id: entry.letterId, version: entry.version },
      secondDraft: entry.letterId !== letterId,
      uploads: ownUploads,
    };
  }

  return {
    send,
    resume,
    retryFile: uploads.retry,
    /** The connection is back, so failed uploads need not sit out their wait. */
    skipWait: uploads.skipWait,
    stop() {
      again.stop();
      uploads.stop();
    },
  };
}
