// One letter's unsent work, and each step that it can take. Nothing here stores or sends.
//
//   id, letterId   the entry, and the letter on the server that it makes or changes
//   version, base  the version and values of that letter which the work started from; version is null
//                  until the server has the letter
//   at             its place in the queue: when it was saved, or begun
//   unitId         the unit that its user was in when they saved it
//   typed          { values, removedIds }: what is in the form. It stays on the phone.
//   saved          the same, once the user has saved: waiting for its turn
//   sending        a request that may have reached the server. It is repeated unchanged until answered.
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
export const isDue = (entry) => isWaiting(entry) && !entry.refusal;
export const isSpent = (entry) =>
  !hasTyping(entry) &&
  !isWaiting(entry) &&
  !entry.files.length &&
  !entry.receipt &&
  !entry.atCamera;
export const uploadsOf = (entry) => entry.files.filter(({ stage }) => stage === 'announced');
export const blobsOf = (entry) => [...entry.files, ...entry.pages].map(({ blob }) => blob);

const isOnItsWay = (entry, file) =>
  entry.sending?.request.data.coming_files.some(({ id }) => id === file.id);
const amend = (files, fields, chosen) =>
  files.map((file) => (chosen(file) ? { ...file, ...fields } : file));

/** Whether a refusal says that someone else has changed, submitted, sent or deleted this draft. */
export const hasMovedOn = (entry, { code }) =>
  !isIncoming(entry) && ['stale_version', 'wrong_state', 'no_access'].includes(code);

export const withoutFiles = (entry, chosen) => ({
  ...entry,
  files: entry.files.filter((file) => !chosen(file)),
});

export const withFailedUpload = (entry, fileId, failure) => ({
  ...entry,
  files: amend(entry.files, { failure }, ({ id }) => id === fileId),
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

/** Throws away the newest layer of work: the typing or, if there is none, what is saved but unsent. */
export function withoutNewestWork(entry) {
  if (hasTyping(entry))
    return {
      ...entry,
      typed: null,
      pages: [],
      files: entry.files.filter(({ stage }) => stage !== 'typed'),
    };
  return {
    ...entry,
    saved: null,
    refusal: null,
    files: entry.files.filter((file) => file.stage === 'announced' || isOnItsWay(entry, file)),
  };
}

/** A save that changes nothing is not sent: it would add an event, or make a second draft of nothing. */
function withoutIdleSave(entry) {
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

/** Turns what is saved into the request that carries it, unless one is still unanswered. */
export function asSending(entry, key) {
  if (entry.sending) return entry;
  const { letterId, version, base, saved } = entry;
  const coming_files = entry.files
    .filter(({ stage }) => stage === 'saved')
    .map(({ id, file_name, size_bytes }) => ({ id, file_name, size_bytes }));
  const request =
    version === null
      ? {
          method: 'POST',
          url: '/letters',
          data: {
            ...saved.values,
            ...(entry.unlinked && { reply_to_id: null }),
            id: letterId,
            for_unit_id: entry.unitId,
            coming_files,
          },
        }
      : {
          method: 'PATCH',
          url: `/letters/${letterId}`,
          data: {
            // A draft goes whole, since the server drops addressing that the form still holds.
            ...(isIncoming(entry) ? changesIn(saved.values, base) : saved.values),
            version,
            coming_files,
            removed_file_ids: saved.removedIds,
          },
        };
  return {
    ...entry,
    saved: null,
    sending: { ...saved, request: { ...request, headers: { 'Idempotency-Key': key } } },
  };
}

export function asAccepted(entry, letter) {
  const { sending, letterId } = entry;
  const { number, agenda_number, receipt } = letter;
  const remaining = (content) =>
    content && {
      ...content,
      removedIds: content.removedIds.filter((id) => !sending.removedIds.includes(id)),
    };
  return withoutIdleSave({
    ...entry,
    typed: remaining(entry.typed),
    saved: remaining(entry.saved),
    sending: null,
    base: sending.values,
    // A repeated request is answered with today's letter, which may hold someone else's change too.
    version: Math.min(letter.version ?? Infinity, (entry.version ?? 0) + 1),
    files: amend(entry.files, { stage: 'announced', letterId }, (file) => isOnItsWay(entry, file)),
    answer: { number, agenda_number, receipt },
    receipt: receipt && isIncoming(entry) ? letter : null,
  });
}

/** Puts the newest that the user has saved back in the queue. */
function requeued(entry) {
  const { values, removedIds } = contentOf({ ...entry, typed: null });
  return { ...entry, saved: { values, removedIds }, sending: null };
}

/** Makes files ready to be announced anew, under ids that no other letter can have taken. */
function refiled(entry, chosen, newId) {
  const ids = new Map(entry.files.filter(chosen).map(({ id }) => [id, newId()]));
  const { typed } = entry;
  return {
    ...entry,
    typed: typed && { ...typed, removedIds: typed.removedIds.map((id) => ids.get(id) ?? id) },
    files: entry.files.map((file) =>
      ids.has(file.id) ? { ...file, id: ids.get(file.id), stage: 'saved', failure: null } : file,
    ),
  };
}

const asNewLetter = (entry, newId) => ({
  ...refiled(entry, ({ stage }) => stage === 'saved', newId),
  letterId: newId(),
  version: null,
});

/**
 * What follows when the server says no to `sending`. Mostly the work waits for the user to mend it,
 * but if they have saved again meanwhile, the newer work gets its own try.
 */
export function asRefused(entry, refusal, newId) {
  const again = requeued(entry);
  const told = entry.saved ? again : { ...again, refusal };
  if (entry.version === null) {
    if (refusal.code === 'no_access' && entry.sending.request.data.reply_to_id)
      return { ...again, unlinked: true };
    // An earlier try may have got through, and then the server would ignore a mended one of that id.
    return asNewLetter(told, newId);
  }
  // This work becomes a second draft.
  if (hasMovedOn(entry, refusal)) return asNewLetter(again, newId);
  // A correction sends only the fields that it changes, so once the user knows, it may go on top.
  return { ...told, version: told.refusal?.details?.version ?? entry.version };
}

/** A file that its draft no longer takes is saved anew, and so ends up in a second draft. */
export const withFileTurnedAway = (entry, fileId, newId) =>
  refiled({ ...requeued(entry), sending: entry.sending }, ({ id }) => id === fileId, newId);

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
