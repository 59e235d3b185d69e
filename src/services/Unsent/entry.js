// One letter's unsent work, and each step that it can take. Nothing here stores or sends.
//
//   id, letterId   the entry, and the letter on the server that it makes or changes
//   version, base  the version and values of that letter which the work started from; version is null
//                  until the server has the letter
//   typed          { values, removedIds }: what is in the form. It stays on the phone.
//   saved          the same, once the user has saved: waiting for its turn
//   sending        a request that may have reached the server. It is repeated unchanged until answered.
//   files          { id, blob, file_name, size_bytes, mime, stage, failure }, sealed on the phone.
//                  The stage goes from typed to saved to announced, and then the file is uploaded.
//   pages          a scan that is being made
//   atCamera       set while the camera is open for one of those pages
//   refusal        why the server did not take `saved`
//   receipt        what the server gave for a confidential letter, until the user has seen it
import { isRegistered } from '@warkat/rules';
import { changesIn, same } from '../../utils/records';

export const newEntry = ({ id, letterId, version = null, values }) => ({
  id,
  letterId,
  version,
  base: values,
  at: Date.now(),
  typed: null,
  saved: null,
  sending: null,
  files: [],
  pages: [],
  atCamera: null,
  refusal: null,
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
const restage = (files, stage, chosen) =>
  files.map((file) => (chosen(file) ? { ...file, stage } : file));

/** Typing that has been undone again is no typing. */
export function withTyping(entry, change) {
  const { values, removedIds } = { ...contentOf(entry), ...change };
  const untyped = contentOf({ ...entry, typed: null });
  const undone = same(values, untyped.values) && same(removedIds, untyped.removedIds);
  return { ...entry, typed: undone ? null : { values, removedIds } };
}

export function withoutFile(entry, id) {
  const justAdded = entry.files.some((file) => file.id === id && file.stage === 'typed');
  if (justAdded) return { ...entry, files: entry.files.filter((file) => file.id !== id) };
  return withTyping(entry, { removedIds: [...contentOf(entry).removedIds, id] });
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

export function asSaved(entry, unitId) {
  const { values, removedIds } = contentOf(entry);
  const files = entry.files.filter(({ id }) => !removedIds.includes(id));
  return {
    ...entry,
    at: isWaiting(entry) ? entry.at : Date.now(),
    typed: null,
    saved: { values, removedIds, unitId },
    files: restage(files, 'saved', ({ stage }) => stage === 'typed'),
    refusal: null,
  };
}

/** Turns what is saved into the request that carries it. */
export function asSending(entry, key) {
  const { letterId, version, base, saved } = entry;
  const coming_files = entry.files
    .filter(({ stage }) => stage === 'saved')
    .map(({ id, file_name, size_bytes }) => ({ id, file_name, size_bytes }));
  const request =
    version === null
      ? {
          method: 'POST',
          url: '/letters',
          data: { ...saved.values, id: letterId, for_unit_id: saved.unitId, coming_files },
        }
      : {
          method: 'PATCH',
          url: `/letters/${letterId}`,
          data: {
            ...changesIn(saved.values, base),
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
  return {
    ...entry,
    sending: null,
    base: entry.sending.values,
    // A repeated request is answered with today's letter, which may hold someone else's change too.
    version: Math.min(letter.version ?? Infinity, (entry.version ?? 0) + 1),
    files: restage(entry.files, 'announced', (file) => isOnItsWay(entry, file)),
    receipt: letter.receipt && isIncoming(entry) ? letter : null,
  };
}

/** If the user has saved again meanwhile, the newer work gets its own try. */
export function asRefused(entry, refusal) {
  // A correction sends only the fields that it changes, so once the user knows, it may go on top.
  const version = refusal.details?.version ?? entry.version;
  return entry.saved
    ? { ...entry, sending: null }
    : { ...entry, sending: null, saved: entry.sending, refusal, version };
}

/** The draft has moved on without this phone, so this work becomes a letter of its own. */
export function asSecondDraft(entry, newId) {
  const files = entry.files.map((file) =>
    file.stage === 'typed' ? file : { ...file, id: newId(), stage: 'saved', failure: null },
  );
  return {
    ...entry,
    letterId: newId(),
    version: null,
    saved: entry.saved ?? entry.sending,
    sending: null,
    files,
  };
}

/**
 * Moves an entry onto the letter as the server now has it, when that can lose nothing: it holds no
 * text of its own, or it is a correction, whose changed fields are laid over the newer ones.
 */
export function rebased(entry, { version, values }) {
  const mayMove = !entry.sending && (isIncoming(entry) || !(entry.typed ?? entry.saved));
  if (!mayMove || !(version > entry.version)) return entry;
  const moved = (content) =>
    content && { ...content, values: { ...values, ...changesIn(content.values, entry.base) } };
  return { ...entry, version, base: values, typed: moved(entry.typed), saved: moved(entry.saved) };
}
