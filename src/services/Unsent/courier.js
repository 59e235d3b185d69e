// Carries saved work to the server: first the letters, in the order saved, and then their files.
import { MINUTE, SECOND } from '../../constants/phone';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { asFailure, isRefusal } from '../Http/failure';
import { asAccepted, asRefused, asSecondDraft, asSending, isIncoming, uploadsOf } from './entry';

const FIRST_WAIT = 5 * SECOND;
const LONGEST_WAIT = 2 * MINUTE;
const MOVED_ON = ['stale_version', 'wrong_state', 'no_access'];

/** `on` is `{ letter(letter), secondDraft(), uploaded(letterId, attachment), progress(id, fraction) }`. */
export function startCourier({ tray, client, device, isOnline, on }) {
  // Two lanes, so that the next letter of a pile never waits for the last one's scans.
  const [letterLane, fileLane] = [inTurn(), inTurn()];
  const stopping = new AbortController();
  let wait = FIRST_WAIT;
  let timer;

  function tryLater() {
    if (timer || stopping.signal.aborted) return;
    timer = setTimeout(() => {
      timer = undefined;
      resume();
    }, wait);
    wait = Math.min(wait * 2, LONGEST_WAIT);
  }

  /** Gives `{ letter, secondDraft }` or `{ refusal }`; `{}` while the work must wait. */
  async function carryLetter(id, outcome = {}) {
    const { sending, saved, refusal } = tray.get(id) ?? {};
    if (!sending && (!saved || refusal)) return refusal ? { refusal } : outcome;
    if (!isOnline()) return {};
    // On the disk before it is on the wire, so that a killed app repeats it under the same key.
    await tray.update(id, (entry) => (entry.sending ? entry : asSending(entry, device.randomId())));
    const entry = tray.get(id);

    const { letter, failure } = await client.call(entry.sending.request).then(
      (answer) => ({ letter: answer }),
      (error) => ({ failure: asFailure(error) }),
    );
    if (letter) {
      wait = FIRST_WAIT;
      await tray.update(id, (current) => asAccepted(current, letter));
      on.letter(letter);
      return carryLetter(id, { ...outcome, letter });
    }
    if (!isRefusal(failure)) throw failure;
    if (entry.version !== null && !isIncoming(entry) && MOVED_ON.includes(failure.code)) {
      await tray.update(id, (current) => asSecondDraft(current, device.randomId));
      on.secondDraft();
      return carryLetter(id, { secondDraft: true });
    }
    await tray.update(id, (current) => asRefused(current, failure));
    return carryLetter(id);
  }

  const changeFile = (id, fileId, change) =>
    tray.update(id, (entry) => ({
      ...entry,
      files: entry.files.flatMap((file) => (file.id === fileId ? change(file) : file)),
    }));

  async function carryFile(id, fileId, insist) {
    const entry = tray.get(id);
    const file = entry?.files.find((candidate) => candidate.id === fileId);
    const resting = file?.failure && (timer || isRefusal(file.failure));
    if (!file || (!insist && (resting || !isOnline()))) return;

    let moving = true;
    const onProgress = (fraction) => moving && on.progress(fileId, fraction);
    try {
      onProgress(0);
      const attachment = await client.upload({
        url: `/letters/${entry.letterId}/attachments`,
        fields: { id: fileId },
        file: { bytes: await tray.readBlob(file.blob), name: file.file_name, mime: file.mime },
        onProgress,
        cancel: stopping.signal,
      });
      wait = FIRST_WAIT;
      on.uploaded(entry.letterId, attachment);
      await changeFile(id, fileId, () => []);
    } catch (error) {
      const failure = asFailure(error);
      if (!isRefusal(failure)) tryLater();
      await changeFile(id, fileId, (current) => ({ ...current, failure }));
    } finally {
      onProgress(null);
      moving = false;
    }
  }

  const sendFile = (id, fileId, { insist } = {}) =>
    quietly(fileLane(() => carryFile(id, fileId, insist)));

  function sendFiles(id, options) {
    const entry = tray.get(id);
    return Promise.all(
      (entry ? uploadsOf(entry) : []).map((file) => sendFile(id, file.id, options)),
    );
  }

  /** Settles when the letter has had its try. `uploads` in the outcome settles when its files have. */
  async function send(id, options) {
    const outcome = await letterLane(() => carryLetter(id)).catch(tryLater);
    return { ...outcome, uploads: sendFiles(id, options) };
  }

  /** Tries all that is waiting, unless a try has just failed. */
  async function resume() {
    if (timer) return;
    await Promise.all(tray.all().map(async ({ id }) => (await send(id)).uploads));
  }

  return {
    send,
    resume,
    retryFile: (id, fileId) => sendFile(id, fileId, { insist: true }),
    stop() {
      stopping.abort();
      clearTimeout(timer);
    },
  };
}
