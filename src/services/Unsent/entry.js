// One letter's unsent work, and the steps that its user takes. Nothing here stores or sends.
//
//   id, letterId   the entry, and the letter on the server that it makes or changes
//   version, base  the version and values of that letter which the work started from; version is null
//                  until the server has the letter
//   at             its place in the queue: when it was saved, or begun
//   unitId         the unit that its user was in when they saved it
//   typed          { values, removedIds }: what is in the form. It stays on the phone.
//   saved          the same, once the user has saved: waiting for its turn
//   sending        a request that may have reached the server. It is repeated unchanged until answered.
//                  Its `chokes` count the times that the server, or a proxy, has failed on it.
//   files          { id, blob, file_name, size_bytes, mime, stage, letterId, failure }, sealed on the
//                  phone. The stage goes from typed to saved to announced, and then the file is
//                  uploaded to the letter on which it was announced.
//   pages          a scan that is being made
//   atCamera       set while the camera is open for one of those pages
//   refusal        why the server did not take `saved`
//   unlinked       set when the letter that this one replies to is out of the user's sight
//   answer         { number, agenda_number, receipt } of the server's last answer
//   receipt        what the server gave for a confidential letter, until the user has seen it
import { isRegistered } from '@warkat/rules';
import { changesIn, same } from '../../utils/records';

const CHOKES_BORNE = 4;

export const newEntry = ({ id, letterId, version = null, values }) => ({
  id,
  letterId,
  version,
  base: values,
  at: Date.now(),
  unitId: null,
  typed: null,
  saved: null,
  sending: null,
  files: [],
  pages: [],
  atCamera: null,
  refusal: null,
  unlinked: false,
  answer: null,
  receipt: null,
});

/** What the form shows. */
export const contentOf = (entry) =>
  entry.typed ?? entry.saved ?? entry.sending ?? { values: entry.base, removedIds: [] };

export const isIncoming = (entry) => isRegistered(entry.base);
export const hasTyping = (entry) =>
  Boolean(entry.typed) ||
  entry.pages.length > 0 ||
  entry.files.some(({ stage }) => stage === 'typed');
export const isWaiting = (entry) => Boolean(entry.sending ?? entry.saved);
export const isStuck = (entry) => entry.sending?.chokes > CHOKES_BORNE;
export const isDue = (entry) => isWaiting(entry) && !entry.refusal;
export const isSpent = (entry) =>
  !hasTyping(entry) &&
  !isWaiting(entry) &&
  !entry.files.length &&
  !entry.receipt &&
  !entry.atCamera;
export const uploadsOf = (entry) => entry.files.filter(({ stage }) => stage === 'announced');
export const blobsOf = (entry) => [...entry.files, ...entry.pages].map(({ blob }) => blob);

export const isOnItsWay = (entry, file) =>
  entry.sending?.request.data.coming_files.some(({ id }) => id === file.id);
export const amend = (files, fields, chosen) =>
  files.map((file) => (chosen(file) ? { ...file, ...fields } : file));

export const withoutFiles = (entry, chosen) => ({
  ...entry,
  files: entry.files.filter((file) => !chosen(file)),
});

/** Typing that has been undone again is no typing. */
export function withTyping(entry, change) {
  const { values, removedIds } = { ...contentOf(entry), ...change };
  const untyped = contentOf({ ...entry, typed: null });
  const undone = same(values, untyped.values) && same(removedIds, untyped.removedIds);
  return { ...entry, typed: undone ? null : { values, removedIds } };
}

export function withoutFile(entry, id) {
  const justAdded = entry.files.some((file) => file.id === id && file.stage === 'typed');
  if (justAdded) return withoutFiles(entry, (file) => file.id === id);
  return withTyping(entry, { removedIds: [...new Set([...contentOf(entry).removedIds, id])] });
}

export const mayBeDiscarded = (entry) => hasTyping(entry) || Boolean(entry.saved) || isStuck(entry);

/** Throws away the newest layer of work: the typing or, if there is none, what is unsent or stuck. */
export function withoutNewestWork(entry) {
  if (hasTyping(entry))
    return {
      ...entry,
      typed: null,
      pages: [],
      files: entry.files.filter(({ stage }) => stage !== 'typed'),
    };
  const left = { ...entry, saved: null, refusal: null, ...(isStuck(entry) && { sending: null }) };
  return withoutFiles(left, (file) => file.stage !== 'announced' && !isOnItsWay(left, file));
}

/** A save that changes nothing is not sent: it would add an event, or make a second draft of nothing. */
export function withoutIdleSave(entry) {
  const { saved, sending, version, base, files } = entry;
  const idle =
    saved &&
    !sending &&
    version !== null &&
    same(saved.values, base) &&
    !saved.removedIds.length &&
    !files.some(({ stage }) => stage === 'saved');
  return idle ? { ...entry, saved: null } : entry;
}

export function asSaved(entry, { unitId, at }) {
  const { values, removedIds } = contentOf(entry);
  const neverLeft = (id) =>
    entry.files.some(
      (file) => file.id === id && file.stage === 'saved' && !isOnItsWay(entry, file),
    );
  const { files } = withoutFiles(entry, ({ id }) => removedIds.includes(id));
  return withoutIdleSave({
    ...entry,
    at: isWaiting(entry) ? entry.at : at,
    unitId,
    typed: null,
    saved: { values, removedIds: removedIds.filter((id) => !neverLeft(id)) },
    files: amend(files, { stage: 'saved' }, ({ stage }) => stage === 'typed'),
    refusal: null,
  });
}

/**
 * Moves an entry onto the letter as the server now has it, when that can lose nothing: it holds no
 * text of its own, or it is a correction, whose changed fields are laid over the newer ones.
 */
export function rebased(entry, { version, values }) {
  const mayMove = !entry.sending && (isIncoming(entry) || !(entry.typed ?? entry.saved));
  if (!mayMove || entry.version === null || !(version >= entry.version)) return entry;
  const moved = (content) =>
    content && { ...content, values: { ...values, ...changesIn(content.values, entry.base) } };
  return { ...entry, version, base: values, typed: moved(entry.typed), saved: moved(entry.saved) };
}
