// The steps that an entry (entry.js) takes on its way to the server. Nothing here stores or sends.
import { changesIn } from '../../utils/records';
import { amend, contentOf, isIncoming, isOnItsWay, withoutIdleSave } from './entry';

/** Whether a refusal says that someone else has changed, submitted, sent or deleted this draft. */
export const hasMovedOn = (entry, { code }) =>
  !isIncoming(entry) && ['stale_version', 'wrong_state', 'no_access'].includes(code);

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

export const asChoked = (entry) => ({
  ...entry,
  sending: { ...entry.sending, chokes: (entry.sending.chokes ?? 0) + 1 },
});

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

export const withFailedUpload = (entry, fileId, failure) => ({
  ...entry,
  files: amend(entry.files, { failure }, ({ id }) => id === fileId),
});
