// Uploads the files that the server has been told of, one at a time.
import { MINUTE, SECOND } from '@warkat/rules';
import { backoff } from '../../utils/backoff';
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { asFailure, isRefusal } from '../Http/failure';
import { uploadsOf, withoutFiles } from './entry';
import { hasMovedOn, withFailedUpload, withFileTurnedAway } from './sending';

// Someone took it off its letter. It stays on the phone, and goes back only if its user retries it.
const wasRemoved = ({ failure }) => failure?.code === 'file_removed';
const isStalled = ({ failure }) => failure && !isRefusal(failure);

/** `on` is `{ uploaded(letterId, attachment), progress(id, fraction), requeued() }`. */
export function startUploads({ tray, client, device, isOnline, on }) {
  const lane = inTurn();
  // Each try may cost 20 MB, so the wait grows long.
  const again = backoff(resume, 5 * SECOND, 30 * MINUTE);
  /** File id → `{ id, cancel, tried }`, for each upload that is in the lane. */
  const queued = new Map();
  let stopped = false;

  const fileOf = (id, fileId) => tray.get(id)?.files.find((file) => file.id === fileId);

  async function upload(file, cancel) {
    const { id, blob, letterId, file_name, mime } = file;
    let moving = true;
    const onProgress = (fraction) => moving && on.progress(id, fraction);
    try {
      onProgress(0);
      const attachment = await client.upload({
        url: `/letters/${letterId}/attachments`,
        fields: { id, announced: String(!wasRemoved(file)) },
        file: { bytes: await tray.readBlob(blob), name: file_name, mime },
        holds: 'sha256',
        onProgress,
        cancel,
      });
      on.uploaded(letterId, attachment);
    } finally {
      onProgress(null);
      moving = false;
    }
  }

  async function noteFailure(id, fileId, failure) {
    if (stopped || !fileOf(id, fileId)) return;
    if (hasMovedOn(tray.get(id), failure))
      return tray
        .update(id, (entry) => withFileTurnedAway(entry, fileId, device.randomId))
        .finally(() => void on.requeued());
    if (!isRefusal(failure)) again.failed();
    await tray.update(id, (entry) => withFailedUpload(entry, fileId, failure));
  }

  async function carry(id, fileId, insisted, cancel) {
    const file = fileOf(id, fileId);
    if (!file || stopped || !(insisted || isOnline())) return;
    try {
      await upload(file, cancel);
    } catch (error) {
      return noteFailure(id, fileId, asFailure(error));
    }
    await tray.update(id, (entry) => withoutFiles(entry, (other) => other.id === fileId));
    if (!tray.all().flatMap(uploadsOf).some(isStalled)) again.succeeded();
  }

  function enqueue(id, fileId, insisted) {
    if (!queued.has(fileId)) {
      const cancel = new AbortController();
      const tried = quietly(lane(() => carry(id, fileId, insisted, cancel.signal)));
      queued.set(fileId, { id, cancel, tried: tried.then(() => void queued.delete(fileId)) });
    }
    return queued.get(fileId).tried;
  }

  function resume() {
    const isDue = (file) => !file.failure || (isStalled(file) && !again.isWaiting());
    return Promise.all(
      tray.all().flatMap((entry) =>
        uploadsOf(entry)
          .filter(isDue)
          .map((file) => enqueue(entry.id, file.id)),
      ),
    );
  }

  const retry = (id, fileId) => enqueue(id, fileId, true);

  return {
    resume,
    retry,
    insist: (entry) =>
      Promise.all(uploadsOf(entry).map((file) => wasRemoved(file) || retry(entry.id, file.id))),
    skipWait: again.skip,
    /** Spends no more of the line on files that the user has removed. */
    cutRemoved: () =>
      queued.forEach(({ id, cancel }, fileId) => fileOf(id, fileId) || cancel.abort()),
    stop() {
      stopped = true;
      again.stop();
    },
  };
}
