// Carries saved work to the server: first the letters, in the order saved, and then their files.
import { MINUTE, SECOND } from '@warkat/rules';
import { backoff } from '../../utils/backoff';
import { inTurn } from '../../utils/inTurn';
import { asFailure, isRefusal } from '../Http/failure';
import { isDue, isWaiting } from './entry';
import { asAccepted, asRefused, asSending, hasMovedOn } from './sending';
import { startUploads } from './uploads';

// A pile gets its agenda numbers in order, so a letter that fails holds up those behind it. One that
// the server or a proxy chokes on does so only this many times.
const HOLD_UPS = 4;
const CHOKED = ['server_fault', 'bad_answer'];

/** `on` is `{ letter(letter), secondDraft(), uploaded(letterId, attachment), progress(id, fraction) }`. */
export function startCourier({ tray, client, device, isOnline, on }) {
  const lane = inTurn();
  const again = backoff(resume, 5 * SECOND, 2 * MINUTE);
  // Files have a lane of their own, so that the next letter of a pile never waits for scans.
  const uploads = startUploads({ tray, client, device, isOnline, on: { ...on, requeued: resume } });
  const chokes = new WeakMap();

  async function carry(id) {
    // On the disk before it is on the wire, so that a killed app repeats it under the same key.
    await tray.update(id, (current) => asSending(current, device.randomId()));
    const entry = tray.get(id);
    await client.call({ ...entry.sending.request, holds: 'id' }).then(
      (letter) => {
        on.letter(letter);
        return tray.update(id, (current) => asAccepted(current, letter));
      },
      (error) => {
        const failure = asFailure(error);
        if (!isRefusal(failure)) throw failure;
        if (entry.version !== null && hasMovedOn(entry, failure)) on.secondDraft();
        return tray.update(id, (current) => asRefused(current, failure, device.randomId));
      },
    );
  }

  function mayBePassed(id, failure) {
    if (!CHOKED.includes(failure.code)) return false;
    const { sending } = tray.get(id);
    return chokes.set(sending, (chokes.get(sending) ?? 0) + 1).get(sending) > HOLD_UPS;
  }

  async function carryAll() {
    const failed = new Set();
    const next = () =>
      isOnline() && tray.all().find((entry) => isDue(entry) && !failed.has(entry.id));
    for (let entry = next(); entry; entry = next()) {
      try {
        await carry(entry.id);
      } catch (failure) {
        failed.add(entry.id);
        if (!mayBePassed(entry.id, failure)) break;
      }
    }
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
